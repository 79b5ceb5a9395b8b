import { fullPlaceName } from '@tracking/domain/place-name';
import { dateIn, earliest } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logChanges, type Change } from '../../../db/change-log.ts';
import { getCompany } from '../../../db/read-company.ts';
import type { Write } from '../../../db/write.ts';
import { deskMoveTime } from '../../tracking/desk-move-time.ts';
import { addPlacements, loadPlacements, START_OF_TIME } from '../../tracking/placements.ts';
import { recomputeTracking } from '../../tracking/recompute-tracking.ts';
import type { Move } from '../deciding/decide-move.ts';

type AssetMove = Move & { assetId: string };

export async function storeMoves(write: Write, moves: AssetMove[]): Promise<void> {
  const corrections = moves.filter(({ isCorrection }) => isCorrection);
  const realMoves = moves.filter(({ isCorrection }) => !isCorrection);
  if (corrections.length > 0) await correctStays(write, corrections);
  if (realMoves.length > 0) await addMoves(write, realMoves);
  await logChanges(write, moves.flatMap(changesOfHistory));
}

async function addMoves(write: Write, moves: AssetMove[]): Promise<void> {
  const { timeZone } = await getCompany(write.db, write.companyId);
  const today = dateIn(timeZone, write.now);

  const movesByDate = Map.groupBy(moves, ({ movedOn }) => movedOn ?? today);
  const placements = [...movesByDate].flatMap(([date, movesOfDate]) => {
    const time = deskMoveTime(date, [], { timeZone, now: write.now });
    return movesOfDate.map(({ assetId, location }) => ({
      assetId,
      locationId: location.id,
      scanId: null,
      ...time,
    }));
  });
  await addPlacements(write, placements);

  const assetIds = moves.map(({ assetId }) => assetId);
  await recomputeTracking(write, assetIds, earliest(placements.map(({ at }) => at)));
}

/** Gives each asset's current stay its right location, with the scans that were made during it. */
async function correctStays(write: Write, corrections: AssetMove[]): Promise<void> {
  const assetIds = corrections.map(({ assetId }) => assetId);
  const placements = await loadPlacements(write, assetIds);
  const corrected = corrections.flatMap(({ assetId, location }) => {
    const history = placements.get(assetId) ?? [];
    const wrongLocationId = history.at(-1)?.locationId;
    const lastElsewhere = history.findLastIndex(({ locationId }) => locationId !== wrongLocationId);
    const currentStay = history.slice(lastElsewhere + 1);
    return currentStay.map(({ id, at }) => ({ id, assetId, at, locationId: location.id }));
  });

  await sql`
    update placements set location_id = new."locationId"
    from json_to_recordset(${JSON.stringify(corrected)})
      as new (id bigint, "assetId" uuid, "locationId" uuid)
    where company_id = ${write.companyId} and asset_id = new."assetId" and placements.id = new.id
  `.execute(write.db);
  const since = earliest(corrected.map(({ at }) => at ?? START_OF_TIME));
  await recomputeTracking(write, assetIds, since);
}

/** The new location is logged like any other. This says that it holds for the past, too. */
function changesOfHistory({ assetId, location, isCorrection, movedOn }: AssetMove): Change[] {
  const asset = { recordType: 'asset', recordId: assetId } as const;
  const place = fullPlaceName(location.account?.name ?? null, location.name);
  if (isCorrection) {
    return [{ ...asset, action: 'correctedLocation', after: { correctedTo: place } }];
  }
  return movedOn ? [{ ...asset, action: 'backdatedMove', after: { movedTo: place, movedOn } }] : [];
}
