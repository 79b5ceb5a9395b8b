import { expect, test } from 'vitest';
import { wholeAddress } from './address.ts';

test.each([
  [
    { address: '12 Main St', city: 'Dover', state: 'NJ', postalCode: '07801' },
    '12 Main St, Dover, NJ 07801',
  ],
  [{ address: '12 Main St, Dover', city: null }, '12 Main St, Dover'],
  [{ city: 'Dover', postalCode: '07801' }, 'Dover, 07801'],
  [{ address: null }, null],
])('%j reads as %s', (parts, line) => {
  expect(wholeAddress(parts)).toBe(line);
});
