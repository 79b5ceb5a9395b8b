import { expect, test } from 'vitest';
import { timeOfMove, type DatedPlacement } from './backdated-move.ts';
import type { AttributedScan } from './tracking.ts';

const DAY_START = '2026-03-01T00:00:00.000Z';
const NOON = '2026-03-01T12:00:00.000Z';
const AFTER_NOON = '2026-03-01T12:00:00.001Z';
const DAY = { at: DAY_START, dayStart: DAY_START, dayEnd: '2026-03-02T00:00:00.000Z' };
const NO_POINT = { lat: null, lng: null };

function north(meters: number) {
  return { lat: 10 + meters / 111_195, lng: 10 };
}

const CAFE: DatedPlacement = {
  id: 1,
  locationId: 'cafe',
  ...north(0),
  isVehicle: false,
  at: null,
  scanId: null,
  dayStart: null,
  dayEnd: null,
};
const DEPOT: DatedPlacement = { ...CAFE, id: 2, locationId: 'depot', ...north(5000), ...DAY };

/** When the move to the depot took effect, given one scan: by default at the café at noon. */
function timeGiven(fields: Partial<AttributedScan>, placements = [CAFE, DEPOT]) {
  const scan: AttributedScan = {
    id: 'scan',
    kind: 'quick',
    scannedAt: NOON,
    ...north(0),
    accuracyM: 10,
    mocked: false,
    working: null,
    locationId: 'cafe',
    visitedLocationId: null,
    ...fields,
  };
  return timeOfMove(DEPOT, placements, [scan], 300);
}

test.each<[string, Partial<AttributedScan>]>([
  ['at the old location', {}],
  ['on a visit to the old location, with no position', { ...NO_POINT, visitedLocationId: 'cafe' }],
])('the move comes after a scan made %s', (_name, scan) => {
  expect(timeGiven(scan)).toBe(AFTER_NOON);
});

test.each<[string, Partial<AttributedScan>]>([
  ['a scan at the new location', north(5000)],
  ['a scan at neither location', north(2000)],
  ['a scan with no position', NO_POINT],
  ['a mocked position', { mocked: true }],
  ['a very vague fix', { accuracyM: 3000 }],
  ['a not-found report at the old location', { kind: 'missing', visitedLocationId: 'cafe' }],
  ['a scan of the day before', { scannedAt: '2026-02-28T12:00:00.000Z' }],
  ['a scan of the next day', { scannedAt: '2026-03-02T00:00:00.000Z' }],
])('%s leaves the move at the start of its day', (_name, scan) => {
  expect(timeGiven(scan)).toBe(DAY_START);
});

test('between neighbors, a scan goes with the nearer pin', () => {
  const placements = [CAFE, { ...DEPOT, ...north(100) }];

  expect(timeGiven(north(20), placements)).toBe(AFTER_NOON);
  expect(timeGiven(north(80), placements)).toBe(DAY_START);
});

test('a scan on the way stays with the van that the machine was delivered from', () => {
  const van = { ...CAFE, ...NO_POINT, isVehicle: true };

  expect(timeGiven(north(2000), [van, DEPOT])).toBe(AFTER_NOON);
});

test('the move never passes one that was made on a phone that day', () => {
  const byPhone = { ...CAFE, id: 3, at: '2026-03-01T09:00:00.000Z', scanId: 'move' };

  expect(timeGiven({}, [CAFE, byPhone, { ...DEPOT, at: AFTER_NOON }])).toBe(DAY_START);
});

test('a move that was taken back on its own day stays at the start of it', () => {
  expect(timeGiven({}, [CAFE, DEPOT, { ...CAFE, id: 3, ...DAY }])).toBe(DAY_START);
});
