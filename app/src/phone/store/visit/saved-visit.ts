import type { CapturedScan } from '@tracking/domain/captured-scan';
import type { Instant } from '@tracking/domain/time';
import { sql, type Sql } from '../../device/sql.ts';
import { advanceSavedTime } from '../clock/saved-correction.ts';
import { ownedBy, type Owner } from '../outbox/owner.ts';
import { scanItem, scansWhere } from '../outbox/scans.ts';
import { addItemStatements } from '../outbox/write-outbox.ts';

/**
 * A member has at most one. It is kept in the outbox's file, so that it outlives an expired sign-in
 * and ends in the same transaction that stores its reports.
 */
export interface SavedVisit {
  locationId: string;
  startedAt: Instant;
}

export type VisitScan = Pick<
  CapturedScan,
  'id' | 'assetId' | 'rawCode' | 'scannedAt' | 'movedToLocationId' | 'visitedLocationId'
>;

export async function readVisit(db: Sql, owner: Owner): Promise<SavedVisit | null> {
  const [visit] = await db.read<SavedVisit>(sql`
    select location_id as locationId, started_at as startedAt from visits where ${ownedBy(owner)}`);
  return visit ?? null;
}

export async function saveVisit(db: Sql, owner: Owner, visit: SavedVisit): Promise<void> {
  await db.write([
    sql`replace into visits (company_id, member_id, location_id, started_at)
        values (${owner.companyId}, ${owner.memberId}, ${visit.locationId}, ${visit.startedAt})`,
    advanceSavedTime(visit.startedAt),
  ]);
}

/** Stores the reports and ends the visit, or does neither. A second call finds no visit to end. */
export async function closeVisit(
  db: Sql,
  owner: Owner,
  visit: SavedVisit,
  reports: CapturedScan[],
): Promise<void> {
  const isThisVisit = sql`${ownedBy(owner)}
    and location_id = ${visit.locationId} and started_at = ${visit.startedAt}`;
  const isStillOpen = sql`exists (select 1 from visits where ${isThisVisit})`;
  const addReports = reports.flatMap((report) =>
    addItemStatements(owner, scanItem(report, 'waiting'), isStillOpen),
  );
  await db.write([...addReports, sql`delete from visits where ${isThisVisit}`]);
}

/** The member's scans since the visit began, on any screen, oldest first. */
export async function listScansSinceStart(
  db: Sql,
  owner: Owner,
  visit: SavedVisit,
): Promise<VisitScan[]> {
  return db.read(sql`
    select id, made_at as scannedAt,
           payload ->> 'assetId' as assetId, payload ->> 'rawCode' as rawCode,
           payload ->> 'movedToLocationId' as movedToLocationId,
           payload ->> 'visitedLocationId' as visitedLocationId
    from ${scansWhere(sql`${ownedBy(owner)} and made_at >= ${visit.startedAt}`)}
    where payload ->> 'kind' <> 'missing'
    order by made_at, rowid`);
}
