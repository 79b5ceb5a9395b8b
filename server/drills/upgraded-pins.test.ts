import type { Session } from '@tracking/domain/schemas/auth';
import type { Location } from '@tracking/domain/schemas/location';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { callApi } from '../testing/call-api.ts';
import { loadFormat1Database } from '../testing/format-1/load-database.ts';
import { Person } from '../testing/person.ts';
import { startServer } from '../testing/start-server.ts';
import { PASSWORD, PIN } from '../testing/values.ts';

/** Moves pins in one write, and logs that as the first release did. */
async function movePins(db: Database, role: 'admin' | 'member', names: string[]) {
  await sql`
    with moved as (
      update locations set lat = lat + 1 where name = any(${names}) returning *
    )
    insert into changes (company_id, changed_at, member_id, record_type, record_id, action, fields)
    select company_id, now(), (select id from members where role = ${role} limit 1),
      'location', id, 'edited',
      jsonb_build_object(
        'lat', jsonb_build_object('from', lat - 1, 'to', lat),
        'lng', jsonb_build_object('from', lng, 'to', lng)
      )
    from moved
  `.execute(db);
}

const server = await startServer({
  async prepare(db) {
    await loadFormat1Database(db);
    await movePins(db, 'member', ['Front counter']);
    await movePins(db, 'admin', ['Lobby', 'Annex']);
  },
});
process.env.TEST_SERVER_URL = server.url;
afterAll(() => server.stop());

const login = { email: 'admin@example.com', password: PASSWORD };
const admin = new Person((await callApi<Session>('POST', '/auth/login', { body: login })).body);

async function lastPinChangeOf(name: string) {
  const [location] = await admin.list<Location>(`/locations?q=${name}`);
  return location?.lastPinChange;
}

test('a pin that a scan set names that scan', async () => {
  expect(await lastPinChangeOf('Shop')).toMatchObject({
    source: 'scan',
    scan: { assetCode: 'SET-PIN' },
  });
});

test('a pin moved by a member who cannot import was entered, and can be put back', async () => {
  expect(await lastPinChangeOf('Front counter')).toMatchObject({
    source: 'entered',
    earlierPin: { lat: expect.closeTo(PIN.lat) },
  });
});

test('pins that were saved together were imported', async () => {
  expect(await lastPinChangeOf('Lobby')).toMatchObject({ source: 'imported' });
});

test("an administrator's single pin may have been entered or imported", async () => {
  expect(await lastPinChangeOf('Break room')).toMatchObject({
    source: 'unknown',
    memberName: admin.member.name,
  });
});

test.each(['Kitchen', 'Depot'])('the dropped pin of the %s leaves no source', async (name) => {
  expect(await lastPinChangeOf(name)).toBeNull();
});
