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

test('an asset of the first release arrived with the move that began its stay', async () => {
  await loadFormat1Database(db);
  // It goes away on 1 March, is back on the 2nd, and is moved to where it is on the 3rd.
  await sql`
    insert into placements (company_id, asset_id, location_id, placed_at)
    select company_id, id, moved_to, at::timestamptz
    from assets, lateral (values
      ('2030-03-01Z', (
        select id from locations where company_id = assets.company_id and id <> location_id limit 1
      )),
      ('2030-03-02Z', location_id),
      ('2030-03-03Z', location_id)
    ) as moves (at, moved_to)
    where code = 'STRAY';
    update assets set assigned_at = '2030-03-03Z' where code = 'STRAY';
  `.execute(db);

  await migrate(db);

  const assets = await db
    .selectFrom('assets')
    .select('arrivedAt')
    .where('code', '=', 'STRAY')
    .execute();
  expect(assets).toEqual([{ arrivedAt: '2030-03-02T00:00:00.000Z' }]);
});
