import { expect, test } from 'vitest';
import { looksAlike } from './look-alike.ts';

test.each([
  ["Joe's Garage", 'Joes Garage'],
  ['Harbor Café', 'HARBOR CAFE'],
  ['Sea-Tac Deli', 'SeaTac Deli'],
  ['Bean & Leaf', 'Bean and Leaf'],
  ['The Grind', 'Grind'],
  ['Acme Co., L.L.C.', 'Acme'],
])('%s looks like %s', (name, otherName) => {
  expect(looksAlike(name, otherName)).toBe(true);
});

test.each([
  ['Store 101', 'Store 102'],
  ['Lobby A', 'Lobby B'],
  ['Costco', 'Cost'],
  ['東京', '京都'],
  ['The Company', '???'],
])('%s does not look like %s', (name, otherName) => {
  expect(looksAlike(name, otherName)).toBe(false);
});

test('a name in another case is the same name, not a look-alike', () => {
  expect(looksAlike('Harbor', 'HARBOR')).toBe(false);
});
