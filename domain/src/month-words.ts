import { addMonths, formatMonth, type Month } from './month.ts';

/** Such as "Jul 2026, Oct 2026 to Dec 2026". The months must be in order. */
export function describeMonths(months: Month[], locale?: string): string {
  const starts = months.filter((month) => !months.includes(addMonths(month, -1)));
  const ends = months.filter((month) => !months.includes(addMonths(month, 1)));
  const spans = starts.map((start, index) => {
    const span = new Set([start, ends[index] ?? start]);
    return [...span].map((month) => formatMonth(month, locale)).join(' to ');
  });
  return spans.join(', ');
}
