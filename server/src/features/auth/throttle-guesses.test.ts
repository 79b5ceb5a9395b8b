import type { FastifyInstance } from 'fastify';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany, newCompanyLink } from '../../../testing/companies.ts';
import { resetTokenOf } from '../../../testing/reset-token.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { NEW_PASSWORD, newEmail, PASSWORD, tokenOf } from '../../../testing/values.ts';
import { createServer } from '../../create-server.ts';

const WRONG = 'a wrong password';
const DEPOT = '198.51.100.1';
const STRANGER = '203.0.113.1';

/** As a reverse proxy on the server's own machine passes a sign-in on. */
async function logInFrom(client: string, email: string, password: string) {
  const response = await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': client },
    body: JSON.stringify({ email, password }),
  });
  const body: unknown = await response.json();
  return { status: response.status, body, retryAfter: response.headers.get('Retry-After') };
}

async function statusesOf(count: number, request: (index: number) => Promise<{ status: number }>) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => request(index)));
  return replies.map((reply) => reply.status);
}

async function useUpTries(client: string, email: string) {
  await statusesOf(10, () => logInFrom(client, email, WRONG));
}

beforeEach(async () => {
  await server.db.deleteFrom('wrongPasswords').execute();
});

describe('after 10 wrong passwords', () => {
  test('even the right one is refused, with the time to wait', async () => {
    const { scanner } = await emptyCompany();
    await useUpTries(STRANGER, scanner.member.email);

    const reply = await logInFrom(STRANGER, scanner.member.email, PASSWORD);

    expect(reply).toMatchObject({ status: 429, retryAfter: expect.stringMatching(/^\d{3}$/) });
  });

  test('an address with no login gets the same answer', async () => {
    const { scanner } = await emptyCompany();
    const nobody = newEmail();
    await useUpTries(STRANGER, scanner.member.email);
    await useUpTries(STRANGER, nobody);

    const known = await logInFrom(STRANGER, scanner.member.email, WRONG);

    expect(await logInFrom(STRANGER, nobody, WRONG)).toMatchObject({
      status: 429,
      body: known.body,
    });
  });

  test('signing in works again 15 minutes later', async () => {
    const { scanner } = await emptyCompany();
    await useUpTries(DEPOT, scanner.member.email);

    server.clock.daysAhead = 15 / (24 * 60);

    expect(await logInFrom(DEPOT, scanner.member.email, PASSWORD)).toMatchObject({ status: 200 });
  });

  test('a colleague on the same network still signs in', async () => {
    const { admin, scanner } = await emptyCompany();
    await useUpTries(DEPOT, scanner.member.email);

    expect(await logInFrom(DEPOT, admin.member.email, PASSWORD)).toMatchObject({ status: 200 });
  });

  test('a reset lets the owner in at once', async () => {
    const { scanner } = await emptyCompany();
    const { email } = scanner.member;
    await useUpTries(DEPOT, email);

    const body = { token: await resetTokenOf(scanner), password: NEW_PASSWORD };
    await callApi('POST', '/auth/reset', { body });

    expect(await logInFrom(DEPOT, email, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test('accepting an invite for that login is refused', async () => {
    const { scanner } = await emptyCompany();
    const token = tokenOf(await newCompanyLink('Second Roasters', scanner.member.email));
    const accept = () =>
      callApi('POST', '/auth/accept', { body: { token, name: 'Sam', password: WRONG } });
    await statusesOf(10, accept);

    expect(await accept()).toMatchObject({ status: 429 });
  });

  test('changing the password is refused', async () => {
    const { scanner } = await emptyCompany();
    const change = (currentPassword: string) =>
      scanner.attempt('POST', '/auth/password', { currentPassword, password: NEW_PASSWORD });
    await statusesOf(10, () => change(WRONG));

    expect(await change(PASSWORD)).toMatchObject({ status: 429 });
  });
});

test('of 40 guesses at once, only 10 are answered', async () => {
  const email = newEmail();

  const statuses = await statusesOf(40, () => logInFrom(STRANGER, email, WRONG));

  expect(statuses.filter((status) => status !== 429)).toHaveLength(10);
});

test('one network gets 100 guesses across all addresses', async () => {
  const statuses = await statusesOf(105, () => logInFrom(STRANGER, newEmail(), WRONG));

  expect(statuses.filter((status) => status !== 429)).toHaveLength(100);
});

test('a fleet behind one address signs in all at once', async () => {
  const { scanner } = await emptyCompany();

  const statuses = await statusesOf(105, () => logInFrom(DEPOT, scanner.member.email, PASSWORD));

  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('signing in forgives the typing mistakes before it', async () => {
  const { scanner } = await emptyCompany();
  await statusesOf(9, () => logInFrom(DEPOT, scanner.member.email, WRONG));

  await logInFrom(DEPOT, scanner.member.email, PASSWORD);

  expect(await statusesOf(2, () => logInFrom(DEPOT, scanner.member.email, WRONG))).toEqual([
    401, 401,
  ]);
});

describe('while many networks guess at one address', () => {
  async function besiegedEmail() {
    const { scanner } = await emptyCompany();
    await statusesOf(30, (index) => logInFrom(`192.0.2.${index}`, scanner.member.email, WRONG));
    return scanner.member.email;
  }

  test('its owner still signs in', async () => {
    const email = await besiegedEmail();

    expect(await logInFrom(DEPOT, email, PASSWORD)).toMatchObject({ status: 200 });
  });

  test('each further network gets only 2 guesses', async () => {
    const email = await besiegedEmail();

    const statuses = await statusesOf(3, () => logInFrom(STRANGER, email, WRONG));

    expect(statuses.toSorted()).toEqual([401, 401, 429]);
  });
});

describe('a second server on the same database', () => {
  const PROXY = '192.0.2.200';

  function secondServer(trustedProxies: string[] = []) {
    const config = { ...server.config, trustedProxies };
    const second = createServer({ ...server, config, mailer: null, logLevel: 'error' });
    onTestFinished(() => second.close());
    return second;
  }

  async function statusAfterStrangersTries(
    second: FastifyInstance,
    peer: string,
    forwardedFor: string,
  ) {
    const email = newEmail();
    await useUpTries(STRANGER, email);
    const reply = await second.inject({
      method: 'POST',
      url: '/api/auth/login',
      remoteAddress: peer,
      headers: { 'X-Forwarded-For': forwardedFor },
      body: { email, password: WRONG },
    });
    return reply.statusCode;
  }

  test('refuses the guesser too, whichever address they claim', async () => {
    expect(await statusAfterStrangersTries(secondServer(), STRANGER, DEPOT)).toBe(429);
  });

  test('believes only the address that a trusted proxy added', async () => {
    const second = secondServer([PROXY]);

    expect(await statusAfterStrangersTries(second, PROXY, `${DEPOT}, ${STRANGER}`)).toBe(429);
  });
});
