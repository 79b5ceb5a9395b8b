import type { Instant } from '@tracking/domain/time';

const DUMP_NAME = /^tracking-(?<day>\d{4}-\d\d-\d\d)T\d{6}Z-(?<series>\w+)\.dump$/;

/** Such as `tracking-2027-01-08T020000Z-5f3a9c1e.dump`. Names sort by time. */
export function dumpName(series: string, begunAt: Instant): string {
  const toTheSecond = begunAt.slice(0, 19).replaceAll(':', '');
  return `tracking-${toTheSecond}Z-${series}.dump`;
}

/** The dumps of one series among any file names, oldest first, each with its day in UTC. */
export function dumpsAmong(names: string[], series: string): { name: string; day: string }[] {
  return names.toSorted().flatMap((name) => {
    const parts = DUMP_NAME.exec(name)?.groups;
    return parts?.series === series && parts.day ? [{ name, day: parts.day }] : [];
  });
}
