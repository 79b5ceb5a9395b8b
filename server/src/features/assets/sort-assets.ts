import type { LightLimits } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { AssetSort, AssetSortField } from '@tracking/domain/schemas/asset-sort';
import { id, instant, wholeNumber } from '@tracking/domain/schemas/fields';
import { codeOrder, nameOrder, textOrder } from '@tracking/domain/sort-order';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z, type ZodType } from 'zod';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey } from '../../http/cursor.ts';
import { statusSql } from './status-sql.ts';

export interface AssetOrder {
  orderBy: RawBuilder<unknown>;
  /** An index gives the first assets without a sort. */
  isIndexed: boolean;
  /** What a cursor holds of the last asset of its page. */
  positionOf: (asset: AssetWithStatus) => unknown;
  comesAfter: (cursor: string) => RawBuilder<boolean>;
}

/** One value to sort by, as SQL works it out and as a cursor holds it. The two must agree. */
interface SortValue {
  inSql: RawBuilder<unknown>;
  of: (asset: AssetWithStatus) => string | number | null;
  schema: ZodType<string | number>;
}

const LIGHT_RANKS = { red: 0, yellow: 1, green: 2 };

export function orderOf(sort: AssetSort, limits: LightLimits, { deleted = false }): AssetOrder {
  const isDescending = sort.startsWith('-');
  const field = sort.replace('-', '') as AssetSortField;
  if (field === 'location') return byLocation(isDescending);
  if (field === 'code' && !deleted) return byUniqueCode(isDescending);
  return byValue(sortValues(limits)[field], isDescending);
}

/** Joins what the order needs besides the assets' own columns. */
export function sortableBy<Row>(
  sort: AssetSort,
  companyId: string,
  assets: SelectQueryBuilder<DB, 'assets', Row>,
): SelectQueryBuilder<DB, 'assets', Row> {
  const sites = sql<{ siteId: string }>`(
    select id as site_id, name_order as site_order from locations where company_id = ${companyId}
  )`;
  return assets.$if(sort.endsWith('location'), (query) =>
    query.innerJoin(sites.as('sites'), 'siteId', 'assets.locationId'),
  );
}

/**
 * The ids of the first of these assets, for when they are few. `offset 0` makes PostgreSQL find
 * them all before it sorts them, and not look for them along the order's index.
 */
export function firstIdsOfFew(
  assets: SelectQueryBuilder<DB, 'assets', object>,
  order: AssetOrder,
  count: number,
): RawBuilder<{ id: string }> {
  return sql`(
    select id from (${assets.selectAll()} offset 0) as assets
    order by ${order.orderBy} limit ${count}
  )`;
}

/** No two live assets share a code, so this order has no ties and is read off an index. */
function byUniqueCode(isDescending: boolean): AssetOrder {
  return {
    orderBy: isDescending ? sql`code_order desc` : sql`code_order`,
    isIndexed: true,
    positionOf: (asset) => codeOrder(asset.code),
    comesAfter(cursor) {
      const last = decodeCursor(cursor, sortKey);
      return isDescending ? sql`code_order < ${last}` : sql`code_order > ${last}`;
    },
  };
}

/** The locations are read off an index. Their id keeps two of one name apart. */
function byLocation(isDescending: boolean): AssetOrder {
  const direction = isDescending ? sql`desc` : sql`asc`;
  const isAtOrPast = isDescending ? sql`<=` : sql`>=`;
  return {
    orderBy: sql`site_order ${direction}, site_id ${direction}, code_order, assets.id`,
    isIndexed: true,
    positionOf: (asset) => [
      nameOrder(asset.locationName),
      asset.locationId,
      codeOrder(asset.code),
      asset.id,
    ],
    comesAfter(cursor) {
      const position = z.tuple([sortKey, id, sortKey, id]);
      const [lastName, lastSiteId, lastCode, lastId] = decodeCursor(cursor, position);
      const site = sql`(site_order, site_id)`;
      const lastSite = sql`(${lastName}, ${lastSiteId})`;
      const losesTie = sql`(code_order, assets.id) > (${lastCode}, ${lastId})`;
      return sql`(${site} ${isAtOrPast} ${lastSite} and (${site} <> ${lastSite} or ${losesTie}))`;
    },
  };
}

/** Unknown values come last in both directions, and ties go by code. */
function byValue({ inSql: value, of, schema }: SortValue, isDescending: boolean): AssetOrder {
  const direction = isDescending ? sql`desc` : sql`asc`;
  const isPast = isDescending ? sql`<` : sql`>`;
  return {
    orderBy: sql`${value} ${direction} nulls last, code_order, assets.id`,
    isIndexed: false,
    positionOf: (asset) => [of(asset), codeOrder(asset.code), asset.id],
    comesAfter(cursor) {
      const position = z.tuple([schema.nullable(), sortKey, id]);
      const [lastValue, lastCode, lastId] = decodeCursor(cursor, position);
      const losesTie = sql`(code_order, assets.id) > (${lastCode}, ${lastId})`;
      if (lastValue === null) return sql`(${value} is null and ${losesTie})`;
      return sql`(
        ${value} ${isPast} ${lastValue}
        or (${value} = ${lastValue} and ${losesTie})
        or ${value} is null
      )`;
    },
  };
}

function sortValues(limits: LightLimits): Record<Exclude<AssetSortField, 'location'>, SortValue> {
  return {
    code: { inSql: sql`code_order`, of: ({ code }) => codeOrder(code), schema: sortKey },
    name: { inSql: sql`assets.name_order`, of: ({ name }) => textOrder(name), schema: sortKey },
    category: {
      inSql: sql`category_order`,
      of: ({ category }) => (category ? textOrder(category) : null),
      schema: sortKey,
    },
    light: {
      inSql: sql`case ${statusSql(limits)} when 'red' then 0 when 'yellow' then 1 else 2 end`,
      of: ({ status }) => LIGHT_RANKS[status],
      schema: wholeNumber(0, 2),
    },
    lastSeen: { inSql: sql`last_scanned_at`, of: (asset) => asset.lastScannedAt, schema: instant },
    cost: { inSql: sql`cost_cents`, of: (asset) => asset.costCents ?? null, schema: z.int() },
  };
}
