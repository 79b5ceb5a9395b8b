import { isGoodFix, pointOf } from '@tracking/domain/distance';
import type { Company } from '@tracking/domain/schemas/company';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { HistoryFilter, HistoryQuery } from '@tracking/domain/schemas/history';
import type { Page } from '@tracking/domain/schemas/page';
import type { Scan, ScanKind } from '@tracking/domain/schemas/scan';
import { whereaboutsOf, type NamedKnownLocation } from '@tracking/domain/whereabouts';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { nameOf } from '../../db/names.ts';
import type { DB, Scans } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { placedAssetSql, withPossibleLocations } from '../tracking/locate-scans.ts';
import { swapPartSql } from './swap-part-sql.ts';

const positionSchema = z.object({ scannedAt: instant, id });

export async function listScans(
  db: Database,
  company: Company,
  { cursor, limit, ...filter }: HistoryQuery,
  onlyIds?: string[],
): Promise<Page<Scan>> {
  const companyId = company.id;
  let scans = matchingScans(db, company, filter)
    .select(['id', 'id as clientId', 'rawCode', 'kind', 'scannedAt', 'working', 'note', 'typed'])
    .select(['lat', 'lng', 'accuracyM', 'mocked', 'distanceM'])
    .select(['assetId', 'memberId', 'locationId', 'accountId', 'visitedLocationId'])
    .select([
      nameOf('assets', companyId, 'scans.assetId').as('assetName'),
      nameOf('members', companyId, 'scans.memberId').as('memberName'),
      placedAssetSql.as('placedAsset'),
      swapPartSql(companyId).as('swap'),
    ]);
  if (onlyIds) scans = scans.where('id', '=', anyOf(onlyIds));
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    scans = scans.where(sql<boolean>`(scanned_at, id) < (${last.scannedAt}, ${last.id})`);
  }

  const rows = await scans
    .orderBy('scannedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (scan) => ({ scannedAt: scan.scannedAt, id: scan.id }));

  const located = await withPossibleLocations(db, company, page.items);
  const items = located.map(({ scan, locations }) => ({
    ...scan,
    ...placeNamesOf(scan, locations),
    ...whereaboutsOf(scan, locations, company.radiusMeters),
    kind: shownKindOf(scan),
    lowAccuracy: pointOf(scan) !== null && !isGoodFix(scan.accuracyM),
  }));
  return { ...page, items };
}

function placeNamesOf(
  scan: Pick<Scan, 'locationId' | 'visitedLocationId'>,
  locations: NamedKnownLocation[],
): Pick<Scan, 'locationName' | 'accountName' | 'visitedLocationName' | 'visitedAccountName'> {
  const own = locations.find((location) => location.id === scan.locationId);
  const visited = locations.find((location) => location.id === scan.visitedLocationId);
  return {
    locationName: own?.name ?? null,
    accountName: own?.accountName ?? null,
    visitedLocationName: visited?.name ?? null,
    visitedAccountName: visited?.accountName ?? null,
  };
}

/** A scan is of an unknown tag for as long as no asset has it, whatever kind it was sent as. */
function shownKindOf({ kind, assetId }: Pick<Scan, 'kind' | 'assetId'>): ScanKind {
  if (kind === 'missing') return kind;
  if (assetId === null) return 'unknown';
  return kind === 'unknown' ? 'confirm' : kind;
}

export function matchingScans(
  db: Database,
  { id: companyId, timeZone }: Company,
  { assetId, accountId, locationId, ...dates }: HistoryFilter,
): SelectQueryBuilder<DB, 'scans', object> {
  let source = sql<Selectable<Scans>>`scans`;
  if (locationId) source = ownAndStrays('locationId', 'strayLocationId', locationId);
  else if (accountId) source = ownAndStrays('accountId', 'strayAccountId', accountId);

  let scans = db
    .selectFrom(source.as('scans'))
    .where('companyId', '=', companyId)
    .where(isWithinDates('scannedAt', dates, timeZone));

  if (assetId) scans = scans.where('assetId', '=', assetId);
  if (accountId && locationId) {
    scans = scans.where((eb) => eb.or({ accountId, strayAccountId: accountId }));
  }
  if (accountId || locationId) scans = scans.where(isOfRealAsset(companyId));
  return scans;
}

/**
 * The scans that have this id in one column or the other, as none has in both. With the condition
 * outside a union, PostgreSQL merges two indexes in order. With `or`, it would sort every match.
 */
function ownAndStrays(
  ownColumn: keyof Scans,
  strayColumn: keyof Scans,
  wantedId: string,
): RawBuilder<Selectable<Scans>> {
  return sql`(
    select * from (
      select ${sql.ref(ownColumn)} as listed_under, * from scans
      union all
      select ${sql.ref(strayColumn)}, * from scans
    ) as scans
    where listed_under = ${wantedId}
  )`;
}

/** An asset that was entered by mistake is no part of a customer's or a location's history. */
function isOfRealAsset(companyId: string): RawBuilder<boolean> {
  return sql`(
    select delete_reason from assets where company_id = ${companyId} and id = scans.asset_id
  ) is distinct from 'mistake'`;
}
