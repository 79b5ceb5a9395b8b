import { sql, type RawBuilder } from 'kysely';
import { matchesFilter } from '../assets/filter-assets.ts';

interface Holdings {
  assetCount: number;
  /** The sum of the costs that are known. */
  valueCents: number;
  unknownCostCount: number;
}

/** For a row of `accounts`: the totals of its assets, to be joined laterally. */
export function holdingsOfAccount(companyId: string): RawBuilder<Holdings> {
  return sql`(
    select count(*) as asset_count, coalesce(sum(cost_cents), 0)::bigint as value_cents,
      count(*) - count(cost_cents) as unknown_cost_count
    from assets where ${isAtAccount(companyId)}
  )`;
}

/** For a row of `accounts`. It is null, and not false, for one with no asset. */
export function holdsAnyAsset(companyId: string): RawBuilder<boolean | null> {
  return sql`(select true from assets where ${isAtAccount(companyId)} limit 1)`;
}

/** Whether a pickup at one of the account's locations is still to be done. */
export function hasUnfinishedPickup(
  companyId: string,
  accountIdColumn: string,
): RawBuilder<boolean> {
  return sql`exists (
    select from tasks
    where tasks.company_id = ${companyId} and kind = 'pickUp' and closed_at is null
      and location_id = any(array(
        select locations.id from locations
        where locations.company_id = ${companyId} and account_id = ${sql.ref(accountIdColumn)}
      ))
  )`;
}

function isAtAccount(companyId: string): RawBuilder<boolean> {
  return sql`${matchesFilter(companyId, {})} and location_id = any(array(
    select locations.id from locations
    where locations.company_id = ${companyId} and account_id = accounts.id
  ))`;
}
