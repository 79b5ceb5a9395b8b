import { expect, test } from 'vitest';
import { parsePoint } from './typed-point.ts';

test.each(['47.6062, -122.3321', ' 47.6062 -122.3321 '])('"%s" is read as a point', (typed) => {
  expect(parsePoint(typed)).toEqual({ lat: 47.6062, lng: -122.3321 });
});

test.each(['', '47,6', '47.6062', '-122.3321, 47.6062', 'Seattle'])('"%s" is no point', (typed) => {
  expect(parsePoint(typed)).toBeNull();
});
