import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { codeKey, shortCode } from './code.ts';
import { assetFieldsSchema } from './schemas/asset.ts';

test.each([
  ['UPC-A read as EAN-13', '012345678905', '0012345678905'],
  ['case, spaces and a line ending', ' br-001 ', 'BR-001\r\n'],
  ['a symbology prefix', '8004123', ']C18004123'],
  ['a group separator and a NUL', '10AB21CD', '10AB\u001d21CD\0'],
  ['a zero-width space', 'KT-501\u200b', 'KT-501'],
  ['direction marks', '\u202aKT-502\u202c', 'KT-502'],
  ['an en dash', 'KT\u2013503', 'KT-503'],
  ['a no-break space', 'KT\u00a0504', 'KT 504'],
])('a code is the same despite %s', (_difference, stored, scanned) => {
  expect(codeKey(scanned)).toBe(codeKey(stored));
});

test.each([
  ['one is the start of the other', 'URN1', 'URN11'],
  ['one has leading zeros', '420', '000420'],
  ['one has a space inside', 'BR 1', 'BR1'],
])('two codes differ when %s', (_difference, one, other) => {
  expect(codeKey(one)).not.toBe(codeKey(other));
});

test('a pasted code is stored as its sticker has it', () => {
  expect(assetFieldsSchema.shape.code.parse('\u202a Kt\u2013503\u00a0a\u200b')).toBe('Kt-503 a');
});

test('invisible characters do not count towards the length of a code', () => {
  expect(assetFieldsSchema.shape.code.safeParse('K1\u200b').success).toBe(false);
});

test('what a scanner puts around any printed code does not change its key', async () => {
  const printedCode = fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9 ./-]{2,30}$/);
  const prefix = fc.constantFrom('', ' ', ']C1', ']Q1', ']d2', '\u0002');
  const suffix = fc.constantFrom('', ' ', '\t', '\r\n', '\0');

  await fc.assert(
    fc.property(prefix, printedCode, suffix, (before, code, after) => {
      expect(codeKey(before + code + after)).toBe(codeKey(code));
    }),
    { seed: 1 },
  );
});

test.each([
  ['an ordinary code', 'BR-001\r\n', 'BR-001'],
  ['a blank code', ' \u001d', '(empty code)'],
  ['a long code', '📦'.repeat(3500), `${'📦'.repeat(64)}…`],
])('%s is shortened to fit a line', (_, code, shown) => {
  expect(shortCode(code)).toBe(shown);
});
