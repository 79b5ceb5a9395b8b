import type { Company } from '@tracking/domain/schemas/company';
import type { DateRange, Stay, StayFilter, StayQuery } from '@tracking/domain/schemas/history';
import type { Page } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { endOfDate, startOfDate } from '../../db/date-range.ts';
import { accountNameAt, nameOf } from '../../db/names.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { startsSql, staysSql } from './stays-sql.ts';

type Sql = RawBuilder<unknown>;
type StayRow = Stay & { sortedAt: Instant };

const positionSchema = z.object({
  sortedAt: z.iso.datetime({ precision: 3 }).refine((time) => time >= '1000'),
  id: z.int(),
});

/**
 * Given as `assetIds`, this makes PostgreSQL work out the stays of one asset at a time, so that it
 * can stop once the page is full.
 */
const CURRENT_ROW_ASSET_ID = sql`starts.asset_id`;

/** The stays that touch the range of dates, those that began last first. */
export async function listStays(
  db: Database,
  company: Company,
  query: StayQuery,
): Promise<Page<Stay>> {
  if (subjectConditions(company.id, query).length === 0) {
    throw errors.invalid({ assetId: 'Name an asset, an account or a location.' });
  }
  const last = query.cursor ? decodeCursor(query.cursor, positionSchema) : null;
  const isOnPage = last ? [sql`(sorted_at, id) < (${last.sortedAt}, ${last.id})`] : [];
  const stays = matchingStays(company, query, isOnPage, CURRENT_ROW_ASSET_ID);
  const pageOfStays = sql`${stays} limit ${query.limit + 1}`;

  const { rows } = await withNames(company.id, pageOfStays).execute(db);
  const page = toPage(rows, query.limit, ({ sortedAt, id }) => ({ sortedAt, id: Number(id) }));
  return { ...page, items: page.items.map(({ sortedAt, ...stay }) => stay) };
}

/** The ids of the stays on all pages of that list. With no subject, those of the whole company. */
export async function listStayIds(
  db: Database,
  company: Company,
  filter: StayFilter,
): Promise<string[]> {
  const assetIds = placedAssetIds(company.id, subjectConditions(company.id, filter));
  const { rows } = await sql<{ id: string }>`
    select id::text from (${matchingStays(company, filter, [], assetIds)}) as stays
    order by sorted_at desc, stays.id desc
  `.execute(db);
  return rows.map(({ id }) => id);
}

/**
 * A stay has the id of the placement that began it. The dates decide which are assumed.
 * Placements are indexed by asset, so naming it spares a search through them all.
 */
export async function readStays(
  db: Database,
  company: Company,
  ids: string[],
  { assetId, to }: StayFilter,
): Promise<Stay[]> {
  const isWanted = [sql`id = ${anyOf(ids)}`, ...subjectConditions(company.id, { assetId })];
  const assetIds = assetId ? sql`${assetId}` : placedAssetIds(company.id, isWanted);
  const stays = matchingStays(company, { to }, isWanted, assetIds);
  const { rows } = await withNames(company.id, stays).execute(db);
  return rows.map(({ sortedAt, ...stay }) => stay);
}

/** `assetIds` must name every asset that can have such a stay. It decides only the speed. */
function matchingStays(company: Company, filter: StayFilter, further: Sql[], assetIds: Sql): Sql {
  const startConditions = [
    ...subjectConditions(company.id, filter),
    ...begunBy(filter, company.timeZone),
    ...further,
  ];
  const assumed = isAssumed(filter, company.timeZone);
  const stayConditions = notEndedBefore(filter, company.timeZone);
  if (filter.assumed !== undefined) stayConditions.push(sql`${assumed} = ${filter.assumed}`);

  return sql`
    select stays.*, sorted_at, ${assumed} as assumed
    from (
      select id, asset_id, sorted_at from ${startsSql(company)} as starts
      where ${allOf(startConditions)}
      order by sorted_at desc, id desc
    ) as starts
      join lateral ${staysSql(company, assetIds)} as stays on stays.id = starts.id
    where ${allOf(stayConditions)}
    order by sorted_at desc, starts.id desc
  `;
}

function placedAssetIds(companyId: string, conditions: Sql[]): Sql {
  return sql`
    select asset_id from placements where company_id = ${companyId} and ${allOf(conditions)}
  `;
}

function subjectConditions(
  companyId: string,
  { assetId, accountId, locationId }: StayFilter,
): Sql[] {
  const conditions: Sql[] = [];
  if (assetId) conditions.push(sql`asset_id = ${assetId}`);
  if (locationId) conditions.push(sql`location_id = ${locationId}`);
  if (accountId) {
    conditions.push(sql`location_id in (
      select id from locations where company_id = ${companyId} and account_id = ${accountId}
    )`);
  }
  return conditions;
}

/** A first stay that was over before its asset was added, or of which nothing was known by `to`. */
function isAssumed({ to }: DateRange, timeZone: string): Sql {
  const wasUnknownThen = to ? sql`sorted_at >= ${endOfDate(to, timeZone)}` : sql`false`;
  return sql`(moved_in_at is null and (moved_out_at < asset_added_at or ${wasUnknownThen}) is true)`;
}

function begunBy({ to, assumed }: StayFilter, timeZone: string): Sql[] {
  if (!to) return [];
  const startedAt = assumed === false ? sql`sorted_at` : sql`moved_in_at`;
  return [
    sql`(${startedAt} is null or ${startedAt} < ${endOfDate(to, timeZone)})`,
    // Nothing is assumed to have stood anywhere before it was bought.
    sql`(placed_at is not null or purchase_date is null or purchase_date <= ${to})`,
  ];
}

function notEndedBefore({ from }: DateRange, timeZone: string): Sql[] {
  if (!from) return [];
  return [
    sql`(moved_out_at is null or moved_out_at > ${startOfDate(from, timeZone)})`,
    sql`(disposed_on is null or disposed_on >= ${from})`,
  ];
}

function withNames(companyId: string, stays: Sql): RawBuilder<StayRow> {
  return sql`
    select stays.id::text, sorted_at, moved_in_at, moved_out_at, desk_move_id, assumed,
      began_with_install,
      stays.disposed_on, stays.delete_reason,
      asset_id, assets.name as asset_name, assets.code as asset_code, asset_added_at,
      stays.location_id, locations.name as location_name, locations.account_id,
      ${nameOf('accounts', companyId, 'locations.accountId')} as account_name,
      next_location_id,
      ${nameOf('locations', companyId, 'stays.nextLocationId')} as next_location_name,
      ${accountNameAt(companyId, 'stays.nextLocationId')} as next_account_name
    from (${stays}) as stays
      join assets on assets.company_id = ${companyId} and assets.id = asset_id
      join locations on locations.company_id = ${companyId} and locations.id = stays.location_id
    order by sorted_at desc, stays.id desc
  `;
}

function allOf(conditions: Sql[]): Sql {
  return conditions.length === 0 ? sql`true` : sql.join(conditions, sql` and `);
}
