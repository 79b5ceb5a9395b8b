import type { Account } from '@tracking/domain/schemas/account';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { searchText } from '@tracking/domain/search';
import type { SqlValue } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { LIGHT_COUNTS, limitParams } from './read-assets.ts';

/** The totals of the assets at an account or a location. */
export interface Holdings extends StatusCounts {
  costCents: number;
  /** How many assets the total leaves out, because their cost is unknown. */
  withoutCost: number;
}

export type WithHoldings<Holder> = Holder & { holdings: Holdings };

/** By name. Only the accounts that are listed get added up. */
export async function listAccounts(
  session: Session,
  text: string,
  limit: number,
): Promise<WithHoldings<Account>[]> {
  return selectAccounts(
    session,
    'indexed by accounts_by_name where instr(search_text, ?4) order by search_text limit ?5',
    [searchText(text), limit],
  );
}

export async function findAccount(
  session: Session,
  id: string,
): Promise<WithHoldings<Account> | null> {
  const [account] = await selectAccounts(session, 'where id = ?4', [id]);
  return account ?? null;
}

/** Those in use first, then by name. A null account is company storage. */
export async function listLocationsOf(
  session: Session,
  { accountId, text }: { accountId: string | null; text: string },
  limit: number,
): Promise<WithHoldings<Location>[]> {
  return readHolders(
    session,
    `select record, ${holdingsAt('listed.id')} as holdings from locations as listed
     where account_id is ?4 and instr(search_text, ?5)
     order by active desc, search_text limit ?6`,
    [accountId, searchText(text), limit],
  );
}

export async function readStorageHoldings(session: Session): Promise<Holdings> {
  return readHoldings(session, 'select id from locations where account_id is null', []);
}

export async function readLocationHoldings(session: Session, id: string): Promise<Holdings> {
  return readHoldings(session, '?4', [id]);
}

/** SQL for the `Holdings` of some locations, as JSON, given `limitParams`. */
function holdingsAt(locationIds: string): string {
  return `(
    select json_object(
      ${LIGHT_COUNTS},
      'costCents', coalesce(sum(cost_cents), 0),
      'withoutCost', count(*) - count(cost_cents)
    )
    from assets indexed by assets_by_location where location_id in (${locationIds})
  )`;
}

async function readHoldings(
  session: Session,
  locationIds: string,
  params: SqlValue[],
): Promise<Holdings> {
  const [row] = await session.device.cacheDb.read<{ holdings: string }>(
    `select ${holdingsAt(locationIds)} as holdings`,
    [...limitParams(session), ...params],
  );
  if (row === undefined) throw new Error('SQLite gave no totals.');
  return JSON.parse(row.holdings) as Holdings;
}

async function selectAccounts(
  session: Session,
  clauses: string,
  params: SqlValue[],
): Promise<WithHoldings<Account>[]> {
  const holdings = holdingsAt('select id from locations where account_id = accounts.id');
  return readHolders(
    session,
    `select record, ${holdings} as holdings from accounts ${clauses}`,
    params,
  );
}

async function readHolders<Holder>(
  session: Session,
  sql: string,
  params: SqlValue[],
): Promise<WithHoldings<Holder>[]> {
  const rows = await session.device.cacheDb.read<{ record: string; holdings: string }>(sql, [
    ...limitParams(session),
    ...params,
  ]);
  return rows.map((row) => ({
    ...(JSON.parse(row.record) as Holder),
    holdings: JSON.parse(row.holdings) as Holdings,
  }));
}
