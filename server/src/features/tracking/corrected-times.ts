import type { Instant } from '@tracking/domain/time';

/** Times in the future become the time of arrival, a millisecond apart to keep their order. */
export function correctedTimes(times: Instant[], now: Instant): Map<Instant, Instant> {
  const future = new Set(times.filter((time) => time > now));
  const latestFirst = [...future].toSorted().toReversed();
  return new Map(
    latestFirst.map((time, index) => [time, new Date(Date.parse(now) - index).toISOString()]),
  );
}
