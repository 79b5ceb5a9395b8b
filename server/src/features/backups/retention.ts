import { dumpsAmong } from './dump-names.ts';

const DAYS_KEPT = 14;
const MONTHS_KEPT = 12;

/**
 * Which of a folder's files to remove. Only days and months that have a dump are counted, so a
 * long outage expires nothing. A day keeps all its dumps, so one made by hand after a mishap does
 * not replace the one from before it.
 */
export function expiredDumps(names: string[], series: string, lastGood: string): string[] {
  const dumps = dumpsAmong(names, series);
  const days = [...Map.groupBy(dumps, ({ day }) => day).values()];
  const months = [...Map.groupBy(dumps, ({ day }) => day.slice(0, 'YYYY-MM'.length)).values()];

  const daily = days.slice(-DAYS_KEPT).flat();
  const monthly = months.slice(-MONTHS_KEPT).map(([first]) => first);
  const kept = new Set([...daily, ...monthly]);

  return dumps.filter((dump) => !kept.has(dump) && dump.name !== lastGood).map(({ name }) => name);
}
