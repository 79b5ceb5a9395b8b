import { nextPageSize } from './page-size.ts';

test('on a fast signal, pages grow to the largest that the server gives', () => {
  expect(nextPageSize(1000, 50)).toBe(5000);
});

test('pages shrink when the signal weakens', () => {
  expect(nextPageSize(5000, 4000)).toBe(2500);
});

test('on a weak signal, pages stay at the usual size', () => {
  expect(nextPageSize(1000, 8000)).toBe(1000);
});
