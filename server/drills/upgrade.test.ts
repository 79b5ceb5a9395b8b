import { readFile } from 'node:fs/promises';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Session } from '@tracking/domain/schemas/auth';
import { DAY_MS } from '@tracking/domain/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rawSql } from '../../app/src/phone/device/sql.ts';
import { migrate } from '../../app/src/phone/store/migrate.ts';
import { outboxMigrations } from '../../app/src/phone/store/outbox/outbox-migrations.ts';
import { listUnknownTags } from '../../app/src/phone/store/outbox/unknown-tags.ts';
import { findOpenVisit } from '../../app/src/phone/store/visit/open-visit.ts';
import { openNodeSqlite } from '../../app/testing/node-sqlite.ts';
import { callApi } from '../testing/call-api.ts';
import { FORMAT_1_SAVED_AT, loadFormat1Database } from '../testing/format-1/load-database.ts';
import { commitList } from '../testing/imports.ts';
import { Person } from '../testing/person.ts';
import { startServer } from '../testing/start-server.ts';
import { balanceOf, reportOf } from '../testing/tax.ts';
import { PASSWORD } from '../testing/values.ts';
import { Phone } from './phone.ts';

const server = await startServer({
  prepare: loadFormat1Database,
  daysAhead: (Date.parse(FORMAT_1_SAVED_AT) - Date.now()) / DAY_MS,
});
process.env.TEST_SERVER_URL = server.url;
afterAll(() => server.stop());

const login = { email: 'admin@example.com', password: PASSWORD };
const admin = new Person((await callApi<Session>('POST', '/auth/login', { body: login })).body);

async function assetWithCode(code: string) {
  const [asset] = await admin.list<AssetWithStatus>(`/assets?code=${code}`);
  if (asset === undefined) throw new Error(`No asset has the code ${code}.`);
  return asset;
}

test.each([
  ['IN-PLACE', 'inPlace'],
  ['ROUGH', 'inPlace'],
  ['SET-PIN', 'inPlace'],
  ['PHONE-TAG', 'inPlace'],
  ['MOVED-FROM-AFAR', 'inPlace'],
  ['STRAY', 'wrongPlace'],
  ['NOT-FOUND', 'notFound'],
  ['IMPORTED', 'neverScanned'],
])('the asset %s keeps its light', async (code, reason) => {
  expect(await assetWithCode(code)).toMatchObject({ reason });
});

test.each([
  ['VAGUE', 'lowAccuracy'],
  ['NEXT-DOOR', 'seenElsewhere'],
  ['ZERO-PIN', 'notConfirmed'],
  ['ZERO-FIX', 'noPosition'],
  ['DESK-TO-VAN', 'notConfirmed'],
  ['DESK-TAG', 'wrongPlace'],
  ['DESK-PIN', 'notConfirmed'],
])('the asset %s gets its true light, %s', async (code, reason) => {
  expect(await assetWithCode(code)).toMatchObject({ reason });
});

test('the scan that an asset was made from at a desk shows its true distance', async () => {
  const history = await admin.historyOf(await assetWithCode('DESK-TAG'));

  expect(history).toMatchObject([{ distanceM: expect.closeTo(72_000) }]);
});

test('a filed year keeps its figures and payments', async () => {
  expect(await reportOf(admin, 2024)).toMatchObject({
    depreciationCents: 48_000,
    payments: { amountCents: 21_300 },
    filing: { bookValueCents: 192_000 },
  });
});

test('a filed year’s payments still cover what it owed', async () => {
  expect(await balanceOf(admin, 2024)).toMatchObject({
    reportedCents: 21_300,
    owedCents: 21_300,
    paidCents: 21_300,
    unpaidCents: 0,
  });
});

test('an import that was under way is finished', async () => {
  await expect.poll(() => admin.list('/accounts?q=Quayside')).toHaveLength(1);
});

test('an import that was only previewed can be committed', async () => {
  const preview = await server.db
    .selectFrom('imports')
    .select('id')
    .where('state', '=', 'preview')
    .executeTakeFirstOrThrow();

  await commitList(admin, preview);

  expect(await assetWithCode('PREVIEWED')).toMatchObject({ name: 'Grinder' });
});

describe("a phone's queue, after the server has moved to a new address", () => {
  let phone: Phone;

  beforeAll(async () => {
    const outboxDb = openNodeSqlite();
    await migrate(outboxDb, outboxMigrations.slice(0, 1));
    const file = new URL('../testing/format-1/phone-queue.sql', import.meta.url);
    const lines = (await readFile(file, 'utf8')).split('\n');
    await outboxDb.write(lines.filter((line) => line.startsWith('INSERT')).map(rawSql));

    phone = new Phone({ now: () => server.clock.now(), after: () => () => {} }, outboxDb);
    await phone.signIn({ member: { email: 'driver@example.com' } }, 'https://moved.example.com');
  });

  test.each([
    ['QUEUED-SCAN', { reason: 'inPlace', working: false }],
    ['QUEUED-MOVE', { reason: 'inPlace', locationName: 'Van 1' }],
    ['QUEUED-VISIT', { reason: 'inPlace' }],
    ['QUEUED-NO-FIX', { reason: 'noPosition' }],
  ])('delivers its waiting scan of %s', async (code, expected) => {
    expect(await assetWithCode(code)).toMatchObject(expected);
  });

  test('doubles no scan that it had sent', async () => {
    expect(await admin.historyOf(await assetWithCode('SENT'))).toHaveLength(1);
  });

  test('keeps its unknown tag', async () => {
    expect(await listUnknownTags(phone.session)).toMatchObject([{ rawCode: 'QUEUED-TAG' }]);
  });

  test('keeps its open visit', async () => {
    expect(await findOpenVisit(phone.session)).toMatchObject({
      location: { name: 'Lobby' },
      lastScannedAt: '2027-01-08T09:09:16.043Z',
    });
  });
});
