import type { Instant } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { deferTheRest } from './defer-work.ts';
import { markStrays } from './mark-strays.ts';
import {
  attributeToLocation,
  loadPlacements,
  type Attribution,
  type Placements,
  type ScanOfAsset,
} from './placements.ts';

type StoredScan = ScanOfAsset & { oldLocationId: string | null };

/** Attributes the placed assets' scans from `since` on to where they now belong, the newest first. */
export async function reattributeScansSince(
  write: Write,
  placements: Placements,
  since: Instant,
): Promise<void> {
  const scans = await write.db
    .selectFrom('scans')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf([...placements.keys()]))
    .where('scannedAt', '>=', since)
    .orderBy('scannedAt', 'desc')
    .execute();
  const ids = await deferTheRest(write, 'reattributeScans', scans);
  await attributeAfresh(write, await loadScans(write, ids), placements);
}

export async function reattributeScans(write: Write, ids: string[]): Promise<void> {
  const scans = await loadScans(write, ids);
  const assetIds = [...new Set(scans.map((scan) => scan.assetId))];
  await attributeAfresh(write, scans, await loadPlacements(write, assetIds));
}

async function loadScans(write: Write, ids: string[]): Promise<StoredScan[]> {
  if (ids.length === 0) return [];
  return selectScansOfAssets(write)
    .select('scans.locationId as oldLocationId')
    .where('scans.id', '=', anyOf(ids))
    .execute();
}

async function attributeAfresh(
  write: Write,
  scans: StoredScan[],
  placements: Placements,
): Promise<void> {
  const changed = scans.flatMap((scan) => {
    const attribution = attributeToLocation(placements, scan);
    return attribution.locationId === scan.oldLocationId ? [] : { id: scan.id, ...attribution };
  });
  await saveAttributions(write, changed);
  const reattributedIds = changed.map(({ id }) => id);
  await markStrays(write, reattributedIds);
}

/** The caller must filter to scans that have an asset: the row type assumes one. */
export function selectScansOfAssets(write: Write): SelectQueryBuilder<DB, 'scans', ScanOfAsset> {
  return write.db
    .selectFrom('scans')
    .select(['scans.id', 'assetId', 'kind', 'scannedAt', 'lat', 'lng', 'accuracyM'])
    .select(['mocked', 'scans.working', 'visitedLocationId'])
    .where('scans.companyId', '=', write.companyId)
    .$narrowType<{ assetId: string }>();
}

async function saveAttributions(
  write: Write,
  scans: (Attribution & { id: string })[],
): Promise<void> {
  if (scans.length === 0) return;
  await sql`
    update scans
    set location_id = new."locationId", account_id = new."accountId", distance_m = new."distanceM"
    from json_to_recordset(${JSON.stringify(scans)})
      as new (id uuid, "locationId" uuid, "accountId" uuid, "distanceM" float8)
    where scans.company_id = ${write.companyId} and scans.id = new.id
  `.execute(write.db);
}
