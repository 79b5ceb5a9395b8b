import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { newCompanyLink } from '../../../testing/companies.ts';
import { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { newEmail, tokenOf } from '../../../testing/values.ts';
import { requestReset } from './request-reset.ts';

/** A first administrator, whose mailbox holds no invite. */
async function emailWithLogin() {
  const { member } = await Person.fromInvite(await newCompanyLink(), 'Ada Admin');
  return member.email;
}

function forgot(email: string) {
  return callApi('POST', '/auth/forgot', { body: { email } });
}

function open(token: string | undefined) {
  return callApi('POST', '/auth/reset/describe', { body: { token } });
}

async function tokensMailedTo(email: string, count: number) {
  await expect.poll(() => server.inbox.mailTo(email)).toHaveLength(count);
  return server.inbox.mailTo(email).map(({ text }) => tokenOf(String(text.match(/http\S+/))));
}

async function mailsQueuedBy(work: () => Promise<unknown>) {
  const mails = sql`select id from pgboss.job where name = 'mail'`;
  const before = await mails.execute(server.db);
  await work();
  const after = await mails.execute(server.db);
  return after.rows.length - before.rows.length;
}

function flood(email: string) {
  return Promise.all(Array.from({ length: 8 }, () => forgot(email)));
}

test('a forgotten password gets a link by mail', async () => {
  const email = await emailWithLogin();

  await forgot(email.toUpperCase());

  const [token] = await tokensMailedTo(email, 1);
  expect(await open(token)).toEqual({ status: 200, body: { email } });
});

test('an address with no login gets the same answer', async () => {
  expect(await forgot(newEmail())).toEqual(await forgot(await emailWithLogin()));
});

test('an address with no login gets no mail', async () => {
  expect(await mailsQueuedBy(() => forgot(newEmail()))).toBe(0);
});

test('with no mail server set, the answer says whom to ask', async () => {
  expect(await requestReset({ ...server, mailQueue: null }, newEmail())).toEqual({
    hasMailServer: false,
    message: expect.stringContaining('Ask whoever runs the server'),
  });
});

test('the token is readable neither with the reset nor in the mail queue', async () => {
  const email = await emailWithLogin();
  await forgot(email);

  const [token] = await tokensMailedTo(email, 1);

  const stored = sql`select r::text from password_resets r union all select data::text from pgboss.job`;
  expect(JSON.stringify((await stored.execute(server.db)).rows)).not.toContain(token);
});

test('a new link cancels the old', async () => {
  const email = await emailWithLogin();
  await forgot(email);
  const [oldToken] = await tokensMailedTo(email, 1);

  await forgot(email);

  expect(await open(oldToken)).toMatchObject({ body: { code: 'reset_not_valid' } });
});

test('a flood of requests makes 3 mails', async () => {
  const email = await emailWithLogin();

  expect(await mailsQueuedBy(() => flood(email))).toBe(3);
});

test('a flood leaves the owner a link that works', async () => {
  const email = await emailWithLogin();

  await flood(email);

  const replies = await Promise.all((await tokensMailedTo(email, 3)).map(open));
  expect(replies.map((reply) => reply.status)).toContain(200);
});

test.each([
  { hours: 1, mails: 1 },
  { hours: 26, mails: 3 },
])('$hours h after a flood, another gets $mails through', async ({ hours, mails }) => {
  const email = await emailWithLogin();
  await flood(email);

  server.clock.daysAhead = hours / 24;

  expect(await mailsQueuedBy(() => flood(email))).toBe(mails);
});
