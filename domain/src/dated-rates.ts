import { formatDate } from './formats.ts';
import { formatPercent } from './percent.ts';
import type { DatedRate } from './schemas/location.ts';
import type { CalendarDate } from './time.ts';

// A location's use-tax rates are a list in order of date. Only the first may have no date.

/** The first rate also stands for all earlier time, so only a location with none gives null. */
export function rateOn(rates: DatedRate[], date: CalendarDate): number | null {
  return inForceOn(rates, date)?.useTaxRate ?? null;
}

export function inForceOn(rates: DatedRate[], date: CalendarDate): DatedRate | undefined {
  return rates.findLast(({ from }) => from === null || from <= date) ?? rates[0];
}

export interface RateChange {
  /** Null removes all of the location's rates. */
  useTaxRate: number | null;
  /** Without a date, the rate in force today is corrected. */
  from?: CalendarDate;
}

export function changeRates(
  rates: DatedRate[],
  { useTaxRate, from }: RateChange,
  today: CalendarDate,
): DatedRate[] {
  if (useTaxRate === null) return [];
  if (from !== undefined) {
    const others = rates.filter((rate) => rate.from !== from);
    return inOrderOfDate([...others, { from, useTaxRate }]);
  }

  const inForce = inForceOn(rates, today);
  if (inForce === undefined) return [{ from: null, useTaxRate }];
  return rates.map((rate) => (rate === inForce ? { ...rate, useTaxRate } : rate));
}

export function inOrderOfDate(rates: DatedRate[]): DatedRate[] {
  return [...rates].sort((one, other) => ((one.from ?? '') < (other.from ?? '') ? -1 : 1));
}

export function hasDates(rates: DatedRate[]): boolean {
  return rates.some(({ from }) => from !== null);
}

/** Such as "8.5%, then 9% from Jul 1, 2026". */
export function describeRates(rates: DatedRate[], locale?: string): string {
  if (rates.length === 0) return 'Not set';
  return rates.map((rate) => describeRate(rate, locale)).join(', then ');
}

export function describeRate({ from, useTaxRate }: DatedRate, locale?: string): string {
  const percent = formatPercent(useTaxRate, locale);
  if (from === null) return percent;
  return `${percent} from ${formatDate(from, locale)}`;
}
