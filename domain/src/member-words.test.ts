import { expect, test } from 'vitest';
import { hasGrant, includedIn, kindOfRole } from './member-words.ts';
import { NO_GRANTS } from './permissions.ts';

test.each([
  [{}, 'scanner'],
  [{ canMove: true }, 'driver'],
  [{ canMove: true, canService: true }, 'technician'],
  [{ canService: true }, 'technician'],
  [{ canMove: true, canAddLocations: true }, 'editor'],
])('a member with %o is called a %s', (grants, kind) => {
  expect(kindOfRole({ ...NO_GRANTS, ...grants })).toBe(kind);
});

test('Modify assets includes moving and servicing', () => {
  const member = { ...NO_GRANTS, canModifyAssets: true };

  expect(includedIn(member, 'canMove')).toBe('Modify assets');
  expect(includedIn(member, 'canService')).toBe('Modify assets');
});

test('Add locations includes moving, but not servicing', () => {
  const member = { ...NO_GRANTS, canAddLocations: true };

  expect(hasGrant(member, 'canMove')).toBe(true);
  expect(hasGrant(member, 'canService')).toBe(false);
});
