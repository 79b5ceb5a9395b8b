import type { Instant } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { putOffExcess } from './backlog.ts';
import { markStrays } from './mark-strays.ts';
import { filingOf, loadPlacements, type Filing, type UnfiledScan } from './placements.ts';

/** Files these assets' scans from `since` on where they now belong, the newest first. */
export async function refileScansSince(
  write: Write,
  assetIds: string[],
  since: Instant,
): Promise<void> {
  const ids = write.db
    .selectFrom('scans')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('scannedAt', '>=', since)
    .orderBy('scannedAt', 'desc');
  await refileScans(write, await putOffExcess(write, 'refileScans', ids));
}

export async function refileScans(write: Write, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const stored = await selectUnfiledScans(write)
    .select('scans.locationId as oldLocationId')
    .where('scans.id', '=', anyOf(ids))
    .execute();
  const assetIds = [...new Set(stored.map((scan) => scan.assetId))];
  const placements = await loadPlacements(write, assetIds);

  const newFilings = stored.flatMap((scan) => {
    const filing = filingOf(placements, scan);
    return filing.locationId === scan.oldLocationId ? [] : { id: scan.id, ...filing };
  });
  await saveFilings(write, newFilings);
  const refiledIds = newFilings.map(({ id }) => id);
  await markStrays(write, refiledIds);
}

/** For scans that have an asset. */
export function selectUnfiledScans(write: Write): SelectQueryBuilder<DB, 'scans', UnfiledScan> {
  return write.db
    .selectFrom('scans')
    .select(['scans.id', 'assetId', 'kind', 'scannedAt', 'lat', 'lng', 'accuracyM'])
    .select(['mocked', 'scans.working', 'visitedLocationId'])
    .where('scans.companyId', '=', write.companyId)
    .$narrowType<{ assetId: string }>();
}

async function saveFilings(write: Write, scans: (Filing & { id: string })[]): Promise<void> {
  if (scans.length === 0) return;
  await sql`
    update scans
    set location_id = new."locationId", account_id = new."accountId", distance_m = new."distanceM"
    from json_to_recordset(${JSON.stringify(scans)})
      as new (id uuid, "locationId" uuid, "accountId" uuid, "distanceM" float8)
    where scans.company_id = ${write.companyId} and scans.id = new.id
  `.execute(write.db);
}
