// A location's row keeps the rate that has no date in `useTaxRate`, which is therefore not always
// the one in force. The rest are in `datedRates`, each starting on its day in `rateDates`.
import { isDeepStrictEqual } from 'node:util';
import { hasDates, rateOn } from '@tracking/domain/dated-rates';
import type { DatedRate } from '@tracking/domain/schemas/location';
import { MOST_RATES_OF_A_LOCATION } from '@tracking/domain/schemas/use-tax-rates';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Locations } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

export const RATE_COLUMNS = ['useTaxRate', 'rateDates', 'datedRates'] as const;
export type StoredRates = Pick<Selectable<Locations>, (typeof RATE_COLUMNS)[number]>;

export function ratesOf({ useTaxRate, rateDates, datedRates }: StoredRates): DatedRate[] {
  const dated = (datedRates ?? []).map((rate, index) => ({
    from: rateDates?.[index] ?? null,
    useTaxRate: rate,
  }));
  return useTaxRate === null ? dated : [{ from: null, useTaxRate }, ...dated];
}

export function toStoredRates(rates: DatedRate[]): StoredRates {
  if (rates.length > MOST_RATES_OF_A_LOCATION) {
    const useTaxRate = `A location keeps at most ${MOST_RATES_OF_A_LOCATION} rates. Remove an old one.`;
    throw errors.invalid({ useTaxRate });
  }
  const dated = rates.filter(({ from }) => from !== null);
  return {
    useTaxRate: rates.find(({ from }) => from === null)?.useTaxRate ?? null,
    rateDates: dated.length > 0 ? dated.flatMap(({ from }) => from ?? []) : null,
    datedRates: dated.length > 0 ? dated.map(({ useTaxRate }) => useTaxRate) : null,
  };
}

/** The domain's `rateOn`, for a row of the named table. */
export function rateOnSql(
  table: string,
  date: CalendarDate | Expression<unknown>,
): RawBuilder<number | null> {
  const row = sql.table(table);
  return sql`coalesce(
    ${row}.dated_rates[width_bucket(${date}::date, ${row}.rate_dates)],
    ${row}.use_tax_rate,
    ${row}.dated_rates[1]
  )`;
}

export function hasNoRate(table: string): RawBuilder<SqlBool> {
  const row = sql.table(table);
  return sql`(${row}.use_tax_rate is null and ${row}.dated_rates is null)`;
}

export interface LoggedRates {
  before: object;
  after: object;
}

/** The rate in force, and all the rates too if any has a date. Null when nothing changes. */
export function describeRateChange(
  before: DatedRate[],
  after: DatedRate[],
  today: CalendarDate,
): LoggedRates | null {
  if (isDeepStrictEqual(before, after)) return null;
  const needsList = hasDates(before) || hasDates(after);

  function fieldsOf(rates: DatedRate[]): object {
    return { useTaxRate: rateOn(rates, today), useTaxRates: needsList ? rates : undefined };
  }
  return { before: fieldsOf(before), after: fieldsOf(after) };
}
