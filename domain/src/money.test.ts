import { expect, test } from 'vitest';
import { formatMoney, moneyForEditing, parseMoney } from './money.ts';

test.each([
  [245_000, 'USD', 'en-US', '$2,450.00'],
  [245_000, 'EUR', 'de-DE', '2.450,00\u00a0€'],
  [-5, 'USD', 'en-US', '-$0.05'],
])('%d cents of %s read in %s as %s', (cents, currency, locale, expected) => {
  expect(formatMoney(cents, currency, locale)).toBe(expected);
});

test.each(['1249,50', '1.249,50', '$1,249.50', '1 249,50 €', '1249.5', '1’249.50', '١٢٤٩٫٥٠'])(
  '%s is 124950 cents in any locale',
  (typed) => {
    expect(parseMoney(typed, 'en-US')).toEqual({ cents: 124_950 });
    expect(parseMoney(typed, 'de-DE')).toEqual({ cents: 124_950 });
  },
);

test.each([
  ['1,249', 'en-US', 124_900],
  ['1.249', 'de-DE', 124_900],
  ['1,24,950', 'en-IN', 12_495_000],
  ['1.249.500', 'en-US', 124_950_000],
  ['19.99', 'en-US', 1999],
  ['.5', 'en-US', 50],
  ['12.', 'en-US', 1200],
  ['0', 'en-US', 0],
])('%s typed in %s is %d cents', (typed, locale, cents) => {
  expect(parseMoney(typed, locale)).toEqual({ cents });
});

test.each([
  ['1.249', 'en-US'],
  ['1,249', 'de-DE'],
  ['1.249', 'fr-FR'],
])('%s typed in %s is ambiguous, and is not guessed at', (typed, locale) => {
  expect(parseMoney(typed, locale)).toEqual({
    problem: 'This can be read two ways. Type 1249, or use at most two decimals.',
  });
});

test.each(['', '.', '12k', '1e3', '50¢', '0,125', '1249.505', '1,249,50', '1,2,3', '12 50'])(
  '"%s" is not an amount',
  (typed) => {
    expect(parseMoney(typed, 'en-US')).toEqual({ problem: 'Enter an amount such as 1249.50.' });
  },
);

test('a negative amount is refused', () => {
  expect(parseMoney('-5')).toEqual({ problem: 'The amount cannot be negative.' });
});

test('an amount too large to hold exactly is refused', () => {
  expect(parseMoney('9'.repeat(15))).toEqual({ problem: 'This amount is too large.' });
});

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG'])(
  'an amount shown for editing in %s reads back the same',
  (locale) => {
    for (const cents of [0, 5, 100, 245_000, 1e13 - 1]) {
      expect(parseMoney(moneyForEditing(cents, locale), locale)).toEqual({ cents });
    }
  },
);
