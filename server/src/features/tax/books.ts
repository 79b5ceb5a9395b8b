import type { Company } from '@tracking/domain/schemas/company';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB, FiledAssets, FiledLocations } from '../../db/tables.ts';
import { locationOn } from './location-on.ts';
import { isFiled } from './read-filings.ts';

export type HeldAsset = Selectable<FiledAssets> & { useTaxPaidByNow: boolean };
export type Place = Omit<Selectable<FiledLocations>, 'year'>;

export type HeldQuery = SelectQueryBuilder<DB & { held: HeldAsset }, 'held', object>;

/** What a year's report is worked out from: today's records, or their copies if it was filed. */
export interface Books {
  db: Database;
  companyId: string;
  year: number;
  /** The assets held at any time in the year. */
  held: HeldQuery;
  places: RawBuilder<Place>;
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
      id, code, code_key, name, category, search_text,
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
  const places = currentPlaces(company.id);
  return { db, companyId: company.id, year, held: db.selectFrom(held.as('held')), places };
}

/** Paying the tax does not change that a year owed it. Tax paid to the vendor was never owed. */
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
    select filed_assets.*, assets.use_tax_paid as use_tax_paid_by_now
    from filed_assets left join assets using (company_id, id)
    where company_id = ${company.id} and year = ${year}
  )`;
  const places = sql<Place>`(
    select * from filed_locations where company_id = ${company.id} and year = ${year}
  )`;
  return { db, companyId: company.id, year, held: db.selectFrom(held.as('held')), places };
}

export function currentPlaces(companyId: string): RawBuilder<Place> {
  return sql`(
    select locations.company_id, locations.id, locations.name, locations.name_key,
      locations.search_text, address, use_tax_rate, account_id, accounts.name as account_name,
      -- Storage has no account, and comes first.
      coalesce(accounts.name_key, '') as account_key
    from locations
      left join accounts on (accounts.company_id, accounts.id) = (locations.company_id, account_id)
    where locations.company_id = ${companyId}
  )`;
}

export function onlyAssets(books: Books, ids: string[]): Books {
  return { ...books, held: books.held.where('held.id', '=', anyOf(ids)) };
}

export type PlacedQuery = SelectQueryBuilder<
  DB & { held: HeldAsset; place: Place },
  'held' | 'place',
  object
>;

export function heldWithPlaces({ held, places }: Books): PlacedQuery {
  return held.innerJoin(places.as('place'), 'place.id', 'held.locationId');
}
