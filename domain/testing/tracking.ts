import * as fc from 'fast-check';
import type { Tracking } from '../src/schemas/tracking.ts';
import { addDays, DAY_MS, type Instant } from '../src/time.ts';

export const NEVER_SCANNED: Tracking = {
  locationId: 'cafe',
  assignedAt: null,
  assignedByScanId: null,
  working: true,
  workingSetAt: null,
  workingSetByScanId: null,
  lastMaintainedAt: null,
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

const ANOTHER_LOCATION = '00000000-0000-4000-8000-00000000000a';
const LAST_SCAN = '00000000-0000-4000-8000-00000000000b';

/** Facts on and around every edge of the light, for a 30-day interval and a 300 m radius. */
export function anyLightFacts(now: Instant, locationId: string): fc.Arbitrary<Partial<Tracking>> {
  const aMillisecond = 1 / DAY_MS;
  const ages = [0, 29, 30, 30 + aMillisecond, 45, 60, 60 + aMillisecond, 400];
  const notFoundAt = fc.constantFrom(null, null, null, now);

  const scanned = fc.record({
    lastScannedAt: fc.constantFrom(...ages.map((days) => addDays(now, -days))),
    lastScanId: fc.constant(LAST_SCAN),
    lastLat: fc.constantFrom(null, 0, 47.6),
    lastAccuracyM: fc.constantFrom(null, 10, 300, 300.1),
    lastVisitedLocationId: fc.constantFrom(null, locationId, ANOTHER_LOCATION),
    assignedAt: fc.constantFrom(null, now, addDays(now, -29), addDays(now, -500)),
    assignedByScanId: fc.constantFrom(null, LAST_SCAN),
    distanceM: fc.constantFrom(null, 0, 299.9, 300, 300.1, 5000),
    distanceIsReliable: fc.boolean(),
    notFoundAt,
  });
  const neverScanned = fc.record({
    lastScannedAt: fc.constant(null),
    lastScanId: fc.constant(null),
    lastLat: fc.constant(null),
    distanceM: fc.constant(null),
    distanceIsReliable: fc.constant(false),
    notFoundAt,
  });
  return fc.oneof({ arbitrary: scanned, weight: 20 }, { arbitrary: neverScanned, weight: 1 });
}
