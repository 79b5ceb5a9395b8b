import { formatDistance, worstUsableAccuracyM, type DistanceUnit } from './distance.ts';
import type { AssetWithStatus } from './schemas/asset.ts';
import type { Light, LightReason, Status, Tracking } from './schemas/tracking.ts';
import { countOf } from './text.ts';
import { addDays, wholeDaysBetween, type Instant } from './time.ts';
import { isReassignedSinceLastScan, wasScannedOnVisitElsewhere } from './tracking.ts';

/** All that the light compares an asset's facts with. SQL is given the same three values. */
export interface LightLimits {
  radiusMeters: number;
  overdueBefore: Instant;
  longOverdueBefore: Instant;
}

/** A light, with the facts that its words name. */
export type DescribedLight = Light & Pick<AssetWithStatus, 'distanceM' | 'seenOnVisitTo'>;

export const STATUS_OF: Record<LightReason, Status> = {
  notFound: 'red',
  neverScanned: 'yellow',
  wrongPlace: 'red',
  longOverdue: 'red',
  overdue: 'yellow',
  seenElsewhere: 'yellow',
  noPosition: 'yellow',
  inPlace: 'green',
  notConfirmed: 'yellow',
  lowAccuracy: 'yellow',
};

export const WORST_FIRST: Status[] = ['red', 'yellow', 'green'];

export function lightLimits(
  company: { scanIntervalDays: number; radiusMeters: number },
  now: Instant,
): LightLimits {
  return {
    radiusMeters: company.radiusMeters,
    overdueBefore: addDays(now, -company.scanIntervalDays),
    longOverdueBefore: addDays(now, -2 * company.scanIntervalDays),
  };
}

export function lightOf(asset: Tracking, limits: LightLimits): Light {
  const reason = reasonOf(asset, limits);
  const { lastScannedAt } = asset;
  const isOverdue = lastScannedAt !== null && lastScannedAt < limits.overdueBefore;
  return {
    status: STATUS_OF[reason],
    reason,
    daysOverdue: isOverdue ? wholeDaysBetween(lastScannedAt, limits.overdueBefore) : 0,
  };
}

export function totalOfLights(counts: Record<Status, number>): number {
  return counts.green + counts.yellow + counts.red;
}

/** The light's reason, in the words that every screen shows. */
export function describeLight(asset: DescribedLight, unit: DistanceUnit): string {
  switch (asset.reason) {
    case 'notFound':
      return 'Not found on a visit';
    case 'neverScanned':
      return 'Never scanned';
    case 'wrongPlace':
      return `Seen ${formatDistance(asset.distanceM ?? 0, unit)} away`;
    case 'longOverdue':
    case 'overdue':
      return asset.daysOverdue === 0 ? 'Due now' : `${countOf(asset.daysOverdue, 'day')} overdue`;
    case 'seenElsewhere':
      return `Seen on a visit to ${asset.seenOnVisitTo ?? 'another location'}`;
    case 'noPosition':
      return 'No position';
    case 'inPlace':
      return 'In place';
    case 'notConfirmed':
      return 'Not confirmed here yet';
    case 'lowAccuracy':
      return 'Low accuracy';
  }
}

function reasonOf(asset: Tracking, limits: LightLimits): LightReason {
  const { distanceM, lastScannedAt } = asset;
  const isOutsideRadius = distanceM !== null && distanceM > limits.radiusMeters;
  const isInsideRadius = distanceM !== null && !isOutsideRadius;
  const isTooVague = (asset.lastAccuracyM ?? 0) > worstUsableAccuracyM(limits.radiusMeters);
  const isFromVisitElsewhere = wasScannedOnVisitElsewhere(asset);
  const isReassigned = isReassignedSinceLastScan(asset);

  if (asset.notFoundAt !== null) return 'notFound';
  if (lastScannedAt === null) return 'neverScanned';
  if (isOutsideRadius && asset.distanceIsReliable) return 'wrongPlace';
  if (lastScannedAt < limits.longOverdueBefore) return 'longOverdue';
  if (lastScannedAt < limits.overdueBefore) return 'overdue';
  if (isFromVisitElsewhere && !isReassigned) return 'seenElsewhere';
  if (asset.lastLat === null) return 'noPosition';
  if (isInsideRadius && !isTooVague && !isFromVisitElsewhere) return 'inPlace';
  if (distanceM === null || isReassigned) return 'notConfirmed';
  return 'lowAccuracy';
}
