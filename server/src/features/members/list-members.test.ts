import type { ListedMember, Member } from '@tracking/domain/schemas/member';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';

async function rowOf(admin: Person, member: Member) {
  const members = await admin.list<ListedMember>('/members');
  return members.find(({ id }) => id === member.id);
}

test("a member's last scan is their newest, in whatever order the scans arrive", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const newest = daysAgo(1);

  await scanner.scan(asset, { scannedAt: daysAgo(4) });
  await scanner.send([newest, daysAgo(3)].map((scannedAt) => scanOf(asset, { scannedAt })));
  await scanner.scan(asset, { scannedAt: daysAgo(2) });

  expect(await rowOf(admin, scanner.member)).toMatchObject({ lastScannedAt: newest });
});

test("a member who never scanned is not given a colleague's scan", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset);

  expect(await rowOf(admin, admin.member)).toMatchObject({ lastScannedAt: null });
});

test.each([
  [6, 'invited'],
  [7, 'inviteExpired'],
])('after %i days an invite stands as %s', async (days, standing) => {
  const { admin } = await emptyCompany();
  const { member } = await admin.invite();

  server.clock.daysAhead = days;

  expect(await rowOf(admin, member)).toMatchObject({ standing });
});

test('the inactive are deactivated members and cancelled invites', async () => {
  const { admin, scanner } = await emptyCompany();
  const { member: invited } = await admin.invite({ email: 'zoe@example.com' });

  await admin.editMember(scanner.member, { active: false });
  await admin.editMember(invited, { active: false });

  expect(await admin.list('/members?active=false')).toMatchObject([
    { standing: 'deactivated' },
    { standing: 'inviteCancelled' },
  ]);
});

test('a member is found by part of the name, in any case', async () => {
  const { admin } = await emptyCompany();

  expect(await admin.list('/members?q=SCANN')).toMatchObject([{ name: 'Sam Scanner' }]);
});

test('a member is found without the accents in their name', async () => {
  const { admin } = await emptyCompany();
  await admin.addMember({}, 'José Núñez');

  expect(await admin.list('/members?q=nunez')).toMatchObject([{ name: 'José Núñez' }]);
});

test('paging gives each member once', async () => {
  const { admin } = await emptyCompany();
  await admin.invite();

  expect(await admin.listAllPages('/members?limit=1')).toEqual(await admin.list('/members'));
});
