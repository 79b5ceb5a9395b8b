import { isDeepStrictEqual } from 'node:util';
import type { Tracking } from '@tracking/domain/schemas/tracking';
import type { Instant } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

export interface TrackedAsset extends Tracking {
  id: string;
  arrivedAt: Instant | null;
}

export interface TrackingUpdate {
  before: TrackedAsset;
  after: TrackedAsset;
}

export const TRACKING_COLUMNS = [
  'assets.locationId',
  'assets.assignedAt',
  'assets.assignedByScanId',
  'assets.working',
  'assets.workingSetAt',
  'assets.workingSetByScanId',
  'assets.lastMaintainedAt',
  'assets.lastScanId',
  'assets.lastScannedAt',
  'assets.lastLat',
  'assets.lastLng',
  'assets.lastAccuracyM',
  'assets.lastVisitedLocationId',
  'assets.distanceM',
  'assets.distanceIsReliable',
  'assets.notFoundAt',
  'assets.notFoundScanId',
] as const;

export function selectTrackedAssets(write: Write): SelectQueryBuilder<DB, 'assets', TrackedAsset> {
  return write.db
    .selectFrom('assets')
    .select(['assets.id', 'assets.arrivedAt', ...TRACKING_COLUMNS])
    .where('assets.companyId', '=', write.companyId);
}

/** Only a new location or working flag bumps `version`, since an open form could overwrite those. */
export async function saveTracking(write: Write, updates: TrackingUpdate[]): Promise<void> {
  const changed = updates.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changed.length === 0) return;

  await sql`
    update assets set
      change_seq = ${write.seq},
      version = case
        when location_id = new."locationId" and assets.working = new.working then version
        else version + 1
      end,
      location_id = new."locationId",
      arrived_at = new."arrivedAt",
      assigned_at = new."assignedAt",
      assigned_by_scan_id = new."assignedByScanId",
      working = new.working,
      working_set_at = new."workingSetAt",
      working_set_by_scan_id = new."workingSetByScanId",
      last_maintained_at = new."lastMaintainedAt",
      last_scan_id = new."lastScanId",
      last_scanned_at = new."lastScannedAt",
      last_lat = new."lastLat",
      last_lng = new."lastLng",
      last_accuracy_m = new."lastAccuracyM",
      last_visited_location_id = new."lastVisitedLocationId",
      distance_m = new."distanceM",
      distance_is_reliable = new."distanceIsReliable",
      not_found_at = new."notFoundAt",
      not_found_scan_id = new."notFoundScanId"
    from json_to_recordset(${JSON.stringify(changed.map(({ after }) => after))}) as new (
      id uuid, "locationId" uuid, "assignedAt" timestamptz, "assignedByScanId" uuid,
      working boolean, "workingSetAt" timestamptz, "workingSetByScanId" uuid,
      "arrivedAt" timestamptz, "lastMaintainedAt" timestamptz,
      "lastScanId" uuid, "lastScannedAt" timestamptz,
      "lastLat" float8, "lastLng" float8, "lastAccuracyM" float8, "lastVisitedLocationId" uuid,
      "distanceM" float8, "distanceIsReliable" boolean,
      "notFoundAt" timestamptz, "notFoundScanId" uuid
    )
    where assets.company_id = ${write.companyId} and assets.id = new.id
      -- PostgreSQL cannot tell how few rows the JSON has, and would read all of a small table.
      and assets.id = ${anyOf(changed.map(({ after }) => after.id))}
  `.execute(write.db);

  await logChanges(
    write,
    changed.map(({ before, after }) => ({
      recordType: 'asset',
      recordId: after.id,
      action: 'edited',
      before,
      after: { locationId: after.locationId, working: after.working },
    })),
  );
}
