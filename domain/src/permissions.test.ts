import { expect, test } from 'vitest';
import { can, type Action } from './permissions.ts';
import type { Grants } from './schemas/member.ts';

const scanner: Grants = {
  role: 'member',
  canAddLocations: false,
  canModifyAssets: false,
  canEdit: false,
};

const MEMBERS: [string, Grants][] = [
  ['scanner', scanner],
  ['canAddLocations', { ...scanner, canAddLocations: true }],
  ['canModifyAssets', { ...scanner, canModifyAssets: true }],
  ['canEdit', { ...scanner, canEdit: true }],
  ['admin', { ...scanner, role: 'admin' }],
];

test.each<[Action, string[]]>([
  ['seeCost', ['canAddLocations', 'canModifyAssets', 'canEdit', 'admin']],
  ['moveAssets', ['canAddLocations', 'canModifyAssets', 'admin']],
  ['addLocations', ['canAddLocations', 'admin']],
  ['editLocations', ['canAddLocations', 'canEdit', 'admin']],
  ['editAssets', ['canModifyAssets', 'admin']],
  ['editAccounts', ['canEdit', 'admin']],
  ['seeRevenue', ['canEdit', 'admin']],
  ['administer', ['admin']],
])('%s is allowed to %j alone', (action, expected) => {
  const allowed = MEMBERS.filter(([, member]) => can(member, action));

  expect(allowed.map(([name]) => name)).toEqual(expected);
});
