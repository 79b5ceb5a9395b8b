import type { Company } from '@tracking/domain/schemas/company';
import type { DateRange, HistoryQuery, Stay } from '@tracking/domain/schemas/history';
import type { Page } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { endOfDate, startOfDate } from '../../db/date-range.ts';
import { keepPlan } from '../../db/keep-plan.ts';
import { accountNameAt, nameOf } from '../../db/names.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { staysSql } from './stays-sql.ts';

type Sql = RawBuilder<unknown>;
type StayRow = Stay & { sortedAt: Instant };

const positionSchema = z.object({
  sortedAt: z.iso.datetime({ precision: 3 }).refine((time) => time >= '1000'),
  id: z.int(),
});

/** The stays that touch the range of dates, those that began last first. */
export async function listStays(
  db: Database,
  company: Company,
  query: HistoryQuery,
): Promise<Page<Stay>> {
  const subject = subjectConditions(company.id, query);
  if (subject.length === 0) {
    throw errors.invalid({ assetId: 'Name an asset, an account or a location.' });
  }
  const assetIds = sql`
    select asset_id from placements where company_id = ${company.id} and ${allOf(subject)}
  `;

  const conditions = [...subject, ...dateConditions(query, company.timeZone)];
  if (query.cursor) {
    const last = decodeCursor(query.cursor, positionSchema);
    conditions.push(sql`(sorted_at, id) < (${last.sortedAt}, ${last.id})`);
  }
  const pageOfStays = sql`
    select * from ${staysSql(company, assetIds)} as stays
    where ${allOf(conditions)}
    order by sorted_at desc, id desc
    limit ${query.limit + 1}
  `;

  const { rows } = await withNames(company.id, pageOfStays).execute(db);
  const page = toPage(rows, query.limit, ({ sortedAt, id }) => ({ sortedAt, id: Number(id) }));
  return { ...page, items: page.items.map(({ sortedAt, ...stay }) => stay) };
}

/** They fit a placement and a stay alike. */
function subjectConditions(
  companyId: string,
  { assetId, accountId, locationId }: HistoryQuery,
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

function dateConditions({ from, to }: DateRange, timeZone: string): Sql[] {
  const conditions: Sql[] = [];
  if (from) {
    conditions.push(sql`(moved_out_at is null or moved_out_at > ${startOfDate(from, timeZone)})`);
    conditions.push(sql`(disposed_on is null or disposed_on >= ${from})`);
  }
  if (to) {
    conditions.push(sql`(moved_in_at is null or moved_in_at < ${endOfDate(to, timeZone)})`);
    // Nothing is assumed to have stood anywhere before it was bought.
    conditions.push(
      sql`(moved_in_at is not null or purchase_date is null or purchase_date <= ${to})`,
    );
  }
  return conditions;
}

function withNames(companyId: string, stays: Sql): RawBuilder<StayRow> {
  return sql`
    select stays.id::text, sorted_at, moved_in_at, moved_out_at,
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
    ${keepPlan}
  `;
}

function allOf(conditions: Sql[]): Sql {
  return sql.join(conditions, sql` and `);
}
