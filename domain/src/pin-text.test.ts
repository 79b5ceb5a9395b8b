import { expect, test } from 'vitest';
import { parsePin } from './pin-text.ts';

test.each([
  '47.6062, -122.3321',
  '47.6062,-122.3321',
  ' 47.6062 -122.3321 ',
  '(47.6062, −122.3321)',
  '47.6062° N, 122.3321° W',
  `47°36'22.32"N 122°19'55.56"W`,
  '47° 36′ 22.32″ N, 122° 19′ 55.56″ W',
  `47°36.372', -122°19.926'`,
])('"%s" is read as a pin in Seattle', (typed) => {
  expect(parsePin(typed)).toEqual({ lat: 47.6062, lng: -122.3321 });
});

test.each([
  ['one number', '47.6062'],
  ['one number with a decimal comma', '47,6'],
  ['decimal commas', '47,6062, -122,3321'],
  ['longitude first', '-122.3321, 47.6062'],
  ['a minus and a compass letter', '47.6062 N, -122.3321 W'],
  ['two zeros, which stand for no position', '0.000, -0'],
  ['75 minutes', `47°75'22"N 122°19'55"W`],
  ['an address', '12 Pike Street'],
])('a pin is not guessed from %s', (_, typed) => {
  expect(parsePin(typed)).toBeNull();
});
