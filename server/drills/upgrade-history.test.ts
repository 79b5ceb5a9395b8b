import type { Session } from '@tracking/domain/schemas/auth';
import type { Scan } from '@tracking/domain/schemas/scan';
import { DAY_MS } from '@tracking/domain/time';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { backlogCleared } from '../testing/backlog-cleared.ts';
import { callApi } from '../testing/call-api.ts';
import { FORMAT_1_SAVED_AT, loadFormat1Database } from '../testing/format-1/load-database.ts';
import { Person } from '../testing/person.ts';
import { startServer } from '../testing/start-server.ts';
import { PASSWORD } from '../testing/values.ts';

/** Adds what the first release stored for a move backdated to the day of the asset's last scan. */
async function loadWithBackdatedPickup(db: Database): Promise<void> {
  await loadFormat1Database(db);
  await sql`
    with moved as (
      update assets set location_id = locations.id, distance_m = 72000,
        assigned_at = date_trunc('day', last_scanned_at)
      from locations where code = 'IN-PLACE' and locations.name = 'Break room'
      returning assets.*, account_id
    ),
    refiled as (
      update scans
      set location_id = moved.location_id, account_id = moved.account_id, distance_m = 72000
      from moved where asset_id = moved.id
    )
    insert into placements (company_id, asset_id, location_id, placed_at)
    select company_id, id, location_id, assigned_at from moved
  `.execute(db);
}

const server = await startServer({
  prepare: loadWithBackdatedPickup,
  daysAhead: (Date.parse(FORMAT_1_SAVED_AT) - Date.now()) / DAY_MS,
});
process.env.TEST_SERVER_URL = server.url;
afterAll(() => server.stop());

const login = { email: 'admin@example.com', password: PASSWORD };
const admin = new Person((await callApi<Session>('POST', '/auth/login', { body: login })).body);
await backlogCleared(server.db, admin.company.id);

test('a machine that a backdated pickup turned red is yellow after the upgrade', async () => {
  expect(await admin.list('/assets?code=IN-PLACE')).toMatchObject([{ reason: 'notConfirmed' }]);
});

test("a stray from before the upgrade is in the account's scans", async () => {
  const [hotel] = await admin.list<{ id: string }>('/accounts?q=Hotel');

  const scans = await admin.list<Scan>(`/scans?accountId=${hotel?.id}`);

  expect(scans.map((scan) => scan.rawCode)).toContain('NEXT-DOOR');
});
