import type { Member } from '@tracking/domain/schemas/member';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { Person } from '../../../testing/person.ts';

test('a deactivated member is signed out at the next request', async () => {
  const { admin, scanner } = await emptyCompany();

  await admin.editMember(scanner.member, { active: false });

  expect(await scanner.attempt('GET', '/assets')).toMatchObject({ status: 401 });
});

test("reactivating a member does not bring back a lost phone's session", async () => {
  const { admin, scanner } = await emptyCompany();
  const deactivated = await admin.editMember(scanner.member, { active: false });

  await admin.editMember(deactivated, { active: true });

  expect(await scanner.attempt('GET', '/assets')).toMatchObject({ status: 401 });
});

test('a new permission holds from the next request', async () => {
  const { admin, scanner } = await emptyCompany();

  await admin.editMember(scanner.member, { canEdit: true });

  expect(await scanner.addAccount({ name: 'Pier Diner' })).toMatchObject({ name: 'Pier Diner' });
});

test.each<Partial<Member>>([{ role: 'member' }, { active: false }])(
  'the last administrator cannot be given %j, even with another one invited',
  async (changes) => {
    const { admin } = await emptyCompany();
    await admin.invite({ role: 'admin' });

    await expect(admin.editMember(admin.member, changes)).rejects.toThrow('last administrator');
  },
);

test('an administrator can step down once there is another', async () => {
  const { admin } = await emptyCompany();
  await admin.addMember({ role: 'admin' });

  expect(await admin.editMember(admin.member, { role: 'member' })).toMatchObject({
    role: 'member',
  });
});

test('deactivating an invited member ends their link for good', async () => {
  const { admin } = await emptyCompany();
  const { member, link } = await admin.invite();

  await admin.editMember(await admin.editMember(member, { active: false }), { active: true });

  await expect(Person.fromInvite(link, 'Nia')).rejects.toThrow('invite_not_valid');
});
