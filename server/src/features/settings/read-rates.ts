import type { Page } from '@tracking/domain/schemas/page';
import type {
  LocationIds,
  LocationRate,
  RateCounts,
  RateFilter,
  RateQuery,
} from '@tracking/domain/schemas/use-tax-rates';
import { nameOrder } from '@tracking/domain/sort-order';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { matchesLocationFilter } from '../locations/filter-locations.ts';

const positionSchema = z.tuple([sortKey, sortKey]);
const hasNoRate = sql<boolean>`use_tax_rate is null`;
// Storage has no account, and comes first.
const accountOrder = sql<string>`coalesce(accounts.name_order, '')`;

/** Deactivated locations are listed too, since a past tax year may need their rates. */
export async function listRates(
  db: Database,
  companyId: string,
  { cursor, limit, ...filter }: RateQuery,
): Promise<Page<LocationRate>> {
  let locations = matching(db, companyId, filter).leftJoin('accounts', (join) =>
    join.on('accounts.companyId', '=', companyId).onRef('accounts.id', '=', 'accountId'),
  );
  if (cursor) {
    const after = sql.join(decodeCursor(cursor, positionSchema));
    locations = locations.where(sql<boolean>`(${accountOrder}, locations.name_order) > (${after})`);
  }

  const rows = await locations
    .select(['locations.id', 'locations.name', 'locations.active', 'useTaxRate'])
    .select(['address', 'city', 'state', 'postalCode'])
    .select(['accountId', 'accounts.name as accountName'])
    .orderBy(accountOrder)
    .orderBy('locations.nameOrder')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [
    row.accountName === null ? '' : nameOrder(row.accountName),
    nameOrder(row.name),
  ]);
}

export async function countRates(
  db: Database,
  companyId: string,
  filter: RateFilter,
): Promise<RateCounts> {
  return matching(db, companyId, filter)
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(hasNoRate).as('unset'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listMatchingIds(
  db: Database,
  companyId: string,
  filter: RateFilter,
): Promise<LocationIds> {
  const locations = await matching(db, companyId, filter).select('id').execute();
  return { locationIds: locations.map(({ id }) => id) };
}

function matching(
  db: Database,
  companyId: string,
  { q, unset }: RateFilter,
): SelectQueryBuilder<DB, 'locations', object> {
  const locations = db
    .selectFrom('locations')
    .where('locations.companyId', '=', companyId)
    .where(matchesLocationFilter({ q }));
  return unset ? locations.where(hasNoRate) : locations;
}
