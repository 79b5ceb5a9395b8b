import { isGoodFix } from '@tracking/domain/distance';
import type { Company } from '@tracking/domain/schemas/company';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { HistoryFilter, HistoryQuery } from '@tracking/domain/schemas/history';
import type { Page } from '@tracking/domain/schemas/page';
import type { Scan } from '@tracking/domain/schemas/scan';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { keepPlan } from '../../db/keep-plan.ts';
import { accountNameAt, nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

const positionSchema = z.object({ scannedAt: instant, id });

export async function listScans(
  db: Database,
  company: Company,
  { cursor, limit, ...filter }: HistoryQuery,
): Promise<Page<Scan>> {
  const companyId = company.id;
  let scans = matchingScans(db, company, filter)
    .select(['id', 'id as clientId', 'rawCode', 'kind', 'scannedAt', 'working', 'note', 'typed'])
    .select(['lat', 'lng', 'accuracyM', 'mocked', 'distanceM'])
    .select(['assetId', 'memberId', 'locationId', 'accountId', 'visitedLocationId'])
    .select([
      nameOf('assets', companyId, 'scans.assetId').as('assetName'),
      nameOf('members', companyId, 'scans.memberId').as('memberName'),
      nameOf('locations', companyId, 'scans.locationId').as('locationName'),
      nameOf('accounts', companyId, 'scans.accountId').as('accountName'),
      nameOf('locations', companyId, 'scans.visitedLocationId').as('visitedLocationName'),
      accountNameAt(companyId, 'scans.visitedLocationId').as('visitedAccountName'),
    ]);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    scans = scans.where(sql<boolean>`(scanned_at, id) < (${last.scannedAt}, ${last.id})`);
  }

  const rows = await scans
    .orderBy('scannedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .modifyEnd(keepPlan)
    .execute();
  const marked = rows.map((scan) => ({
    ...scan,
    kind: scan.assetId === null && scan.kind !== 'missing' ? 'unknown' : scan.kind,
    lowAccuracy: scan.lat !== null && !isGoodFix(scan.accuracyM),
  }));
  return toPage(marked, limit, (scan) => ({ scannedAt: scan.scannedAt, id: scan.id }));
}

export function matchingScans(
  db: Database,
  { id: companyId, timeZone }: Company,
  { assetId, accountId, locationId, ...dates }: HistoryFilter,
): SelectQueryBuilder<DB, 'scans', object> {
  let scans = db
    .selectFrom('scans')
    .where('companyId', '=', companyId)
    .where(isWithinDates('scannedAt', dates, timeZone));

  if (assetId) scans = scans.where('assetId', '=', assetId);
  if (accountId) scans = scans.where('accountId', '=', accountId);
  if (locationId) scans = scans.where('locationId', '=', locationId);
  if (accountId || locationId) scans = scans.where(isOfRealAsset(companyId));
  return scans;
}

/** An asset that was entered by mistake is no part of a customer's or a location's history. */
function isOfRealAsset(companyId: string): RawBuilder<boolean> {
  return sql`(
    select delete_reason from assets where company_id = ${companyId} and id = scans.asset_id
  ) is distinct from 'mistake'`;
}
