import type { LightLimits } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { AssetSort, AssetSortField } from '@tracking/domain/schemas/asset-sort';
import { id, instant, wholeNumber } from '@tracking/domain/schemas/fields';
import { codeOrder, nameOrder, textOrder } from '@tracking/domain/sort-order';
import { sql, type RawBuilder } from 'kysely';
import { z, type ZodType } from 'zod';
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
  if (field === 'code' && !deleted) return byUniqueCode(isDescending);
  return byValue(sortValues(limits)[field], isDescending);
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

function sortValues(limits: LightLimits): Record<AssetSortField, SortValue> {
  return {
    code: { inSql: sql`code_order`, of: ({ code }) => codeOrder(code), schema: sortKey },
    name: { inSql: sql`assets.name_order`, of: ({ name }) => textOrder(name), schema: sortKey },
    category: {
      inSql: sql`category_order`,
      of: ({ category }) => (category ? textOrder(category) : null),
      schema: sortKey,
    },
    // The id keeps two locations of one name apart.
    location: {
      inSql: sql`(
        select site.name_order || chr(9) || site.id::text from locations site
        where site.company_id = assets.company_id and site.id = assets.location_id
      )`,
      of: ({ locationName, locationId }) => `${nameOrder(locationName)}\t${locationId}`,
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
