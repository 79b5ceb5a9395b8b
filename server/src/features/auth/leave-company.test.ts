import { expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { accept } from '../../../testing/invites.ts';
import type { Person } from '../../../testing/person.ts';
import { resetTokenOf } from '../../../testing/reset-token.ts';
import { NEW_PASSWORD, PASSWORD } from '../../../testing/values.ts';

async function inviteToAnotherCompany({ member }: Person) {
  const { admin } = await emptyCompany();
  return admin.invite({ email: member.email });
}

function leaveAndAccept(link: string, password = PASSWORD) {
  return accept(link, { password, leaveOtherCompany: true });
}

test('the owner of an address that another company took joins after resetting its password', async () => {
  const { scanner: taken } = await emptyCompany();
  const { member, link } = await inviteToAnotherCompany(taken);
  const token = await resetTokenOf(taken);
  await callApi('POST', '/auth/reset', { body: { token, password: NEW_PASSWORD } });

  const reply = await leaveAndAccept(link, NEW_PASSWORD);

  expect(reply).toMatchObject({ status: 200, body: { company: { id: member.companyId } } });
});

test('leaving a company ends the sessions in it', async () => {
  const { scanner } = await emptyCompany();
  const { link } = await inviteToAnotherCompany(scanner);

  await leaveAndAccept(link);

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 401 });
});

test("the company that was left has it in its log as the member's own doing", async () => {
  const { admin, scanner } = await emptyCompany();
  const { link } = await inviteToAnotherCompany(scanner);

  await leaveAndAccept(link);

  expect(await admin.list('/changes?limit=1')).toMatchObject([
    { memberId: scanner.member.id, fields: { active: { from: true, to: false } } },
  ]);
});

test('a wrong password takes nobody out of their company', async () => {
  const { scanner } = await emptyCompany();
  const { link } = await inviteToAnotherCompany(scanner);

  await leaveAndAccept(link, 'a wrong password');

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 200 });
});

test('the last administrator cannot leave', async () => {
  const { admin } = await emptyCompany();
  const { link } = await inviteToAnotherCompany(admin);

  expect(await leaveAndAccept(link)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('last administrator') },
  });
});
