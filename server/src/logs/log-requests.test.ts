import { PassThrough } from 'node:stream';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { startLimitedServer } from '../../testing/limited-server.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { PASSWORD } from '../../testing/values.ts';

const { admin, scanner } = await emptyCompany();

/** The log of one request to a route that does `work`. */
async function logOfFailing(work: () => Promise<unknown>) {
  const { call, log } = await startLimitedServer({}, (second) => second.get('/failing', work));
  await call('/failing');
  await expect.poll(() => log).toHaveLength(1);
  return log;
}

test('of two requests, only the refused one is logged', async () => {
  const { call, log } = await startLimitedServer();

  await call('/api/me', scanner);
  await call(`/api/import/${crypto.randomUUID()}`, scanner);

  await expect
    .poll(() => log)
    .toMatchObject([
      {
        level: 'warn',
        method: 'GET',
        route: '/api/import/:id',
        status: 403,
        code: 'forbidden',
        durationMs: expect.any(Number),
        memberId: scanner.member.id,
      },
    ]);
});

test('a slow request is logged', async () => {
  const { call, log } = await startLimitedServer({ slowMs: 0 });

  await call('/api/me', scanner);

  await expect.poll(() => log).toMatchObject([{ msg: 'Request slow', status: 200 }]);
});

test('a slow request is logged when its client gives up', async () => {
  const arrival = Promise.withResolvers<void>();
  const { sendRaw, log } = await startLimitedServer({ slowMs: 0 }, (second) => {
    second.get('/endless', () => arrival.resolve());
  });

  const socket = sendRaw('GET /endless HTTP/1.1\r\nHost: test\r\n\r\n');
  await arrival.promise;
  socket.destroy();

  await expect.poll(() => log).toMatchObject([{ msg: 'Request slow', status: null }]);
});

test('a path that cannot be read is logged as refused', async () => {
  const { call, log } = await startLimitedServer();

  await call('/api/assets/%E0%A4%A');

  await expect.poll(() => log).toMatchObject([{ status: 400, route: null }]);
});

test('a failed request gets one line, with its error', async () => {
  const log = await logOfFailing(() => sql`select 1 / 0`.execute(server.db));

  expect(log).toMatchObject([
    { level: 'error', status: 500, err: { code: '22012', stack: expect.stringContaining(' at ') } },
  ]);
});

test('a download that breaks midway is logged as failed', async () => {
  const file = new PassThrough();
  const { call, log } = await startLimitedServer({}, (second) => second.get('/file', () => file));
  file.write('The first rows');

  await call('/file');
  file.destroy(new Error('No more rows'));

  await expect
    .poll(() => log)
    .toMatchObject([{ level: 'error', err: { message: 'No more rows' } }]);
});

test('the line of a refused request holds nothing of its token, query or body', async () => {
  const { call, log } = await startLimitedServer();
  const body = { currentPassword: PASSWORD, password: 'short' };

  await call('/api/auth/password?secret=in-the-query', { token: admin.token, body });

  await expect.poll(() => log).toHaveLength(1);
  for (const secret of [admin.token, PASSWORD, 'in-the-query']) {
    expect(JSON.stringify(log)).not.toContain(secret);
  }
});

test('the row that PostgreSQL refuses stays out of the log', async () => {
  const refused = sql`update logins set id = null where email = ${admin.member.email}`;

  const log = await logOfFailing(() => refused.execute(server.db));

  expect(log).toMatchObject([{ err: { code: '23502' } }]);
  expect(JSON.stringify(log)).not.toContain(admin.member.email);
});

test("secrets that an error's message quotes are hidden", async () => {
  const { link } = await admin.invite();
  const error = new Error(`Refused ${link} ${admin.token} ${server.config.sessionSecret}`);

  const log = await logOfFailing(() => Promise.reject(error));

  const hidden = expect.stringContaining('Refused [hidden] [hidden] [hidden]');
  expect(log).toMatchObject([{ err: { message: hidden, stack: hidden } }]);
});
