import { expect, test } from 'vitest';
import { fullPlaceName } from './place-name.ts';

test("a customer's location follows its account", () => {
  expect(fullPlaceName('Harbor Café', 'Storage')).toBe('Harbor Café · Storage');
});

test("the company's own location is marked as storage", () => {
  expect(fullPlaceName(null, 'Depot')).toBe('Storage · Depot');
});

test('storage that is named Storage says so once', () => {
  expect(fullPlaceName(null, 'Storage')).toBe('Storage');
});
