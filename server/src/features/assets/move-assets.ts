import type { MoveDay } from '@tracking/domain/backdated-move';
import type { Asset } from '@tracking/domain/schemas/asset';
import {
  MAX_ASSETS_PER_BACKDATED_MOVE,
  type AssetMove,
  type MoveResult,
} from '@tracking/domain/schemas/move';
import type { Company } from '@tracking/domain/schemas/company';
import { dateIn } from '@tracking/domain/time';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { findRecordName } from '../../db/record-names.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { deskMoveTime } from '../tracking/desk-move-time.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { loadPlacements } from '../tracking/placements.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';

type MovingAsset = Pick<
  Asset,
  'id' | 'code' | 'name' | 'locationId' | 'purchaseDate' | 'deletedAt'
>;

/** Moves all of the assets that are not there already, or none. */
export async function moveAssets(
  write: Write,
  { timeZone }: Company,
  move: AssetMove,
): Promise<MoveResult> {
  const { movedOn = dateIn(timeZone, write.now) } = move;
  const locationId = await presentIdOf(write, move.locationId);
  const assets = await loadLiveAssets(write, [...new Set(move.assetIds)]);
  const { at, ...day } = deskMoveTime(movedOn, assets, { timeZone, now: write.now });
  const isBackdated = day.dayStart !== null;
  if (isBackdated && assets.length > MAX_ASSETS_PER_BACKDATED_MOVE) {
    throw errors.invalid({
      movedOn: `Backdate at most ${MAX_ASSETS_PER_BACKDATED_MOVE} assets at a time.`,
    });
  }

  // Reassigning an asset to where it is already would hide that it was seen elsewhere.
  const alreadyThere = await findAlreadyThere(write, assets, locationId, day);
  const assetIds = assets.filter((asset) => !alreadyThere.includes(asset)).map(({ id }) => id);
  await reassignAssets(write, assetIds, locationId, at, day);
  if (isBackdated) await logBackdating(write, { assetIds, locationId, movedOn });

  const movedSince = elsewhereThan(locationId, await loadLiveAssets(write, assetIds));
  return {
    movedCount: assetIds.length - movedSince.length,
    movedSince: movedSince.map(({ id, code, name }) => ({ id, code, name })),
    alreadyThere: alreadyThere.map(({ id, code, name }) => ({ id, code, name })),
  };
}

/** The assets in whose history the move would change no date. */
async function findAlreadyThere(
  write: Write,
  assets: MovingAsset[],
  locationId: string,
  { dayStart, dayEnd }: MoveDay,
): Promise<MovingAsset[]> {
  if (dayStart === null || dayEnd === null) {
    return assets.filter((asset) => asset.locationId === locationId);
  }
  const placements = await loadPlacements(
    write,
    assets.map(({ id }) => id),
  );
  return assets.filter((asset) => {
    const history = placements.get(asset.id) ?? [];
    const atStartOfDay = history.findLast((past) => (past.dayStart ?? past.at ?? '') <= dayStart);
    const atEndOfDay = history.findLast((past) => (past.at ?? '') < dayEnd);
    return atStartOfDay?.locationId === locationId || atEndOfDay?.locationId === locationId;
  });
}

function elsewhereThan(locationId: string, assets: MovingAsset[]): MovingAsset[] {
  return assets.filter((asset) => asset.locationId !== locationId);
}

async function loadLiveAssets(write: Write, ids: string[]): Promise<MovingAsset[]> {
  const assets = await write.db
    .selectFrom('assets')
    .select(['id', 'code', 'name', 'locationId', 'purchaseDate', 'deletedAt'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .orderBy('codeOrder')
    .execute();
  if (assets.length < ids.length) throw errors.unknownReference('assetIds', 'asset');

  const deleted = assets.find((asset) => asset.deletedAt !== null);
  if (deleted)
    throw errors.conflict('assetIds', `${deleted.name} ${deleted.code} has been deleted.`);
  return assets;
}

/** A backdated move changes the history even if today's location stays, so it is logged itself. */
async function logBackdating(
  write: Write,
  { assetIds, locationId, movedOn }: AssetMove,
): Promise<void> {
  const after = { movedTo: await findRecordName(write, locationId), movedOn };
  await logChanges(
    write,
    assetIds.map((recordId) => ({ recordType: 'asset', recordId, action: 'backdatedMove', after })),
  );
}
