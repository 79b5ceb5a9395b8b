import { expect, test } from 'vitest';
import { parsePercent, percentForEditing } from './typed-percent.ts';

test.each([
  ['8.875', 'en-US', 8.875],
  ['8,875', 'de-DE', 8.875],
  ['7,3125', 'en-US', 7.3125],
  [' 6.5 % ', 'de-DE', 6.5],
  ['.5', 'en-US', 0.5],
  ['0', 'en-US', 0],
  ['٨٫٥', 'ar-EG', 8.5],
])('"%s" in %s is %d percent', (typed, locale, percent) => {
  expect(parsePercent(typed, locale)).toBe(percent);
});

test.each(['', '.', '-1', '1e2', 'eight', '1.2.3', '1,250'])('"%s" is not guessed at', (typed) => {
  expect(parsePercent(typed, 'en-US')).toBeNull();
});

test("a percentage is edited with the locale's decimal mark", () => {
  expect(percentForEditing(7.3125, 'de-DE')).toBe('7,3125');
});
