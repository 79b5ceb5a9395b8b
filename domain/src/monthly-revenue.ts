import { addMonths, type Month } from './month.ts';
import { countOf } from './text.ts';

const MONTHS_IN_YEAR = 12;
const MONTHS_WITHOUT_BUYING = 2;
export const MONTHS_AGAINST_MINIMUM = 3;

export interface MonthAmount {
  month: Month;
  /** Negative when credits outweigh sales. */
  cents: number;
}

export interface RevenueFigure extends MonthAmount {
  /** Typed for this account alone, and not imported. */
  isTyped: boolean;
}

export interface RevenueRecords {
  /** One account's figures, at most one for a month. */
  figures: RevenueFigure[];
  /** The months that were imported for the whole company. */
  importedMonths: Month[];
  currentMonth: Month;
}

export interface RevenueSummary {
  annualRevenueCents: number;
  /** How many months it comes from. */
  monthCount: number;
  /** The sum of the latest three months, or null while there are fewer. */
  latestThreeCents: number | null;
  /** It bought before, and has nothing in the latest two months. */
  hasStoppedBuying: boolean;
}

/** The account's months, oldest first. An imported month with no figure for it is 0. */
function monthsOf({ figures, importedMonths }: RevenueRecords): MonthAmount[] {
  const typedMonths = figures.filter(({ isTyped }) => isTyped).map(({ month }) => month);
  const centsByMonth = new Map(figures.map(({ month, cents }) => [month, cents]));
  const months = [...new Set([...importedMonths, ...typedMonths])].sort();
  return months.map((month) => ({ month, cents: centsByMonth.get(month) ?? 0 }));
}

/** The months that annual revenue comes from. With none, the account keeps its typed figure. */
export function countedMonthsOf(records: RevenueRecords): MonthAmount[] {
  return countedAmong(finishedMonthsOf(records));
}

/** Null for an account that has no figure in a finished month. */
export function summariseRevenue(records: RevenueRecords): RevenueSummary | null {
  const finished = finishedMonthsOf(records);
  const counted = countedAmong(finished);
  if (counted.length === 0) return null;

  const latestThree = counted.slice(-MONTHS_AGAINST_MINIMUM);
  return {
    annualRevenueCents: scaleToYear(sumOf(counted), counted.length),
    monthCount: counted.length,
    latestThreeCents: latestThree.length === MONTHS_AGAINST_MINIMUM ? sumOf(latestThree) : null,
    hasStoppedBuying: hasStoppedBuying(finished, counted),
  };
}

/** The count is null, or hidden, for an account whose annual revenue was typed. */
export function isEstimate(monthCount: number | null | undefined): boolean {
  return typeof monthCount === 'number' && monthCount < MONTHS_IN_YEAR;
}

/** Where a worked-out annual revenue comes from, in the words that every screen shows. */
export function describeMonthCount(monthCount: number): string {
  const months = countOf(monthCount, 'month');
  return isEstimate(monthCount) ? `Estimate from ${months}` : `From ${months}`;
}

/** Empty for an account that has no figure of its own in any of them. */
function finishedMonthsOf(records: RevenueRecords): MonthAmount[] {
  const finished = monthsOf(records).filter(({ month }) => month < records.currentMonth);
  const monthsWithFigure = new Set(records.figures.map(({ month }) => month));
  return finished.some(({ month }) => monthsWithFigure.has(month)) ? finished : [];
}

function countedAmong(finished: MonthAmount[]): MonthAmount[] {
  const latest = finished.at(-1);
  if (latest === undefined) return [];

  const yearStart = addMonths(latest.month, 1 - MONTHS_IN_YEAR);
  // Looked for among all its months, so that an old customer's quiet season counts as 0.
  const firstMonth = finished.find(({ cents }) => cents !== 0)?.month ?? yearStart;
  return finished.filter(({ month }) => month >= yearStart && month >= firstMonth);
}

/** A month of nothing but credits is not a month of buying. */
function hasStoppedBuying(finished: MonthAmount[], counted: MonthAmount[]): boolean {
  const latestTwo = counted.slice(-MONTHS_WITHOUT_BUYING);
  if (latestTwo.length < MONTHS_WITHOUT_BUYING) return false;
  return latestTwo.every(({ cents }) => cents <= 0) && finished.some(({ cents }) => cents > 0);
}

/** To the nearest cent, with a half rounded away from zero. */
function scaleToYear(sumCents: number, monthCount: number): number {
  const count = BigInt(monthCount);
  const scaled = BigInt(Math.abs(sumCents)) * BigInt(MONTHS_IN_YEAR);
  const rounded = (2n * scaled + count) / (2n * count);
  return Number(sumCents < 0 ? -rounded : rounded);
}

function sumOf(months: MonthAmount[]): number {
  return months.reduce((sum, { cents }) => sum + cents, 0);
}
