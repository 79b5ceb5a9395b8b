import type { Scan } from '@tracking/domain/schemas/scan';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { deferredWorkDone } from '../testing/deferred-work-done.ts';
import { startUpgradedServer } from '../testing/format-1/upgraded-server.ts';

/** Adds what the first release stored for a move backdated to the day of the asset's last scan. */
async function addBackdatedPickup(db: Database): Promise<void> {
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

/** Adds an asset that the first release had yet to measure against a new pin. */
async function addUnfinishedBacklog(db: Database): Promise<void> {
  await sql`
    with stale as (update assets set distance_m = 123456 where code = 'NEXT-DOOR' returning *)
    insert into backlog (company_id, task, record_ids)
    select company_id, 'remeasureAssets', array[id] from stale
  `.execute(db);
}

const { server, admin } = await startUpgradedServer([addBackdatedPickup, addUnfinishedBacklog]);
await deferredWorkDone(server.db, admin.company.id);

test('a machine that a backdated pickup turned red is yellow after the upgrade', async () => {
  expect(await admin.list('/assets?code=IN-PLACE')).toMatchObject([{ reason: 'notConfirmed' }]);
});

test('work that the first release left in its backlog is done after the upgrade', async () => {
  const assets = await admin.list<{ distanceM: number }>('/assets?code=NEXT-DOOR');

  expect(assets[0]?.distanceM).toBeLessThan(123456);
});

test("a stray from before the upgrade is in the account's scans", async () => {
  const [hotel] = await admin.list<{ id: string }>('/accounts?q=Hotel');

  const scans = await admin.list<Scan>(`/scans?accountId=${hotel?.id}`);

  expect(scans.map((scan) => scan.rawCode)).toContain('NEXT-DOOR');
});
