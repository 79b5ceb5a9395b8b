import { expect, test } from 'vitest';
import { compareAddresses } from './compare-addresses.ts';

const DOVER = { address: '12 Main St', city: 'Dover', state: 'NJ', postalCode: '07801' };

test.each([
  ['same', 'written out', { ...DOVER, address: '12 MAIN Street.' }],
  ['same', 'only a street', { address: '12 Main St' }],
  ['same', 'in one cell', { address: '12 Main St, Dover, NJ 07801' }],
  ['same', 'without the zero of its ZIP code', { ...DOVER, postalCode: '7801' }],
  ['same', 'with a longer ZIP code', { ...DOVER, postalCode: '07801-1234' }],
  ['different', 'in another town', { address: '12 Main St', city: 'Salem' }],
  ['different', 'in another town, in one cell', { address: '12 Main St, Salem' }],
  ['different', 'at another number', { ...DOVER, address: '120 Main St' }],
  ['different', 'a suite there', { ...DOVER, address: '12 Main St Suite 4' }],
  ['unknown', 'only a town', { city: 'Dover' }],
  ['unknown', 'empty', {}],
])('an address is %s when it is %s', (answer, _how, other) => {
  expect([compareAddresses(DOVER, other), compareAddresses(other, DOVER)]).toEqual([
    answer,
    answer,
  ]);
});
