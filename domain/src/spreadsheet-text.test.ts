import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { protectCell, unprotectCell } from './spreadsheet-text.ts';

test.each(['=1+1', '+1', '-5', '@SUM(A1)', '\t=1', '\r=1'])('%j gets an apostrophe', (text) => {
  expect(protectCell(text)).toBe(`'${text}`);
});

test.each(['BR-001', '000420', "'68 Faema", ''])('%j is left as it is', (text) => {
  expect(protectCell(text)).toBe(text);
});

test('any text comes back as it was', async () => {
  const awkwardText = fc.string({ unit: fc.constantFrom("'", '=', '-', '\t', ' ', 'a') });

  await fc.assert(
    fc.property(awkwardText, (text) => unprotectCell(protectCell(text)) === text),
    { seed: 1, numRuns: 500 },
  );
});
