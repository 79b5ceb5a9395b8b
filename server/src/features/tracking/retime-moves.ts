import { timeOfMove } from '@tracking/domain/backdated-move';
import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Write } from '../../db/write.ts';
import type { LocatedPlacement, Placements, ScanOfAsset } from './placements.ts';
import { selectScansOfAssets } from './reattribute-scans.ts';

type BackdatedMove = LocatedPlacement & { dayStart: Instant; dayEnd: Instant };

/**
 * Recomputes when each backdated move took effect, for the days that end after `since`.
 * `arrivingScans` count too, though they are not stored yet. Returns the moves whose time changed.
 */
export async function retimeMoves(
  write: Write,
  placements: Placements,
  since: Instant,
  arrivingScans: ScanOfAsset[] = [],
): Promise<BackdatedMove[]> {
  const backdated = [...placements.values()].flat().filter(isBackdated);
  const moves = backdated.filter((move) => move.dayEnd > since);
  if (moves.length === 0) return [];

  const { radiusMeters } = write.company;
  const scans = [...arrivingScans, ...(await loadScansOfDays(write, moves))];
  const scansByAsset = Map.groupBy(scans, (scan) => scan.assetId);

  const retimed = moves.flatMap((move) => {
    const history = placements.get(move.assetId) ?? [];
    const at = timeOfMove(move, history, scansByAsset.get(move.assetId) ?? [], radiusMeters);
    return at === move.at ? [] : { ...move, at };
  });
  await saveTimes(write, retimed);
  return retimed;
}

function isBackdated(placement: LocatedPlacement): placement is BackdatedMove {
  return placement.dayStart !== null;
}

async function loadScansOfDays(write: Write, moves: BackdatedMove[]): Promise<ScanOfAsset[]> {
  const days = sql<{ asset: string; start: Instant; finish: Instant }>`unnest(
    ${moves.map((move) => move.assetId)}::uuid[],
    ${moves.map((move) => move.dayStart)}::timestamptz[],
    ${moves.map((move) => move.dayEnd)}::timestamptz[]
  )`;
  return selectScansOfAssets(write)
    .innerJoin(days.as<'days'>(sql`days (asset, start, finish)`), 'days.asset', 'scans.assetId')
    .whereRef('scannedAt', '>=', 'days.start')
    .whereRef('scannedAt', '<', 'days.finish')
    .execute();
}

async function saveTimes(write: Write, moves: BackdatedMove[]): Promise<void> {
  if (moves.length === 0) return;
  await sql`
    update placements set placed_at = new.at
    from json_to_recordset(${JSON.stringify(moves)})
      as new ("assetId" uuid, id bigint, at timestamptz)
    where company_id = ${write.companyId} and asset_id = new."assetId" and placements.id = new.id
  `.execute(write.db);
}
