import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { codeKey, shortCode } from './code.ts';

test.each([
  ['UPC-A read as EAN-13', '012345678905', '0012345678905'],
  ['case, spaces and a line ending', ' br-001 ', 'BR-001\r\n'],
  ['a symbology prefix', '8004123', ']C18004123'],
  ['a group separator and a NUL', '10AB21CD', '10AB\u001d21CD\0'],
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
