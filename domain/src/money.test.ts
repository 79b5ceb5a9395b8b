import { expect, test } from 'vitest';
import { formatMoney } from './money.ts';

test.each([
  [245_000, 'USD', 'en-US', '$2,450.00'],
  [245_000, 'EUR', 'de-DE', '2.450,00\u00a0€'],
  [-5, 'USD', 'en-US', '-$0.05'],
])('%d cents of %s read in %s as %s', (cents, currency, locale, expected) => {
  expect(formatMoney(cents, currency, locale)).toBe(expected);
});
