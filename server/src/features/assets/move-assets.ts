import { checkMoveDate } from '@tracking/domain/asset-figures';
import { fullPlaceName } from '@tracking/domain/place-name';
import { type Asset } from '@tracking/domain/schemas/asset';
import {
  MAX_ASSETS_PER_BACKDATED_MOVE,
  type AssetMove,
  type MoveResult,
} from '@tracking/domain/schemas/move';
import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, startOfDayIn, type CalendarDate } from '@tracking/domain/time';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';

type MovingAsset = Pick<
  Asset,
  'id' | 'code' | 'name' | 'locationId' | 'purchaseDate' | 'deletedAt'
>;

/** Moves all of the assets or none. A backdated move counts from the start of its day. */
export async function moveAssets(
  write: Write,
  { timeZone }: Company,
  move: AssetMove,
): Promise<MoveResult> {
  const today = dateIn(timeZone, write.now);
  const { locationId, movedOn = today } = move;
  if (movedOn > today) throw errors.invalid({ movedOn: 'The date cannot be in the future.' });

  const assetIds = [...new Set(move.assetIds)];
  const assets = await loadLiveAssets(write, assetIds);

  if (movedOn === today) {
    // Reassigning an asset to where it is already would hide that it was seen elsewhere.
    const arrivingIds = elsewhereThan(locationId, assets).map(({ id }) => id);
    await reassignAssets(write, arrivingIds, locationId, write.now);
    return { movedCount: assets.length, movedSince: [] };
  }

  if (assetIds.length > MAX_ASSETS_PER_BACKDATED_MOVE) {
    throw errors.invalid({
      movedOn: `Backdate at most ${MAX_ASSETS_PER_BACKDATED_MOVE} assets at a time.`,
    });
  }
  refuseBeforePurchase(assets, movedOn);
  await reassignAssets(write, assetIds, locationId, startOfDayIn(timeZone, movedOn));
  await logBackdating(write, { assetIds, locationId, movedOn });
  const movedSince = elsewhereThan(locationId, await loadLiveAssets(write, assetIds));
  return {
    movedCount: assets.length - movedSince.length,
    movedSince: movedSince.map(({ id, code, name }) => ({ id, code, name })),
  };
}

function refuseBeforePurchase(assets: MovingAsset[], movedOn: CalendarDate): void {
  for (const asset of assets) {
    const problem = checkMoveDate(asset, movedOn);
    if (problem !== null) throw errors.invalid({ movedOn: problem });
  }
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
    .orderBy('codeKey')
    .execute();
  if (assets.length < ids.length) throw errors.unknownReference('assetIds', 'asset');

  const deleted = assets.find((asset) => asset.deletedAt !== null);
  if (deleted)
    throw errors.conflict('assetIds', `${deleted.name} ${deleted.code} has been deleted.`);
  return assets;
}

/** It rewrites the past even where the location stays as it is, which nothing else would log. */
async function logBackdating(
  write: Write,
  { assetIds, locationId, movedOn }: AssetMove,
): Promise<void> {
  const { name, accountName } = await write.db
    .selectFrom('locations')
    .select(['name', nameOf('accounts', write.companyId, 'locations.accountId').as('accountName')])
    .where('companyId', '=', write.companyId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow();

  const after = { movedTo: fullPlaceName(accountName, name), movedOn };
  await logChanges(
    write,
    assetIds.map((recordId) => ({ recordType: 'asset', recordId, action: 'edited', after })),
  );
}
