import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import type { Database } from '../../db/database.ts';
import { getCompany } from '../../db/read-company.ts';
import type { Chunks } from './send-file.ts';
import { MOST_HELD_BYTES, sendSnapshot } from './send-snapshot.ts';

const TOO_LARGE_TO_HOLD = Buffer.alloc(MOST_HELD_BYTES, '.');

async function* moreThanSocketsHold(): Chunks {
  for (let part = 0; part < 50; part += 1) {
    yield await setImmediate(Buffer.alloc(1_000_000, part));
  }
}

/** Gives the address at which this member downloads the file that `write` makes. */
function serveFile({ member, company }: Person, write: (db: Database) => Chunks): Promise<string> {
  const downloads = Fastify({ forceCloseConnections: true });
  onTestFinished(() => downloads.close());
  downloads.get('/', (request, reply) => {
    request.caller = { member, company, sessionId: '' };
    const file = { fileName: 'file.csv', format: 'csv' } as const;
    return sendSnapshot(server, reply, file, (db) => Promise.resolve(write(db)));
  });
  return downloads.listen({ host: '127.0.0.1', port: 0 });
}

test.each([
  ['small', ''],
  ['large', TOO_LARGE_TO_HOLD],
])('an edit made while a %s file is written is not in it', async (_size, filler) => {
  const { admin } = await companyWithOneAsset();
  const url = await serveFile(admin, async function* (db) {
    yield (await getCompany(db, admin.company.id)).name;
    yield filler;
    await admin.edit('/settings', { name: 'Renamed' });
    yield (await getCompany(db, admin.company.id)).name;
  });

  const text = await (await fetch(url)).text();

  expect(text.slice(-14)).toBe('Cascade Coffee');
});

test('a query that fails in a large file fails the download', async () => {
  const { admin } = await emptyCompany();
  const replyHasStarted = Promise.withResolvers<void>();
  const url = await serveFile(admin, async function* (db) {
    yield TOO_LARGE_TO_HOLD;
    await replyHasStarted.promise;
    await sql`select 1 / 0`.execute(db);
  });

  const response = await fetch(url);
  replyHasStarted.resolve();

  await expect(response.arrayBuffer()).rejects.toThrow();
});

test.each([
  ['before it is sent', ''],
  ['while it is sent', TOO_LARGE_TO_HOLD],
])("a file that is cancelled %s makes way for the company's next", async (_when, start) => {
  const { admin } = await emptyCompany();
  const leaving = new AbortController();
  const url = await serveFile(admin, async function* endless() {
    yield start;
    leaving.abort();
    for (;;) yield await setImmediate('');
  });

  fetch(url, { signal: leaving.signal })
    .then((response) => response.arrayBuffer())
    .catch(() => {});
  await once(leaving.signal, 'abort');

  expect(await admin.get('/exports/users')).toContain(admin.member.email);
});

test("a download that its client does not read makes way for the company's next", async () => {
  const { admin } = await emptyCompany();
  const url = await serveFile(admin, moreThanSocketsHold);

  await fetch(url);

  expect(await admin.get('/exports/users')).toContain(admin.member.email);
});

test('a download that is read late arrives whole', async () => {
  const { admin } = await emptyCompany();
  const response = await fetch(await serveFile(admin, moreThanSocketsHold));
  await admin.get('/exports/users');

  const received = Buffer.from(await response.arrayBuffer());

  expect(received.equals(await buffer(moreThanSocketsHold()))).toBe(true);
});
