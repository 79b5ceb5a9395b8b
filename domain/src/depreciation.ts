import { yearOf, type CalendarDate } from './time.ts';

/** An asset with every figure that depreciation needs. */
export interface Depreciable {
  costCents: number;
  salvageCents: number;
  usefulLifeYears: number;
  purchaseDate: CalendarDate;
  disposedOn: CalendarDate | null;
}

export type PartlyKnown = { [Figure in keyof Depreciable]?: Depreciable[Figure] | null };

/** Opening + additions - depreciation - disposals = book value. */
export interface BookFigures {
  openingCents: number;
  additionsCents: number;
  depreciationCents: number;
  /** The book value that left with a disposal. */
  disposalsCents: number;
  /** At the close. */
  bookValueCents: number;
  /** All depreciation since the purchase. */
  accumulatedCents: number;
}

export function isDepreciable<Asset extends PartlyKnown>(
  asset: Asset,
): asset is Asset & Depreciable {
  return (
    typeof asset.costCents === 'number' &&
    typeof asset.usefulLifeYears === 'number' &&
    typeof asset.purchaseDate === 'string'
  );
}

export function bookYearOf(asset: Depreciable, year: number): BookFigures {
  return depreciate(asset, monthNumber(year, 1), monthNumber(year, 12));
}

/** The date's own month counts in full, as it would in a disposal on that day. */
export function bookValueOn(asset: Depreciable, date: CalendarDate): number {
  const month = monthOf(date);
  return depreciate(asset, month, month).bookValueCents;
}

/** Each year from the purchase to the disposal, or else to the end of the useful life. */
export function scheduleOf(asset: Depreciable): (BookFigures & { year: number })[] {
  const lastMonthOfLife = monthOf(asset.purchaseDate) + 12 * asset.usefulLifeYears - 1;
  const lastYear = asset.disposedOn ? yearOf(asset.disposedOn) : Math.floor(lastMonthOfLife / 12);

  const schedule = [];
  for (let year = yearOf(asset.purchaseDate); year <= lastYear; year++) {
    schedule.push({ year, ...bookYearOf(asset, year) });
  }
  return schedule;
}

/** Straight line. The month of purchase and the month of disposal both count in full. */
function depreciate(asset: Depreciable, firstMonth: number, lastMonth: number): BookFigures {
  const bought = monthOf(asset.purchaseDate);
  const disposed = asset.disposedOn === null ? Infinity : monthOf(asset.disposedOn);

  // A period's figure is the difference of two rounded totals, so the periods add up exactly.
  const before = accumulatedAfter(asset, Math.min(firstMonth - 1, disposed) - bought + 1);
  const after = accumulatedAfter(asset, Math.min(lastMonth, disposed) - bought + 1);

  const isHeld = bought <= lastMonth && disposed >= firstMonth;
  const isNew = bought >= firstMonth;
  const isGone = disposed <= lastMonth;
  return {
    openingCents: isHeld && !isNew ? asset.costCents - before : 0,
    additionsCents: isHeld && isNew ? asset.costCents : 0,
    depreciationCents: after - before,
    disposalsCents: isHeld && isGone ? asset.costCents - after : 0,
    bookValueCents: isHeld && !isGone ? asset.costCents - after : 0,
    accumulatedCents: after,
  };
}

function accumulatedAfter(asset: Depreciable, monthsHeld: number): number {
  const lifeMonths = 12 * asset.usefulLifeYears;
  const months = Math.min(Math.max(monthsHeld, 0), lifeMonths);
  const baseCents = asset.costCents - asset.salvageCents;
  // Adding half the divisor rounds half up. The dividend is a whole number far below 2^53.
  return Math.floor((baseCents * months + lifeMonths / 2) / lifeMonths);
}

function monthOf(date: CalendarDate): number {
  return monthNumber(yearOf(date), Number(date.slice(5, 7)));
}

/** Months since January of the year 0. */
function monthNumber(year: number, month: number): number {
  return 12 * year + month - 1;
}
