import type { Account } from '@tracking/domain/schemas/account';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { lightCountsOf } from './light-sql.ts';
import { accountHasWords, locationHasWords } from './search-sql.ts';

/** The totals of the assets at an account or a location. */
export interface AssetTotals extends StatusCounts {
  costCents: number;
  /** How many assets the total leaves out, because their cost is unknown. */
  withoutCost: number;
}

export type WithTotals<T> = T & { totals: AssetTotals };

/** By name. Only the accounts that are listed get added up. */
export async function listAccounts(
  session: Session,
  text: string,
  limit: number,
): Promise<WithTotals<Account>[]> {
  return selectAccounts(
    session,
    sql`indexed by accounts_by_name
        where ${accountHasWords(text)} order by name_order limit ${limit}`,
  );
}

export async function findAccount(
  session: Session,
  id: string,
): Promise<WithTotals<Account> | null> {
  const [account] = await selectAccounts(session, sql`where id = ${id}`);
  return account ?? null;
}

/** Those in use first, then by name. A null account is company storage. */
export async function listLocationsOf(
  session: Session,
  { accountId, text }: { accountId: string | null; text: string },
  limit: number,
): Promise<WithTotals<Location>[]> {
  return readWithTotals(
    session,
    sql`select record, ${totalsAt(session, sql`locations.id`)} as totals from locations
        where account_id is ${accountId} and ${locationHasWords(text)}
        order by active desc, name_order limit ${limit}`,
  );
}

export async function readStorageTotals(session: Session): Promise<AssetTotals> {
  return readTotals(session, sql`select id from locations where account_id is null`);
}

export async function readLocationTotals(session: Session, id: string): Promise<AssetTotals> {
  return readTotals(session, sql`${id}`);
}

/** An expression for the `AssetTotals` of some locations, as JSON. */
function totalsAt(session: Session, locationIds: Statement): Statement {
  const assets = sql`assets indexed by assets_by_location where location_id in (${locationIds})`;
  const costs = sql`(
    select json_object(
      'costCents', coalesce(sum(cost_cents), 0),
      'withoutCost', count(*) - count(cost_cents)
    )
    from ${assets}
  )`;
  return sql`json_patch(${lightCountsOf(session, assets)}, ${costs})`;
}

async function readTotals(session: Session, locationIds: Statement): Promise<AssetTotals> {
  const [row] = await session.device.cacheDb.read<{ totals: string }>(
    sql`select ${totalsAt(session, locationIds)} as totals`,
  );
  if (row === undefined) throw new Error('SQLite gave no totals.');
  return JSON.parse(row.totals) as AssetTotals;
}

async function selectAccounts(
  session: Session,
  clauses: Statement,
): Promise<WithTotals<Account>[]> {
  const totals = totalsAt(session, sql`select id from locations where account_id = accounts.id`);
  return readWithTotals(session, sql`select record, ${totals} as totals from accounts ${clauses}`);
}

async function readWithTotals<T>(session: Session, query: Statement): Promise<WithTotals<T>[]> {
  const rows = await session.device.cacheDb.read<{ record: string; totals: string }>(query);
  return rows.map((row) => ({
    ...(JSON.parse(row.record) as T),
    totals: JSON.parse(row.totals) as AssetTotals,
  }));
}
