import { describe, expect, test } from 'vitest';
import { callApi } from '../../testing/call-api.ts';
import { emptyCompany } from '../../testing/companies.ts';
import { startLimitedServer } from '../../testing/limited-server.ts';
import { newEmail, PASSWORD } from '../../testing/values.ts';

const ONE_AN_HOUR = { max: 1, timeWindow: 3_600_000 };

const { admin, scanner } = await emptyCompany();

describe('a session past its rate', () => {
  async function useUpCalls() {
    const limited = await startLimitedServer({ callsPerSession: ONE_AN_HOUR });
    await limited.call('/api/me', admin);
    return limited;
  }

  test('gets a 429 that says how long to wait', async () => {
    const { call } = await useUpCalls();

    const response = await call('/api/assets', admin);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d{4}$/);
    expect(await response.json()).toEqual({
      code: 'too_many_requests',
      message: expect.stringMatching(/^Too many requests. Try again in \d+ minutes.$/),
    });
  });

  test('holds back no other session at its address', async () => {
    const { call } = await useUpCalls();

    expect(await call('/api/me', scanner)).toMatchObject({ status: 200 });
  });
});

describe('an address past its rate of sign-ins', () => {
  const body = { email: scanner.member.email, password: PASSWORD };

  async function useUpSignIns() {
    const limited = await startLimitedServer({ publicPostsPerAddress: ONE_AN_HOUR });
    await limited.call('/api/auth/login', { body });
    return limited;
  }

  test('is refused by every public route that hashes a password or sends mail', async () => {
    const { call } = await useUpSignIns();

    for (const route of ['login', 'accept', 'forgot', 'reset']) {
      expect(await call(`/api/auth/${route}`, { body })).toMatchObject({ status: 429 });
    }
  });

  test('still sends scans from the phones that are signed in', async () => {
    const { call } = await useUpSignIns();

    expect(await call('/api/scans', { token: scanner.token, body: [] })).toMatchObject({
      status: 200,
    });
  });

  test('holds back no other address', async () => {
    const { call } = await useUpSignIns();

    expect(await call('/api/auth/login', { body, from: '203.0.113.1' })).toMatchObject({
      status: 200,
    });
  });
});

test('the 500th phone behind one address still signs in', async () => {
  // A sign-in with no body counts like any other, and costs no hash.
  for (let phone = 1; phone < 500; phone++) await callApi('POST', '/auth/login');

  const body = { email: scanner.member.email, password: PASSWORD };

  expect(await callApi('POST', '/auth/login', { body })).toMatchObject({ status: 200 });
});

describe('a company past its rate of invites', () => {
  const inviteBy = ({ token }: { token: string }) => ({ token, body: { email: newEmail() } });

  async function useUpInvites() {
    const limited = await startLimitedServer({ invitesPerCompany: ONE_AN_HOUR });
    await limited.call('/api/auth/invite', inviteBy(admin));
    return limited;
  }

  test('mails no new invite, whichever administrator asks', async () => {
    const { call } = await useUpInvites();
    const colleague = await admin.addMember({ role: 'admin' });

    const response = await call('/api/auth/invite', inviteBy(colleague));

    expect(await response.json()).toMatchObject({ code: 'too_many_invites' });
  });

  test('mails no invite again', async () => {
    const { call } = await useUpInvites();
    const { member } = await admin.invite();

    const resend = { token: admin.token, body: { mail: true } };

    expect(await call(`/api/members/${member.id}/invite`, resend)).toMatchObject({ status: 429 });
  });

  test('holds back no other company', async () => {
    const { call } = await useUpInvites();
    const other = await emptyCompany();

    expect(await call('/api/auth/invite', inviteBy(other.admin))).toMatchObject({ status: 200 });
  });
});
