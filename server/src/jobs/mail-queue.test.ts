import type { ListedMember } from '@tracking/domain/schemas/member';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { callApi } from '../../testing/call-api.ts';
import { emptyCompany } from '../../testing/companies.ts';
import { UNKNOWN_DOMAIN } from '../../testing/inbox.ts';
import type { Person } from '../../testing/person.ts';
import { server } from '../../testing/server-of-this-file.ts';

afterEach(() => {
  server.inbox.isDown = false;
});

async function listedAs(admin: Person, email: string) {
  const members = await admin.list<ListedMember>('/members');
  return members.find((member) => member.email === email);
}

async function countMailJobs() {
  const { rows } = await sql<{ total: number; unfinished: number }>`
    select count(*) as total, count(*) filter (where state <> 'completed') as unfinished
    from pgboss.job where name = 'mail'
  `.execute(server.db);
  return rows[0] ?? { total: 0, unfinished: 0 };
}

async function refusedInvite() {
  const { admin } = await emptyCompany();
  const email = `sam@${UNKNOWN_DOMAIN}`;
  const { member } = await admin.invite({ email });
  await expect.poll(() => listedAs(admin, email)).toMatchObject({ inviteMailStatus: 'refused' });
  return { admin, member };
}

test('an invite is listed as waiting while the mail server fails, and then as sent', async () => {
  const { admin } = await emptyCompany();
  server.inbox.isDown = true;
  const { member } = await admin.invite();
  await expect
    .poll(() => listedAs(admin, member.email))
    .toMatchObject({
      inviteMailStatus: 'waiting',
      inviteMailProblem: expect.stringContaining('tried again'),
    });

  server.inbox.isDown = false;

  await expect
    .poll(() => listedAs(admin, member.email))
    .toMatchObject({ inviteMailStatus: 'sent', inviteMailProblem: null });
});

test("a refused invite is listed with the mail server's reason", async () => {
  const { admin, member } = await refusedInvite();

  expect(await listedAs(admin, member.email)).toMatchObject({
    inviteMailProblem: 'The mail server said: 550 No such user',
  });
});

test('a new link that is not mailed carries no word of the earlier mail', async () => {
  const { admin, member } = await refusedInvite();

  await admin.call('POST', `/members/${member.id}/invite`, { mail: false });

  expect(await listedAs(admin, member.email)).toMatchObject({
    inviteMailStatus: null,
    inviteMailProblem: null,
  });
});

test('a refused mail is not tried again, also when it is no invite', async () => {
  const { admin } = await emptyCompany();
  const email = `nia@${UNKNOWN_DOMAIN}`;
  await admin.addMember({ email });
  const { total } = await countMailJobs();

  await callApi('POST', '/auth/forgot', { body: { email } });

  await expect.poll(countMailJobs).toEqual({ total: total + 1, unfinished: 0 });
});
