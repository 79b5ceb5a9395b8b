import { expect, test } from 'vitest';
import { describeCounts, receiptAddresses, statementFileName } from './receipts.ts';

const ACCOUNT = { email: 'office@gull.example' };

test('a site’s own address comes before its account’s', () => {
  expect(receiptAddresses({ email: 'pier@gull.example' }, ACCOUNT)).toEqual(['pier@gull.example']);
});

test('a site with no usable address takes its account’s', () => {
  expect(receiptAddresses({ email: 'ask@counter' }, ACCOUNT)).toEqual(['office@gull.example']);
});

test('storage with no address has nobody to mail', () => {
  expect(receiptAddresses({ email: null }, null)).toEqual([]);
});

test('addresses are picked out from among names and punctuation', () => {
  const email = "Ann <ann.o'neil@gull.example>;\r\nBo (nights): bo+pier@gull.example.";

  expect(receiptAddresses({ email }, null)).toEqual([
    "ann.o'neil@gull.example",
    'bo+pier@gull.example',
  ]);
});

test('a receipt’s counts leave out the actions that it lacks', () => {
  expect(describeCounts({ delivered: 2, pickedUp: 1, held: 0 })).toBe('2 delivered, 1 picked up');
});

test('a statement’s file name takes only plain letters and digits from the account’s', () => {
  expect(statementFileName('Joe’s "Crème"\r\n../茶 24', '2026-03-01')).toBe(
    'equipment-on-loan-joes-creme-24-2026-03-01.pdf',
  );
});
