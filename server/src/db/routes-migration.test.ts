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

test("a route's spellings in the first release become one route, named by the commonest", async () => {
  await loadFormat1Database(db);
  await sql`
    update locations set route = 'North End';
    update locations set route = 'north  end'
    where id = (select location_id from assets where code = 'STRAY');
  `.execute(db);

  await migrate(db);

  const routes = await db.selectFrom('routes').select('name').distinct().execute();
  const onLocations = await db.selectFrom('locations').select('route').distinct().execute();
  expect(routes).toEqual([{ name: 'North End' }]);
  expect(onLocations).toEqual([{ route: 'North End' }]);
});
