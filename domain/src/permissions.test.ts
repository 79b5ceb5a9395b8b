import { expect, test } from 'vitest';
import { can, canRecord, NO_GRANTS, type Action } from './permissions.ts';
import type { Grants } from './schemas/member.ts';

const MEMBERS: [string, Grants][] = [
  ['scanner', NO_GRANTS],
  ['canAddLocations', { ...NO_GRANTS, canAddLocations: true }],
  ['canModifyAssets', { ...NO_GRANTS, canModifyAssets: true }],
  ['canEdit', { ...NO_GRANTS, canEdit: true }],
  ['admin', { ...NO_GRANTS, role: 'admin' }],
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

test.each([
  ['confirm', null, ['scanner', 'canAddLocations', 'canModifyAssets', 'canEdit', 'admin']],
  ['confirm', false, ['scanner', 'canAddLocations', 'canModifyAssets', 'canEdit', 'admin']],
  ['confirm', true, ['canModifyAssets', 'admin']],
  ['move', null, ['canAddLocations', 'canModifyAssets', 'admin']],
  ['move', true, ['canModifyAssets', 'admin']],
] as const)('a %s scan with working: %j is allowed to %j alone', (kind, working, expected) => {
  const allowed = MEMBERS.filter(([, member]) => canRecord(member, { kind, working }));

  expect(allowed.map(([name]) => name)).toEqual(expected);
});
