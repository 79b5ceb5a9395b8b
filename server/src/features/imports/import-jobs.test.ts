import { randomBytes } from 'node:crypto';
import type { Import } from '@tracking/domain/schemas/import';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../../../dev/databases.ts';
import { createAdmin } from '../../../testing/create-admin.ts';
import { brewerList, importList, previewList } from '../../../testing/imports.ts';
import { startProcess } from '../../../testing/start-process.ts';
import { openDatabase, type Database } from '../../db/database.ts';
import { parseConfig } from '../../startup/config.ts';

const ROW_COUNT = 600;

/** A database of its own, since any other server on it would take over the job. */
async function productionServer() {
  const scratch = await createScratchDatabase();
  onTestFinished(() => scratch.drop());
  const db = await openDatabase(scratch.url);
  onTestFinished(() => db.destroy());
  const settings = { DATABASE_URL: scratch.url, SESSION_SECRET: randomBytes(32).toString('hex') };

  async function start() {
    const server = await startProcess('node server/src/main.ts', settings);
    onTestFinished(() => server.stop('SIGKILL'));
    vi.stubEnv('TEST_SERVER_URL', server.url);
    return server;
  }
  return { db, config: parseConfig(settings), start };
}

async function isBlocked(db: Database, statement: string) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database()
      and wait_event = 'transactionid' and query like ${`%${statement}%`}
  `.execute(db);
  return rows.length > 0;
}

async function countStored(db: Database) {
  const { rows } = await sql`
    select
      (select count(*) from assets) as assets,
      (select count(*) from placements) as placements,
      (select count(*) from changes where record_type = 'asset') as logged
  `.execute(db);
  return rows[0];
}

test('a server killed in mid-commit finishes after its restart, with no row twice', async () => {
  const { db, config, start } = await productionServer();
  const server = await start();
  const admin = await createAdmin(db, config);
  const depot = await admin.addLocation({ name: 'Depot' });
  const brewers = Array.from({ length: ROW_COUNT - 1 }, (_, index) => `BR-${index},Brewer,`);
  const list = ['Code,Name,Location', ...brewers, 'URN-1,Urn,Depot'];
  const path = `/import/${(await previewList(admin, 'assets', list)).id}`;

  // While the depot is locked, the commit hangs in the chunk that holds the last row.
  const atTheKill = await db.transaction().execute(async (locking) => {
    await locking
      .selectFrom('locations')
      .select('id')
      .where('id', '=', depot.id)
      .forUpdate()
      .execute();
    await admin.call('POST', `${path}/commit`);
    await expect.poll(() => isBlocked(db, 'insert into "assets"')).toBe(true);
    const progress = await admin.get<Import>(path);
    await server.stop('SIGKILL');
    return progress;
  });
  await start();

  expect(atTheKill.committedRows).toSatisfy((count) => count > 0 && count < ROW_COUNT);
  await expect
    .poll(() => admin.get(path))
    .toMatchObject({ state: 'done', committedRows: ROW_COUNT, rejectedRows: 0 });
  expect(await countStored(db)).toEqual({
    assets: ROW_COUNT,
    placements: ROW_COUNT,
    logged: ROW_COUNT,
  });
});

test('a server killed in mid-undo finishes after its restart', async () => {
  const { db, config, start } = await productionServer();
  const server = await start();
  const admin = await createAdmin(db, config);
  const path = `/import/${(await importList(admin, 'assets', brewerList(ROW_COUNT))).id}`;

  // While the last asset is locked, the undo hangs in the write that would remove it.
  const atTheKill = await db.transaction().execute(async (locking) => {
    await locking
      .selectFrom('assets')
      .select('id')
      .orderBy('id', 'desc')
      .limit(1)
      .forUpdate()
      .execute();
    await admin.call('POST', `${path}/undo`);
    await expect.poll(() => isBlocked(db, 'delete from "assets"')).toBe(true);
    const progress = await admin.get<Import>(path);
    await server.stop('SIGKILL');
    return progress;
  });
  await start();

  expect(atTheKill.removedRecords).toSatisfy((count) => count > 0 && count < ROW_COUNT);
  await expect
    .poll(() => admin.get(path))
    .toMatchObject({ state: 'undone', removedRecords: ROW_COUNT });
  expect(await countStored(db)).toEqual({ assets: 0, placements: 0, logged: 2 * ROW_COUNT });
});
