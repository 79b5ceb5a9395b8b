import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { loadFormat1Database } from '../../testing/format-1/load-database.ts';
import { openDatabase } from './database.ts';
import { migrate } from './migrate.ts';

const scratch = await createScratchDatabase();
const db = await openDatabase(scratch.url);
afterAll(async () => {
  await db.destroy();
  await scratch.drop();
});

await loadFormat1Database(db);
// As the first release logged a form that marked an asset non-working, and one that took it back.
await sql`
  insert into changes (company_id, changed_at, record_type, record_id, action, fields)
  select company_id, at::timestamptz, 'asset', id, 'edited', fields::jsonb
  from assets, (values
    ('2026-03-01Z', '{"working": {"from": true, "to": false}}'),
    ('2026-03-04Z', '{"working": {"from": false, "to": true}}')
  ) as edits (at, fields)
  where code = 'STRAY'
`.execute(db);
await migrate(db);

test("the first release's marks from forms are kept, and those from scans are not doubled", async () => {
  const marks = await db
    .selectFrom('deskMarks')
    .innerJoin('assets', 'assets.id', 'deskMarks.assetId')
    .select(['code', 'markedAt', 'deskMarks.working'])
    .orderBy('markedAt')
    .execute();

  expect(marks).toEqual([
    { code: 'STRAY', markedAt: '2026-03-01T00:00:00.000Z', working: false },
    { code: 'STRAY', markedAt: '2026-03-04T00:00:00.000Z', working: true },
  ]);
});
