import type { Session } from '@tracking/domain/schemas/auth';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { newEmail, PASSWORD } from '../../../testing/values.ts';

function logIn(email: string, password = PASSWORD) {
  return callApi<Session>('POST', '/auth/login', { body: { email, password } });
}

test('signing in ignores the case of the address and spaces around it', async () => {
  const { scanner } = await emptyCompany();

  const { body } = await logIn(` ${scanner.member.email.toUpperCase()} `);

  expect(await callApi('GET', '/me', { token: body.token })).toEqual({
    status: 200,
    body: { member: scanner.member, company: scanner.company },
  });
});

test('a wrong password is refused', async () => {
  const { scanner } = await emptyCompany();

  expect(await logIn(scanner.member.email, 'a wrong password')).toMatchObject({
    status: 401,
    body: { message: 'Wrong e-mail or password' },
  });
});

test('an unknown address gets the same answer as a wrong password', async () => {
  const { scanner } = await emptyCompany();

  expect(await logIn(newEmail())).toEqual(await logIn(scanner.member.email, 'a wrong password'));
});

test('a login that belongs to no company is told to ask an administrator', async () => {
  const { admin, scanner } = await emptyCompany();
  await admin.editMember(scanner.member, { active: false });

  expect(await logIn(scanner.member.email)).toMatchObject({
    status: 403,
    body: { message: 'Ask your administrator for access.' },
  });
});

test('signing out ends the token on the server', async () => {
  const { scanner } = await emptyCompany();

  await scanner.call('POST', '/auth/logout');

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 401 });
});

test('signing out on one device leaves another signed in', async () => {
  const { scanner } = await emptyCompany();
  const { body: other } = await logIn(scanner.member.email);

  await scanner.call('POST', '/auth/logout');

  expect(await callApi('GET', '/me', { token: other.token })).toMatchObject({ status: 200 });
});

test('a session from a sign-in that a deactivation overtook is refused', async () => {
  const { scanner } = await emptyCompany();

  // Such a sign-in stores its session after the deactivation has ended the others.
  await server.db
    .updateTable('members')
    .set({ active: false })
    .where('id', '=', scanner.member.id)
    .execute();

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 401 });
});

test('a token without our signature is refused', async () => {
  const { scanner } = await emptyCompany();

  const token = new UnsecuredJWT(decodeJwt(scanner.token)).encode();

  expect(await callApi('GET', '/me', { token })).toMatchObject({ status: 401 });
});

test('a session unused for 60 days ends', async () => {
  const { scanner } = await emptyCompany();

  server.clock.daysAhead = 60;

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 401 });
});

test('a session in regular use goes on past 60 days', async () => {
  const { scanner } = await emptyCompany();
  server.clock.daysAhead = 50;
  await scanner.get('/me');

  server.clock.daysAhead = 100;

  expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 200 });
});

test('a client that calls every request JSON can sign out with no body', async () => {
  const { scanner } = await emptyCompany();

  const response = await fetch(`${server.url}/api/auth/logout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${scanner.token}`, 'Content-Type': 'application/json' },
  });

  expect(response.status).toBe(204);
});
