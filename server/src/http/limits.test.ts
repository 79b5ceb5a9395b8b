import { randomBytes, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { startLimitedServer } from '../../testing/limited-server.ts';
import { scanOf } from '../../testing/values.ts';

const LOGIN = 'POST /api/auth/login HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n';
const TOO_MANY_BYTES = 1024 * 1024 + 1;
const LARGE_LOGIN = `${LOGIN}Content-Length: ${TOO_MANY_BYTES}\r\n`;

const { admin, scanner } = await emptyCompany();

test('a full batch with the longest notes is saved', async () => {
  const noted = () => scanOf({ code: 'BR-001' }, { note: '壊'.repeat(500) });

  const results = await scanner.send(Array.from({ length: 500 }, noted));

  expect(results.filter((result) => result.outcome === 'saved')).toHaveLength(500);
});

test('the largest scan fits in a batch by itself', async () => {
  // JSON takes six bytes for a control character, which is the most for any.
  const largest = scanOf({ code: '\x01'.repeat(8000) }, { note: '\x01'.repeat(500) });

  expect(await scanner.send([largest])).toMatchObject([{ outcome: 'saved' }]);
});

test('a batch of scans past 1 MB gets a 413', async () => {
  const batch = Array.from({ length: 150 }, () => scanOf({ code: 'x'.repeat(8000) }));

  expect(await scanner.attempt('POST', '/scans', batch)).toMatchObject({ status: 413 });
});

test('a code too long for a database index is saved', async () => {
  const code = randomBytes(6000).toString('base64');

  expect(await scanner.send([scanOf({ code })])).toMatchObject([{ outcome: 'saved' }]);
});

test('a refusal names only the first 50 wrong fields', async () => {
  const answers = Object.fromEntries(Array.from({ length: 51 }, (_, index) => [index + 1, null]));

  const { body } = await admin.attempt('PUT', `/import/${randomUUID()}`, { answers });

  expect(body).toHaveProperty(['fields', 'answers.50']);
  expect(body).not.toHaveProperty(['fields', 'answers.51']);
});

test('a body past the limit gets a 413 before any of it is sent', async () => {
  const { sendRaw } = await startLimitedServer();

  const answer = await text(sendRaw(`${LARGE_LOGIN}Connection: close\r\n\r\n`));

  expect(answer).toMatch(/^HTTP\/1.1 413 .*"code":"too_large".*larger than 1 MB/s);
});

test('a client that goes on sending such a body keeps its connection', async () => {
  const { sendRaw } = await startLimitedServer();
  const next = 'GET /api/health HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n';

  const answers = await text(sendRaw(`${LARGE_LOGIN}\r\n${' '.repeat(TOO_MANY_BYTES)}${next}`));

  expect(answers).toMatch(/^HTTP\/1.1 413 .*HTTP\/1.1 200 /s);
});

test('an address past the limit gets a 431 in the usual shape', async () => {
  expect(await scanner.attempt('GET', `/assets?q=${'x'.repeat(17_000)}`)).toMatchObject({
    status: 431,
    body: { code: 'too_large' },
  });
});

test.each([
  ['headers', LOGIN],
  ['body', `${LOGIN}Content-Length: 100\r\n\r\n{"email":`],
])('a client that stalls in its %s gets a 408 and is cut off', async (_part, sent) => {
  const { sendRaw } = await startLimitedServer({ headersMs: 50, wholeRequestMs: 100 });

  expect(await text(sendRaw(sent))).toMatch(/^HTTP\/1.1 408 .*"code":"timed_out"/s);
});
