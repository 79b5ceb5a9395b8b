import type { Instant } from '@tracking/domain/time';

const DUMP_NAME =
  /^tracking-(?<day>\d{4}-\d\d-\d\d)T\d{6}Z-(?<series>\w+)(?<hourly>\.hourly)?\.dump$/;

/** A day's first dump and those made by hand are daily. The server's others are hourly. */
export type DumpKind = 'daily' | 'hourly';

/** Such as `tracking-2027-01-08T020000Z-5f3a9c1e.dump`. Names sort by time. */
export function dumpName(series: string, begunAt: Instant, kind: DumpKind = 'daily'): string {
  const toTheSecond = begunAt.slice(0, 19).replaceAll(':', '');
  return `tracking-${toTheSecond}Z-${series}${kind === 'hourly' ? '.hourly' : ''}.dump`;
}

/** The dumps of one series among any file names, oldest first, each with its day in UTC. */
export function dumpsAmong(
  names: string[],
  series: string,
): { name: string; day: string; kind: DumpKind }[] {
  return names.toSorted().flatMap((name) => {
    const parts = DUMP_NAME.exec(name)?.groups;
    if (parts?.series !== series || !parts.day) return [];
    return [{ name, day: parts.day, kind: parts.hourly ? 'hourly' : 'daily' }];
  });
}
