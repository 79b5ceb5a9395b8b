import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { openDatabase } from './database.ts';
import { createMigrator, migrate } from './migrate.ts';

const [company, member, location, asset] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];

/** A database of the first release. Its one asset, BR-2, was written off as lost on 1 March. */
async function releasedDatabase() {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.url);
  onTestFinished(async () => {
    await db.destroy();
    await scratch.drop();
  });
  await createMigrator(db).migrateTo('011-backlog');

  await sql`
    with company as (
      insert into companies (id, name, time_zone, created_at)
      values (${company}, 'Bean Co', 'UTC', '2026-01-01')
    ), member as (
      insert into members (company_id, id, email, role, can_edit, can_add_locations, can_modify_assets)
      values (${company}, ${member}, 'ada@example.com', 'admin', true, true, true)
    ), location as (
      insert into locations (company_id, id, change_seq, name, name_key, own_search_text, created_at)
      values (${company}, ${location}, 1, 'Storage', 'storage', 'storage', '2026-01-01')
    )
    insert into assets (
      company_id, id, location_id, change_seq, created_at, code, code_key, name, search_text,
      deleted_at, delete_reason
    ) values (
      ${company}, ${asset}, ${location}, 1, '2026-01-01', 'BR-2', 'BR-2', 'Brewer', 'brewer',
      '2026-03-01', 'lost'
    )
  `.execute(db);

  async function log(type: 'asset' | 'company', date: string, fields: object) {
    await sql`
      insert into changes (company_id, changed_at, record_type, record_id, action, fields)
      values (${company}, ${date}, ${type}, ${{ asset, company }[type]}, 'edited', ${fields})
    `.execute(db);
  }

  async function scanLostAsset(date: string) {
    await sql`
      insert into scans (
        company_id, id, member_id, kind, scanned_at, received_at, raw_code, code_key, typed
      ) values (
        ${company}, ${randomUUID()}, ${member}, 'quick', ${date}, ${date}, 'BR-2', 'BR-2', false
      )
    `.execute(db);
  }
  return { db, log, scanLostAsset };
}

test('the upgrade recovers replaced codes from the change log', async () => {
  const { db, log } = await releasedDatabase();
  await log('asset', '2026-02-01', { code: { from: 'br-1', to: 'br-2' } });
  await log('asset', '2026-02-02', { code: { from: 'br-2', to: 'BR-2' } });

  await migrate(db);

  expect(await db.selectFrom('assets').select('formerCodes').execute()).toEqual([
    { formerCodes: [{ codeKey: 'BR-1', replacedAt: '2026-02-01T00:00:00.000Z' }] },
  ]);
});

test.each([
  ['before', '2026-03-15', false],
  ['after', '2026-04-15', true],
])('the upgrade recovers a find whose code was dismissed %s it', async (_, date, dismissed) => {
  const { db, log, scanLostAsset } = await releasedDatabase();
  await scanLostAsset('2026-04-01');
  await log('company', date, { dismissedTag: { from: null, to: 'br-2' } });

  await migrate(db);

  expect(await db.selectFrom('finds').selectAll().execute()).toMatchObject([
    { assetId: asset, dismissed },
  ]);
});
