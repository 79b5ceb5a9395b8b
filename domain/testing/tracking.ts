import * as fc from 'fast-check';
import type { Tracking } from '../src/schemas/tracking.ts';
import { addDays, type Instant } from '../src/time.ts';

export const NEVER_SCANNED: Tracking = {
  locationId: 'cafe',
  assignedAt: null,
  assignedByScanId: null,
  working: true,
  workingSetAt: null,
  workingSetByScanId: null,
  lastScanId: null,
  lastScannedAt: null,
  lastLat: null,
  lastLng: null,
  lastAccuracyM: null,
  lastVisitedLocationId: null,
  distanceM: null,
  distanceIsReliable: false,
  notFoundAt: null,
  notFoundScanId: null,
};

export type LightFacts = Pick<
  Tracking,
  'lastScannedAt' | 'lastLat' | 'distanceM' | 'distanceIsReliable' | 'notFoundAt'
>;

/** Facts on and around every edge of the light, for a 30-day interval and a 300 m radius. */
export function anyLightFacts(now: Instant): fc.Arbitrary<LightFacts> {
  const aSecond = 1 / (24 * 60 * 60);
  const ages = [0, 29, 30, 30 + aSecond, 45, 60, 60 + aSecond, 400];
  const notFoundAt = fc.constantFrom(null, null, null, now);

  const scanned = fc.record({
    lastScannedAt: fc.constantFrom(...ages.map((days) => addDays(now, -days))),
    lastLat: fc.constantFrom(null, 0, 47.6),
    distanceM: fc.constantFrom(null, 0, 299.9, 300, 300.1, 5000),
    distanceIsReliable: fc.boolean(),
    notFoundAt,
  });
  const neverScanned = fc.record({
    lastScannedAt: fc.constant(null),
    lastLat: fc.constant(null),
    distanceM: fc.constant(null),
    distanceIsReliable: fc.constant(false),
    notFoundAt,
  });
  return fc.oneof({ arbitrary: scanned, weight: 20 }, { arbitrary: neverScanned, weight: 1 });
}
