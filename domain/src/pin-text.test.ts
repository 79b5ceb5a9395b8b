import { expect, test } from 'vitest';
import { parsePin } from './pin-text.ts';

test.each([
  '47.6062, -122.3321',
  '47.6062,-122.3321',
  ' 47.6062 -122.3321 ',
  '(47.6062, −122.3321)',
  '47.6062° N, 122.3321° W',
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
  ['an address', '12 Pike Street'],
])('a pin is not guessed from %s', (_, typed) => {
  expect(parsePin(typed)).toBeNull();
});
