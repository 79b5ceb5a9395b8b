import { dumpsAmong } from './dump-names.ts';

const HOURLY_KEPT = 6;
const DAYS_KEPT = 14;
const MONTHS_KEPT = 12;

/**
 * Which of a folder's files to remove. Only days and months that have a dump are counted, so a
 * long outage expires nothing. A day keeps all its daily dumps, so one made by hand after a mishap
 * does not replace the one from before it.
 */
export function expiredDumps(names: string[], series: string, lastGood: string): string[] {
  const dumps = dumpsAmong(names, series);
  const { daily = [], hourly = [] } = Object.groupBy(dumps, ({ kind }) => kind);
  const days = [...Map.groupBy(daily, ({ day }) => day).values()];
  const months = [...Map.groupBy(daily, ({ day }) => day.slice(0, 'YYYY-MM'.length)).values()];

  const kept = new Set([
    ...hourly.slice(-HOURLY_KEPT),
    ...days.slice(-DAYS_KEPT).flat(),
    ...months.slice(-MONTHS_KEPT).map(([first]) => first),
  ]);
  return dumps.filter((dump) => !kept.has(dump) && dump.name !== lastGood).map(({ name }) => name);
}
