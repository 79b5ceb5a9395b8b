import { describe, expect, test } from 'vitest';
import { NEVER_SCANNED } from '../testing/tracking.ts';
import { fromApiScan, toApiScan, type CapturedScan } from './captured-scan.ts';
import { assetMatcher, attributedLocationId, dropUnknownLocations } from './scan-attribution.ts';
import { newScanSchema } from './schemas/scan.ts';

const SCAN_ID = '00000000-0000-4000-8000-000000000001';
const DEPOT = '00000000-0000-4000-8000-000000000002';
const HOTEL = '00000000-0000-4000-8000-000000000003';
const BEFORE = '2027-03-01T11:00:00.000Z';
const NOON = '2027-03-01T12:00:00.000Z';
const AFTER = '2027-03-01T13:00:00.000Z';

const scan = fromApiScan(
  newScanSchema.parse({ clientId: SCAN_ID, kind: 'quick', rawCode: 'br-001', scannedAt: NOON }),
);
const pickup: CapturedScan = {
  ...scan,
  kind: 'move',
  movedToLocationId: DEPOT,
  visitedLocationId: HOTEL,
};

test.each([pickup, { ...scan, visitedLocationId: HOTEL }])(
  'a $kind scan keeps its locations on the way through the API',
  (captured) => {
    expect(fromApiScan(newScanSchema.parse(toApiScan(captured)))).toEqual(captured);
  },
);

describe('a scan that names one asset and has the code of another', () => {
  test.each([
    ['live', null, 'named'],
    ['deleted after the scan', AFTER, 'named'],
    ['deleted before the scan', BEFORE, 'other'],
  ])('when the first is %s', (_case, deletedAt, expectedId) => {
    const assetOf = assetMatcher([
      { id: 'named', code: 'OLD-01', deletedAt },
      { id: 'other', code: 'BR-001', deletedAt: null },
    ]);

    expect(assetOf({ ...scan, assetId: 'named' })?.id).toBe(expectedId);
  });
});

test('a move to an unknown location is kept as a plain scan', () => {
  expect(dropUnknownLocations(pickup, (id) => id === HOTEL)).toMatchObject({
    kind: 'confirm',
    movedToLocationId: null,
    visitedLocationId: HOTEL,
    namedUnknownLocation: true,
  });
});

test("a scan on a visit elsewhere belongs to the asset's own location", () => {
  expect(attributedLocationId({ ...scan, visitedLocationId: HOTEL }, NEVER_SCANNED)).toBe('cafe');
});

test('a move belongs to its target', () => {
  expect(attributedLocationId(pickup, NEVER_SCANNED)).toBe(DEPOT);
});

test('a scan from before a reassignment does not belong to the new location', () => {
  expect(attributedLocationId(scan, { ...NEVER_SCANNED, assignedAt: AFTER })).toBeNull();
});
