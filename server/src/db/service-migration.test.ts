import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { openDatabase } from './database.ts';
import { createMigrator, migrate } from './migrate.ts';

test('the upgrade keeps a mark that was made in a form, for when a repair is removed', async () => {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.url);
  onTestFinished(async () => {
    await db.destroy();
    await scratch.drop();
  });
  await createMigrator(db).migrateTo('011-backlog');
  const [company, location] = [randomUUID(), randomUUID()];
  await sql`
    with company as (
      insert into companies (id, name, time_zone, created_at)
      values (${company}, 'Bean Co', 'UTC', '2026-01-01')
    ), location as (
      insert into locations (company_id, id, change_seq, name, name_key, own_search_text, created_at)
      values (${company}, ${location}, 1, 'Storage', 'storage', 'storage', '2026-01-01')
    )
    insert into assets (
      company_id, location_id, change_seq, created_at, code, code_key, name, search_text,
      working, working_set_at
    ) values (
      ${company}, ${location}, 1, '2026-01-01', 'BR-2', 'BR-2', 'Brewer', 'brewer',
      false, '2026-03-01T12:00:00Z'
    )
  `.execute(db);

  await migrate(db);

  expect(await db.selectFrom('assets').select(['deskWorking', 'deskWorkingAt']).execute()).toEqual([
    { deskWorking: false, deskWorkingAt: '2026-03-01T12:00:00.000Z' },
  ]);
});
