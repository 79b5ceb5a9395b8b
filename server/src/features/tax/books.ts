import type { Company } from '@tracking/domain/schemas/company';
import type { JurisdictionFilter } from '@tracking/domain/schemas/jurisdiction';
import {
  sql,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB, FiledAssets, FiledLocations } from '../../db/tables.ts';
import { matchesJurisdiction } from '../locations/filter-jurisdiction.ts';
import { rateOnSql } from '../locations/stored-rates.ts';
import { locationOn } from './location-on.ts';
import { isFiled } from './read-filings.ts';

/**
 * An asset that the company owned at some time in the year. In a filed year, `useTaxPaid` is the
 * flag as it was filed, and `useTaxPaidByNow` is the flag today.
 */
export type HeldAsset = Selectable<FiledAssets> & { useTaxPaidByNow: boolean };
export type LocationWithAccount = Omit<Selectable<FiledLocations>, 'year'>;

export type HeldQuery = SelectQueryBuilder<DB & { held: HeldAsset }, 'held', object>;

/** What a year's report is worked out from: today's records, or their copies if it was filed. */
export interface Books {
  db: Database;
  companyId: string;
  year: number;
  /** The assets held at any time in the year. */
  held: HeldQuery;
  locations: RawBuilder<LocationWithAccount>;
}

export async function openBooks(db: Database, company: Company, year: number): Promise<Books> {
  if (await isFiled(db, company.id, year)) return filedBooks(db, company, year);
  return currentBooks(db, company, year);
}

export function currentBooks(db: Database, company: Company, year: number): Books {
  const firstDay = sql`${`${year}-01-01`}::date`;
  const lastDay = sql`${`${year}-12-31`}::date`;
  const held = sql<HeldAsset>`(
    select company_id, ${year}::integer as year,
      id, code, code_order, name, category, category_id, search_text,
      cost_cents, salvage_cents, useful_life_years, purchase_date,
      -- A later disposal is no part of this year.
      case when disposed_on <= ${lastDay} then disposed_on end as disposed_on,
      case when disposed_on <= ${lastDay} then delete_reason end as delete_reason,
      case when disposed_on <= ${lastDay} then proceeds_cents end as proceeds_cents,
      ${locationOn(sql`least(disposed_on, ${lastDay})`, company.timeZone)} as location_id,
      use_tax_paid, use_tax_paid as use_tax_paid_by_now,
      ${owedUseTaxIn(company.id, year)} as owed_use_tax
    from assets
    where company_id = ${company.id}
      and delete_reason is distinct from 'mistake'
      and (purchase_date is null or purchase_date <= ${lastDay})
      and (disposed_on is null or disposed_on >= ${firstDay})
  )`;
  const locations = currentLocations(company.id);
  return { db, companyId: company.id, year, held: db.selectFrom(held.as('held')), locations };
}

/** Whether use tax was due in that year, even if paid since. Tax paid to the vendor never was. */
function owedUseTaxIn(companyId: string, year: number): RawBuilder<boolean> {
  const payment = sql`
    select from use_tax_payments
    where company_id = ${companyId} and asset_id = assets.id and paid_on is not null
  `;
  const filedAsOwed = sql`
    select from filed_assets
    where company_id = ${companyId} and year = ${year} and id = assets.id and owed_use_tax
  `;
  return sql`(
    not use_tax_paid
    or exists (${payment} and year >= ${year})
    -- Paid for an earlier year, but only after this one was filed.
    or (exists (${payment}) and exists (${filedAsOwed}))
  )`;
}

export function filedBooks(db: Database, company: Company, year: number): Books {
  const held = sql<HeldAsset>`(
    select filed_assets.*,
      -- An undone import may have removed the asset.
      coalesce(assets.use_tax_paid, filed_assets.use_tax_paid) as use_tax_paid_by_now
    from filed_assets left join assets using (company_id, id)
    where company_id = ${company.id} and year = ${year}
  )`;
  const locations = sql<LocationWithAccount>`(
    select * from filed_locations where company_id = ${company.id} and year = ${year}
  )`;
  return { db, companyId: company.id, year, held: db.selectFrom(held.as('held')), locations };
}

export function currentLocations(companyId: string): RawBuilder<LocationWithAccount> {
  return sql`(
    select locations.company_id, locations.id, locations.name, locations.name_order,
      locations.search_text, account_id, accounts.name as account_name,
      use_tax_rate, rate_dates, dated_rates, state, county, city,
      -- The whole address, as the domain's wholeAddress writes it.
      nullif(concat_ws(', ', address, city, nullif(concat_ws(' ', state, postal_code), '')), '')
        as address,
      -- Storage has no account, and comes first.
      coalesce(accounts.name_order, '') as account_order
    from locations
      left join accounts on (accounts.company_id, accounts.id) = (locations.company_id, account_id)
    where locations.company_id = ${companyId}
  )`;
}

/** The rate for a row of `heldWithLocations`: that of its purchase date, or else of the year's end. */
export const assetRate: RawBuilder<number | null> = rateOnSql(
  'location',
  sql`coalesce(held.purchase_date, make_date(held.year, 12, 31))`,
);

/** The same books, in which only one state, county or city has locations. */
export async function onlyJurisdiction<Scope extends Pick<Books, 'db' | 'locations'>>(
  books: Scope,
  filter: JurisdictionFilter,
): Promise<Scope> {
  const isThere = await matchesJurisdiction(books.db, books.locations, filter);
  const locations = sql`(select * from ${books.locations} as location where ${isThere})`;
  return { ...books, locations };
}

export function onlyAssets(books: Books, ids: string[]): Books {
  return { ...books, held: books.held.where('held.id', '=', anyOf(ids)) };
}

export type HeldWithLocationsQuery = SelectQueryBuilder<
  DB & { held: HeldAsset; location: LocationWithAccount },
  'held' | 'location',
  object
>;

export function heldWithLocations({ held, locations }: Books): HeldWithLocationsQuery {
  return held.innerJoin(locations.as('location'), 'location.id', 'held.locationId');
}

/** `offset 0` keeps PostgreSQL from merging a subquery into the query around it. */
export function optimizationFence<Row>(query: Expression<Row>): RawBuilder<Row> {
  return sql`(${query} offset 0)`;
}
