import type { Session } from '@tracking/domain/schemas/auth';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { resetTokenOf } from '../../../testing/reset-token.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { NEW_PASSWORD, PASSWORD } from '../../../testing/values.ts';

function logIn({ member }: Person, password: string) {
  return callApi<Session>('POST', '/auth/login', { body: { email: member.email, password } });
}

function reset(token: string, password = NEW_PASSWORD) {
  return callApi('POST', '/auth/reset', { body: { token, password } });
}

function change(person: Person, currentPassword = PASSWORD, password = NEW_PASSWORD) {
  return person.attempt('POST', '/auth/password', { currentPassword, password });
}

describe('a reset link', () => {
  test('replaces the password', async () => {
    const { scanner } = await emptyCompany();

    await reset(await resetTokenOf(scanner));

    expect(await logIn(scanner, PASSWORD)).toMatchObject({ status: 401 });
    expect(await logIn(scanner, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test("ends the member's sessions, and nobody else's", async () => {
    const { admin, scanner } = await emptyCompany();

    await reset(await resetTokenOf(scanner));

    expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 401 });
    expect(await admin.attempt('GET', '/me')).toMatchObject({ status: 200 });
  });

  test('leaves no session to sign-ins with the old password that were under way', async () => {
    const { scanner } = await emptyCompany();
    const token = await resetTokenOf(scanner);

    const signIns = Array.from({ length: 12 }, () => logIn(scanner, PASSWORD));
    await Promise.all([reset(token), ...signIns]);

    const sessions = server.db.selectFrom('sessions').select('id');
    expect(await sessions.where('memberId', '=', scanner.member.id).execute()).toEqual([]);
  });

  test('works only once, even for two requests at the same time', async () => {
    const { scanner } = await emptyCompany();
    const token = await resetTokenOf(scanner);

    const replies = await Promise.all([reset(token), reset(token)]);

    expect(replies.map((reply) => reply.status).toSorted()).toEqual([204, 400]);
  });

  test('expires after 1 hour', async () => {
    const { scanner } = await emptyCompany();
    const token = await resetTokenOf(scanner);

    server.clock.daysAhead = 1 / 24;

    expect(await reset(token)).toMatchObject({ body: { code: 'reset_not_valid' } });
  });

  test('is not used up by a password that is too common', async () => {
    const { scanner } = await emptyCompany();
    const token = await resetTokenOf(scanner);

    await reset(token, 'Password1');

    expect(await reset(token)).toMatchObject({ status: 204 });
  });

  test('does not let a deactivated member back in', async () => {
    const { admin, scanner } = await emptyCompany();
    await admin.editMember(scanner.member, { active: false });

    await reset(await resetTokenOf(scanner));

    expect(await logIn(scanner, NEW_PASSWORD)).toMatchObject({ status: 403 });
  });
});

describe('a change of password', () => {
  test('replaces the password', async () => {
    const { scanner } = await emptyCompany();

    await change(scanner);

    expect(await logIn(scanner, PASSWORD)).toMatchObject({ status: 401 });
    expect(await logIn(scanner, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test('needs the current password', async () => {
    const { scanner } = await emptyCompany();

    expect(await change(scanner, 'a wrong password')).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: 'This is not your current password.' } },
    });
  });

  test.each(['short', 'Password1'])('to %j is refused', async (password) => {
    const { scanner } = await emptyCompany();

    expect(await change(scanner, PASSWORD, password)).toMatchObject({
      body: { fields: { password: expect.any(String) } },
    });
  });

  test('ends every session but the one that made it', async () => {
    const { scanner } = await emptyCompany();
    const { body: other } = await logIn(scanner, PASSWORD);

    await change(scanner);

    expect(await callApi('GET', '/me', { token: other.token })).toMatchObject({ status: 401 });
    expect(await scanner.attempt('GET', '/me')).toMatchObject({ status: 200 });
  });

  test('cancels a reset link', async () => {
    const { scanner } = await emptyCompany();
    const token = await resetTokenOf(scanner);

    await change(scanner);

    expect(await reset(token)).toMatchObject({ body: { code: 'reset_not_valid' } });
  });
});
