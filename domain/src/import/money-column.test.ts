import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readColumn } from '../../testing/columns.ts';
import { formatMoney } from '../money.ts';
import { UNANSWERED } from './column.ts';

test.each([
  ['1249,50', 'USD'],
  ['1.249,50', 'USD'],
  ['$1,249.50', 'USD'],
  ['US$ 1249.5', 'USD'],
  ['1249.5000', 'USD'],
  ['１，２４９．５０', 'USD'],
  ['1 249,50 €', 'EUR'],
  ["CHF 1'249.50", 'CHF'],
  ['1.249,50 kr.', 'DKK'],
])('%s is 124950 cents to a company that counts in %s', (text, currency) => {
  expect(readColumn('costCents', [text], { currency })).toEqual({
    values: [124_950],
    questions: [],
  });
});

test('any amount comes back to the cent from the way a locale writes it', async () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');

  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), locales, (cents, locale) => {
      const text = formatMoney(cents, 'EUR', locale);
      expect(readColumn('costCents', [text], { currency: 'EUR' }).values).toEqual([cents]);
    }),
    { seed: 1 },
  );
});

test('a column that could be thousands or decimals gives no value, and asks', () => {
  const { values, questions } = readColumn('costCents', ['1.234', '80']);

  expect(values).toEqual([UNANSWERED, 8000]);
  expect(questions[0]?.options.map(({ label }) => label)).toEqual([
    'Decimal point: about 1.23',
    'Decimal comma: 1234',
  ]);
});

test('one cell with a single meaning settles the rest of its column', () => {
  expect(readColumn('costCents', ['1.234', '9,50'])).toEqual({
    values: [123_400, 950],
    questions: [],
  });
});

test('a column written both ways is read the chosen way, and the rest is flagged', () => {
  const { values } = readColumn('costCents', ['1,249.50', '12,50'], { answer: 'decimal-point' });

  expect(values).toEqual([124_950, { problem: expect.stringContaining('does not fit') }]);
});

test.each(['costCents', 'Cost (cents)'])('a column called %s holds cents', (header) => {
  expect(readColumn('costCents', ['124950'], { header }).values).toEqual([124_950]);
});

test.each([
  ['Cost', '1 249,50 €', '€'],
  ['Cost', 'CA$5', 'CA$'],
  ['Cost (EUR)', '5', 'EUR'],
])('under %s, %s raises a question in a company that counts in dollars', (header, text, sign) => {
  const { questions } = readColumn('costCents', [text], { header });

  expect(questions[0]?.message).toContain(`amounts in ${sign}, but your company counts in USD`);
});

test('amounts in another currency can be taken as they stand', () => {
  expect(readColumn('costCents', ['1 249,50 €'], { answer: 'keep' }).values).toEqual([124_950]);
});

test('amounts in another currency can be rejected, leaving the others', () => {
  const { values } = readColumn('costCents', ['€5', '$5'], { answer: 'reject' });

  expect(values).toEqual([{ problem: 'This is in €. Give it in USD.' }, 500]);
});

test.each(['', 'n/a', 'NULL', '-'])('"%s" is an unknown cost, and not 0', (text) => {
  expect(readColumn('costCents', [text]).values).toEqual([null]);
});

test('the "$ -" of the accounting format is 0', () => {
  expect(readColumn('salvageCents', ['$ -']).values).toEqual([0]);
});

test.each([
  ['-5.00', 'negative'],
  ['($5.00)', 'negative'],
  ['1249.505', 'fraction of a cent'],
  ['5k', 'plain digits'],
  ['50¢', 'plain digits'],
  ['1,24,9.50', 'plain digits'],
  ['1.23E+06', 'plain digits'],
  ['999999999', 'too large'],
])('the cost %s is flagged', (text, reason) => {
  expect(readColumn('costCents', [text]).values).toEqual([
    { problem: expect.stringContaining(reason) },
  ]);
});
