import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyLightFacts, NEVER_SCANNED } from '../testing/tracking.ts';
import { formatDistance } from './distance.ts';
import { describeLight, lightLimits, lightOf } from './light.ts';
import type { Tracking } from './schemas/tracking.ts';
import { addDays } from './time.ts';

const NOW = '2026-06-01T12:00:00.000Z';
const SETTINGS = { scanIntervalDays: 30, radiusMeters: 300 };

const IN_PLACE: Tracking = {
  ...NEVER_SCANNED,
  lastScanId: 'scan',
  lastScannedAt: daysAgo(1),
  lastLat: 47.6,
  distanceM: 20,
  distanceIsReliable: true,
};

function daysAgo(days: number) {
  return addDays(NOW, -days);
}

function shown(facts: Partial<Tracking>, now = NOW) {
  const asset = { ...IN_PLACE, ...facts };
  const light = lightOf(asset, lightLimits(SETTINGS, now));
  return `${light.status}: ${describeLight({ ...asset, ...light, seenOnVisitTo: 'Hotel' }, 'km')}`;
}

test.each<[string, Partial<Tracking>, string]>([
  ['seen at its location yesterday', {}, 'green: In place'],
  ['seen exactly at the radius', { distanceM: 300 }, 'green: In place'],
  ['seen within the radius with a poor fix', { distanceIsReliable: false }, 'green: In place'],
  ['reported not found', { notFoundAt: NOW }, 'red: Not found on a visit'],
  ['never scanned', NEVER_SCANNED, 'yellow: Never scanned'],
  [
    'never scanned and not found',
    { ...NEVER_SCANNED, notFoundAt: NOW },
    'red: Not found on a visit',
  ],
  ['seen 1 km away', { distanceM: 1000 }, `red: Seen ${formatDistance(1000, 'km')} away`],
  [
    'seen elsewhere long ago',
    { distanceM: 400, lastScannedAt: daysAgo(90) },
    'red: Seen 400 m away',
  ],
  ['last seen 65 days ago', { lastScannedAt: daysAgo(65) }, 'red: 35 days overdue'],
  ['last seen 45 days ago', { lastScannedAt: daysAgo(45) }, 'yellow: 15 days overdue'],
  ['due since this morning', { lastScannedAt: daysAgo(30.25) }, 'yellow: Due now'],
  ['scanned with no position', { lastLat: null, distanceM: null }, 'yellow: No position'],
  ['at a location with no pin', { distanceM: null }, 'yellow: Not confirmed here yet'],
  [
    'reassigned far from where it was seen',
    { assignedAt: NOW, distanceM: 5000, distanceIsReliable: false },
    'yellow: Not confirmed here yet',
  ],
  [
    'seen far off with a poor fix',
    { distanceM: 1100, distanceIsReliable: false },
    'yellow: Low accuracy',
  ],
  [
    'seen inside the radius with a fix as vague as the radius',
    { lastAccuracyM: 300 },
    'green: In place',
  ],
  ['seen inside the radius with a vaguer fix', { lastAccuracyM: 3000 }, 'yellow: Low accuracy'],
  ['scanned on a visit to its own location', { lastVisitedLocationId: 'cafe' }, 'green: In place'],
  [
    'scanned on a visit next door',
    { lastVisitedLocationId: 'hotel' },
    'yellow: Seen on a visit to Hotel',
  ],
  [
    'scanned on a visit far away',
    { lastVisitedLocationId: 'hotel', distanceM: 400 },
    'red: Seen 400 m away',
  ],
  [
    'moved away during a visit',
    { lastVisitedLocationId: 'hotel', assignedByScanId: 'scan' },
    'green: In place',
  ],
  [
    'reassigned to next door of where a visit saw it',
    { lastVisitedLocationId: 'hotel', assignedAt: NOW },
    'yellow: Not confirmed here yet',
  ],
])('an asset %s gets its light and reason', (_situation, facts, expected) => {
  expect(shown(facts)).toBe(expected);
});

test.each([
  ['2026-03-31', 'green'],
  ['2026-04-01', 'yellow'],
  ['2026-04-30', 'yellow'],
  ['2026-05-01', 'red'],
])('scanned at noon on 1 March, at noon on %s it is %s', (date, status) => {
  const light = shown({ lastScannedAt: '2026-03-01T12:00:00.000Z' }, `${date}T12:00:00.000Z`);

  expect(light).toContain(status);
});

test('a good fix counts, however small the radius', () => {
  const limits = lightLimits({ ...SETTINGS, radiusMeters: 50 }, NOW);

  expect(lightOf({ ...IN_PLACE, lastAccuracyM: 100 }, limits).status).toBe('green');
});

test('time alone never improves a light', async () => {
  const severity = { green: 0, yellow: 1, red: 2 };

  await fc.assert(
    fc.property(anyLightFacts(NOW, NEVER_SCANNED.locationId), fc.nat(100), (facts, days) => {
      const asset = { ...NEVER_SCANNED, ...facts };
      const today = lightOf(asset, lightLimits(SETTINGS, NOW));
      const later = lightOf(asset, lightLimits(SETTINGS, addDays(NOW, days)));
      expect(severity[later.status]).toBeGreaterThanOrEqual(severity[today.status]);
    }),
    { seed: 1 },
  );
});
