import { expect, test } from 'vitest';
import { seenAt, type KnownLocation, type LocatedScan } from './seen-at.ts';

const RADIUS_M = 300;

function north(meters: number) {
  return { lat: 10 + meters / 111_195, lng: 10 };
}

function site(id: string, meters: number): KnownLocation {
  return { id, ...north(meters), isVehicle: false };
}

const LOCATIONS = [
  site('cafe', 0),
  site('shop', 100),
  site('hotel', 5000),
  site('diner', 5200),
  { id: 'van', lat: null, lng: null, isVehicle: true },
  { id: 'unpinned', lat: null, lng: null, isVehicle: false },
];

/** A scan of the café's machine, made this far north of the café. */
function idSeenAt(meters: number, fields: Partial<LocatedScan> = {}, locations = LOCATIONS) {
  const scan = { ...north(meters), accuracyM: 10, locationId: 'cafe', visitedLocationId: null };
  return seenAt({ ...scan, ...fields }, locations, RADIUS_M)?.id ?? null;
}

test("a scan in range of the asset's own location was made there, though a neighbor is nearer", () => {
  expect(idSeenAt(90)).toBe('cafe');
});

test('a scan away from its own location was made at the nearest one in range', () => {
  expect(idSeenAt(5150)).toBe('diner');
});

test('the nearest location is not named when it is out of range', () => {
  expect(idSeenAt(5501)).toBeNull();
});

test('the location being visited comes before a nearer one', () => {
  expect(idSeenAt(5150, { visitedLocationId: 'hotel' })).toBe('hotel');
});

test("the location being visited comes before the asset's own", () => {
  expect(idSeenAt(0, { visitedLocationId: 'shop' })).toBe('shop');
});

test('a visit that was left open far away does not count', () => {
  expect(idSeenAt(20_000, { visitedLocationId: 'hotel' })).toBeNull();
});

test('a visit counts where there is no position to contradict it', () => {
  expect(idSeenAt(0, { lat: null, lng: null, visitedLocationId: 'hotel' })).toBe('hotel');
});

test('a mocked position names no location', () => {
  expect(idSeenAt(5000, { mocked: true })).toBeNull();
});

test('a fix that is vaguer than the radius names no location', () => {
  expect(idSeenAt(5000, { accuracyM: 301 })).toBeNull();
});

test("a van's machine is in the van, at whichever customer it is parked", () => {
  expect(idSeenAt(5000, { locationId: 'van' })).toBe('van');
});

test('a machine whose own location has no pin was seen at the one in range', () => {
  expect(idSeenAt(5000, { locationId: 'unpinned' })).toBe('hotel');
});

test('of two locations with one pin, the same is named in either order', () => {
  const twins = [site('lobby', 900), site('bar', 900)];

  expect(idSeenAt(900, {}, twins)).toBe(idSeenAt(900, {}, [...twins].reverse()));
});

test('a present customer comes before a former one that is nearer', () => {
  const sites = [{ ...site('former', 900), active: false }, site('present', 950)];

  expect(idSeenAt(900, {}, sites)).toBe('present');
});

test('a former customer is named where there is no other', () => {
  expect(idSeenAt(900, {}, [{ ...site('former', 900), active: false }])).toBe('former');
});
