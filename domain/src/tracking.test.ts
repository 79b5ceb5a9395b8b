import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { NEVER_SCANNED } from '../testing/tracking.ts';
import { addDays } from './time.ts';
import { applyScan, type AttributedScan } from './tracking.ts';

const NOON = '2026-06-01T12:00:00.000Z';

const SCAN: AttributedScan = {
  id: 'a',
  kind: 'confirm',
  scannedAt: NOON,
  lat: 0,
  lng: 0,
  accuracyM: 10,
  mocked: false,
  working: null,
  locationId: 'cafe',
  visitedLocationId: null,
};

const anyScan = fc
  .record({
    id: fc.uuid(),
    kind: fc.constantFrom('confirm', 'quick', 'move', 'missing'),
    // Few different times, so that ties are common.
    scannedAt: fc.nat(3).map((days) => addDays(NOON, days)),
    lat: fc.nat(80),
    mocked: fc.boolean(),
    working: fc.constantFrom(null, true, false),
    locationId: fc.constantFrom('cafe', 'depot'),
    visitedLocationId: fc.constantFrom(null, 'cafe', 'depot'),
  })
  .map((fields): AttributedScan => ({ ...SCAN, ...fields }));

test('of two scans at one instant, the one with the greater id is the last', () => {
  const asset = [{ ...SCAN, id: 'b' }, SCAN].reduce(applyScan, NEVER_SCANNED);

  expect(asset.lastScanId).toBe('b');
});

test('scans give the same asset in any order, however often each is applied', async () => {
  const scansAndShuffledRepeats = fc
    .uniqueArray(anyScan, { selector: (scan) => scan.id })
    .chain((scans) => {
      const twice = [...scans, ...scans];
      return fc.tuple(fc.constant(scans), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });

  await fc.assert(
    fc.property(scansAndShuffledRepeats, ([scans, shuffled]) => {
      const expected = scans.reduce(applyScan, NEVER_SCANNED);
      expect(shuffled.reduce(applyScan, NEVER_SCANNED)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
