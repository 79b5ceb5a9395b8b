import { expect, test } from 'vitest';
import { describeOffSite, otherVisitLabel } from './scan-words.ts';

test('a scan whose distance still holds needs no second one', () => {
  expect(describeOffSite({ distanceM: 2000, offSiteM: 2000, placedAsset: false }, 'km')).toBeNull();
});

test('a scan that a corrected pin has put off site says how far', () => {
  const words = describeOffSite({ distanceM: 0, offSiteM: 2000, placedAsset: false }, 'km');

  expect(words).toBe('2.0 km from today’s pin');
});

test('a visit that was left open does not read as a sighting there', () => {
  const scan = { locationId: 'cafe', visitedLocationId: 'hotel', seenAt: null };

  expect(otherVisitLabel({ ...scan, kind: 'quick' })).toBe('Out of range of the visit to');
});
