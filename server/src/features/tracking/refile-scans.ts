import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import {
  bringUpToDate,
  filingOf,
  loadPlacements,
  type Filing,
  type UnfiledScan,
} from './placements.ts';
import { reactivateHolders } from './reactivate-holders.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

/**
 * For assets whose past changed at `since`, by a new placement or by taking over unknown scans.
 * Files each scan from then on where it now belongs, and brings the assets up to date.
 */
export async function refileScans(write: Write, assetIds: string[], since: Instant): Promise<void> {
  const placements = await loadPlacements(write, assetIds);
  const stored = await loadScansSince(write, assetIds, since);
  const scans = stored.map((scan) => ({ ...scan, ...filingOf(placements, scan) }));
  await saveFilings(
    write,
    scans.filter((scan) => scan.locationId !== scan.oldLocationId),
  );

  const scansByAsset = Map.groupBy(scans, (scan) => scan.assetId);
  const assets = await selectTrackedAssets(write).where('id', '=', anyOf(assetIds)).execute();
  const updates = assets.map((before) => {
    // Whether a not-found report counts depends on where it is filed, so each is weighed again.
    const cleared = { ...before, notFoundAt: null, notFoundScanId: null };
    return { before, after: bringUpToDate(cleared, scansByAsset.get(before.id) ?? [], placements) };
  });
  await saveTracking(write, updates);
  await reactivateHolders(write, assetIds);
}

/** Reaches back at least to each asset's last sighting, to get every not-found report after it. */
async function loadScansSince(
  write: Write,
  assetIds: string[],
  since: Instant,
): Promise<(UnfiledScan & { oldLocationId: string | null })[]> {
  return write.db
    .selectFrom('assets')
    .innerJoin('scans', 'scans.assetId', 'assets.id')
    .select(['scans.id', 'assets.id as assetId', 'scans.locationId as oldLocationId'])
    .select(['kind', 'scannedAt', 'lat', 'lng', 'accuracyM', 'scans.working', 'visitedLocationId'])
    .where('assets.companyId', '=', write.companyId)
    .where('scans.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .where('scannedAt', '>=', sql<Instant>`least(${since}, coalesce(last_scanned_at, '-infinity'))`)
    .execute();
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
