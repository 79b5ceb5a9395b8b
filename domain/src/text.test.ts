import { expect, test } from 'vitest';
import { nameKey } from './text.ts';

test.each(['Pier  Diner', 'Pier\u00a0Diner', 'Pier\u202fDiner', 'Pier \nDiner'])(
  '%j is the name "Pier Diner"',
  (name) => {
    expect(nameKey(name)).toBe(nameKey('Pier Diner'));
  },
);

test('a name without the space is another name', () => {
  expect(nameKey('PierDiner')).not.toBe(nameKey('Pier Diner'));
});

test("a word processor's quotes and dashes make no other name", () => {
  expect(nameKey('Joe’s “Pier” – East')).toBe(nameKey(`Joe's "Pier" - East`));
});
