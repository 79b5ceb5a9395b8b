import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { loadFormat1Database } from '../../testing/format-1/load-database.ts';
import { listCategories } from '../features/categories/read-categories.ts';
import { addUpBooks } from '../features/tax/add-up-books.ts';
import { currentBooks, filedBooks } from '../features/tax/books.ts';
import { findDifferingAssets } from '../features/tax/find-differing.ts';
import { openDatabase } from './database.ts';
import { migrate } from './migrate.ts';
import { getCompany } from './read-company.ts';
import { readSnapshot } from './snapshot.ts';

const SPELLINGS = { STRAY: 'bean  to cup', VAGUE: 'Bean to cup', ROUGH: 'Bean to cup' };

const scratch = await createScratchDatabase();
const db = await openDatabase(scratch.url);
afterAll(async () => {
  await db.destroy();
  await scratch.drop();
});

await loadFormat1Database(db);
for (const table of ['assets', 'filedAssets']) {
  await sql`update ${sql.table(table)} set category = ${SPELLINGS}::json ->> code`.execute(db);
}
await migrate(db);

const { companyId } = await db
  .selectFrom('filedYears')
  .select('companyId')
  .executeTakeFirstOrThrow();
const company = await getCompany(db, companyId);
const comparison = { filed: filedBooks(db, company, 2024), now: currentBooks(db, company, 2024) };

test("the first release's spellings become one category, named by the commonest", async () => {
  const { categories } = await readSnapshot(db, (snapshot) =>
    addUpBooks(currentBooks(snapshot, company, 2024)),
  );

  expect(await listCategories({ db, companyId })).toMatchObject([{ name: 'Bean to cup' }]);
  expect(categories).toMatchObject([
    { category: 'Bean to cup', assetCount: 3 },
    { category: null },
  ]);
});

test('a filed year keeps the spellings that it filed', async () => {
  const { categories } = await readSnapshot(db, (snapshot) =>
    addUpBooks(filedBooks(snapshot, company, 2024)),
  );

  expect(categories.map(({ category }) => category)).toContain('bean  to cup');
});

test('an asset whose spelling was joined does not differ from its filed copy', async () => {
  const stray = await comparison.filed.held
    .select('id')
    .where('code', '=', 'STRAY')
    .executeTakeFirstOrThrow();

  expect(await findDifferingAssets(comparison)).not.toContainEqual(expect.objectContaining(stray));
});
