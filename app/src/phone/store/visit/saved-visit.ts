import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import type { Sql, SqlValue } from '../../device/sql.ts';
import type { Owner } from '../queue/queued-scan.ts';

/**
 * A member has at most one. It is kept in the queue's file, so that it outlives an expired sign-in
 * and ends in the same transaction that stores its reports.
 */
export interface SavedVisit {
  locationId: string;
  startedAt: Instant;
}

export type VisitScan = Pick<NewScan, 'clientId' | 'kind' | 'assetId' | 'rawCode'> & {
  /** 0 for a scan made on another screen while the visit was open. */
  isOnVisit: 0 | 1;
};

// All are given `visitParams`. A scan names the location visited, so a visit keeps no list of them.
const THE_VISIT = `visits
  where server_url = ?1 and member_id = ?2 and location_id = ?3 and started_at = ?4`;
const SCANS_SINCE_START = `scans
  where server_url = ?1 and member_id = ?2 and scanned_at >= ?4 and scan ->> 'kind' <> 'missing'`;
const ITS_SCANS = `${SCANS_SINCE_START} and scan ->> 'locationId' = ?3`;

export async function readVisit(db: Sql, owner: Owner): Promise<SavedVisit | null> {
  const [visit] = await db.read<SavedVisit>(
    `select location_id as locationId, started_at as startedAt
     from visits where server_url = ? and member_id = ?`,
    [owner.serverUrl, owner.memberId],
  );
  return visit ?? null;
}

export async function saveVisit(db: Sql, owner: Owner, visit: SavedVisit): Promise<void> {
  const sql = `replace into visits (server_url, member_id, location_id, started_at)
    values (?, ?, ?, ?)`;
  await db.write([[sql, visitParams(owner, visit)]]);
}

/** Queues the reports and ends the visit, or does neither. A second call finds no visit to end. */
export async function closeVisit(
  db: Sql,
  owner: Owner,
  visit: SavedVisit,
  reports: NewScan[],
): Promise<void> {
  const params = visitParams(owner, visit);
  await db.write([
    [
      `insert into scans (id, server_url, member_id, member_name, scanned_at, scan, stage)
       select value ->> 'clientId', ?1, ?2, ?5, value ->> 'scannedAt', value, 'waiting'
       from json_each(?6) where exists (select 1 from ${THE_VISIT})`,
      [...params, owner.memberName, JSON.stringify(reports)],
    ],
    [`delete from ${THE_VISIT}`, params],
  ]);
}

/** The member's scans since the visit began, on any screen, oldest first. */
export async function listVisitScans(
  db: Sql,
  owner: Owner,
  visit: SavedVisit,
): Promise<VisitScan[]> {
  return db.read(
    `select id as clientId, scan ->> 'assetId' as assetId, scan ->> 'rawCode' as rawCode,
            scan ->> 'kind' as kind, scan ->> 'locationId' is ?3 as isOnVisit
     from ${SCANS_SINCE_START} order by scanned_at, rowid`,
    visitParams(owner, visit),
  );
}

export async function readLastScanTime(
  db: Sql,
  owner: Owner,
  visit: SavedVisit,
): Promise<Instant | null> {
  const [row] = await db.read<{ at: Instant | null }>(
    `select max(scanned_at) as at from ${ITS_SCANS}`,
    visitParams(owner, visit),
  );
  return row?.at ?? null;
}

function visitParams(owner: Owner, visit: SavedVisit): SqlValue[] {
  return [owner.serverUrl, owner.memberId, visit.locationId, visit.startedAt];
}
