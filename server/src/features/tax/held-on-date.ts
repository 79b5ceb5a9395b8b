import type { Company } from '@tracking/domain/schemas/company';
import type { PropertyTotals } from '@tracking/domain/schemas/property-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { endOfDate } from '../../db/date-range.ts';
import type { Assets, DB } from '../../db/tables.ts';
import { locationOn } from './location-on.ts';
import { sumFields } from './sum-fields.ts';

type AssetHeldOnDate = Pick<
  Selectable<Assets>,
  'id' | 'code' | 'codeOrder' | 'name' | 'category' | 'serial' | 'purchaseDate' | 'costCents'
> & { locationId: string; isAssumed: boolean };

export type HeldOnDateQuery<Row> = SelectQueryBuilder<DB & { held: AssetHeldOnDate }, 'held', Row>;
type PurchaseYear = PropertyTotals['years'][number];

/** The assets that the company held at the end of that day, each with its location then. */
export function assetsHeldOn(
  db: Database,
  company: Company,
  date: CalendarDate,
): HeldOnDateQuery<object> {
  const end = endOfDate(date, company.timeZone);
  const held = sql<AssetHeldOnDate>`(
    select id, code, code_order, name, category, serial, purchase_date, cost_cents,
      ${locationOn(date, company.timeZone)} as location_id,
      coalesce(installed_on > ${date}, created_at >= ${end}) and (assigned_at is null or not exists (
        select from placements
        where (company_id, asset_id) = (assets.company_id, assets.id) and placed_at < ${end}
      )) as is_assumed
    from assets
    where company_id = ${company.id}
      and delete_reason is distinct from 'mistake'
      and (purchase_date is null or purchase_date <= ${date})
      and (disposed_on is null or disposed_on > ${date})
  )`;
  return db.selectFrom(held.as('held'));
}

export function byPurchaseYear(held: HeldOnDateQuery<object>): HeldOnDateQuery<PurchaseYear> {
  return held
    .select(({ fn }) => [
      sql<number | null>`date_part('year', purchase_date)`.as('year'),
      fn.countAll<number>().as('assetCount'),
      fn.sum<number | null>('costCents').as('costCents'),
      fn.countAll<number>().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      fn.countAll<number>().filterWhere('isAssumed', 'is', true).as('assumedCount'),
    ])
    .groupBy('year')
    .orderBy('year', (order) => order.desc().nullsLast());
}

export function withTotal(years: PurchaseYear[]): PropertyTotals {
  const counts = sumFields({ assetCount: 0, lackingCostCount: 0, assumedCount: 0 }, years);
  const knownCents = years.reduce((sum, { costCents }) => sum + (costCents ?? 0), 0);
  const hasNoCost = counts.assetCount > 0 && counts.lackingCostCount === counts.assetCount;
  return { ...counts, costCents: hasNoCost ? null : knownCents, years };
}
