import { expect, test } from 'vitest';
import { networkOf } from './network-of.ts';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['203.0.113.7:51234', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['[2001:db8:1:2::9]:51234', '2001:db8:1:2::'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::'],
  ['::1', '::'],
  ['fe80::1%eth0', 'fe80::'],
  ['nonsense', 'unknown'],
])('a client at %s counts as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});
