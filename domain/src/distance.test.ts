import { expect, test } from 'vitest';
import {
  formatDistance,
  isGoodFix,
  metersBetween,
  metersFromPlace,
  metersIfFar,
  radiusInShortUnit,
  wholeMetersOfFeet,
} from './distance.ts';

test.each([
  [{ lat: 45.7597, lng: 4.8422 }, { lat: 48.8567, lng: 2.3508 }, 392_217.26],
  [{ lat: 51.509865, lng: -0.118092 }, { lat: 40.7033962, lng: -74.2351462 }, 5_586_484.474],
  [{ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }, 222.39],
  [{ lat: 40, lng: -74 }, { lat: 40.00269, lng: -74 }, 299.115],
  [{ lat: 40, lng: -74 }, { lat: 40.0027, lng: -74 }, 300.227],
])('from %o to %o is %d m', (from, to, meters) => {
  expect(metersBetween(from, to)).toBeCloseTo(meters, 2);
});

test('opposite points are half the globe apart', () => {
  expect(metersBetween({ lat: 8, lng: 0 }, { lat: -8, lng: 180 })).toBeCloseTo(20_015_114, -1);
});

test('any position is at distance 0 from a vehicle', () => {
  expect(metersFromPlace({ lat: 1, lng: 2 }, { lat: null, lng: null, isVehicle: true })).toBe(0);
});

test('there is no distance to a location without a pin', () => {
  expect(
    metersFromPlace({ lat: 1, lng: 2 }, { lat: null, lng: null, isVehicle: false }),
  ).toBeNull();
});

test.each([0.5, 100])('an accuracy of %d m is a good fix', (accuracyM) => {
  expect(isGoodFix(accuracyM)).toBe(true);
});

test.each([100.1, 0, -1, null])('an accuracy of %s is a poor fix', (accuracyM) => {
  expect(isGoodFix(accuracyM)).toBe(false);
});

test.each([
  ['a good fix outside the radius is far', 10, 1112],
  ['a poor fix that could reach the radius is not far', 900, null],
  ['a poor fix that could not is far', 500, 1112],
])('%s', (_name, accuracyM, expected) => {
  const distanceM = metersIfFar(
    { lat: 10.01, lng: 10, accuracyM },
    { lat: 10, lng: 10, isVehicle: false },
    300,
  );

  expect(distanceM && Math.round(distanceM)).toBe(expected);
});

test.each([
  [40, 'km', /^40 m$/],
  [999.6, 'km', /^1[.,]0 km$/],
  [40, 'mi', /^131 ft$/],
  [305, 'mi', /^0[.,]2 mi$/],
  [16_093, 'mi', /^10[.,]0 mi$/],
] as const)('%d metres read in %s as %s', (distanceM, unit, words) => {
  expect(formatDistance(distanceM, unit)).toMatch(words);
});

test.each([50, 325, 500, 1000, 5280])('a radius typed as %d feet reads back the same', (feet) => {
  expect(radiusInShortUnit(wholeMetersOfFeet(feet), 'mi')).toBe(feet);
});

test('a radius that is shown in feet and saved again keeps its metres', () => {
  const radii = Array.from({ length: 2000 }, (_, index) => index + 1);

  const savedAgain = radii.map((radius) => wholeMetersOfFeet(radiusInShortUnit(radius, 'mi')));

  expect(savedAgain).toEqual(radii);
});
