import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { server } from '../../testing/server-of-this-file.ts';
import { openDatabase } from './database.ts';
import { isDatabaseOutage } from './outage.ts';

/** New connections to this file's database, after one of its defaults has been changed. */
async function openWithDefault(setting: string, value: string) {
  const { name } = await server.db
    .selectNoFrom(sql<string>`current_database()`.as('name'))
    .executeTakeFirstOrThrow();
  const change = sql`alter database ${sql.id(name)} set ${sql.id(setting)} = ${sql.lit(value)}`;
  await change.execute(server.db);

  const db = await openDatabase(server.config.databaseUrl);
  onTestFinished(() => db.destroy());
  return db;
}

test("a time is read rightly whatever the database's own time zone", async () => {
  // Its offset in 1901 was no whole number of minutes, which JavaScript cannot parse.
  const db = await openWithDefault('timezone', 'Europe/Paris');

  const { rows } = await sql`select '1901-01-01T00:00Z'::timestamptz as time`.execute(db);

  expect(rows).toEqual([{ time: '1901-01-01T00:00:00.000Z' }]);
});

test("a date is read rightly whatever the database's own style of dates", async () => {
  const db = await openWithDefault('datestyle', 'German');

  const { rows } = await sql`select '2026-03-01'::date as date`.execute(db);

  expect(rows).toEqual([{ date: '2026-03-01' }]);
});

describe('a write that gets no answer in time', () => {
  async function failToWrite() {
    const db = await openDatabase(server.config.databaseUrl, 1000);
    onTestFinished(() => db.destroy());
    const write = db.transaction().execute(async (transaction) => {
      await sql`create temporary table half_written ()`.execute(transaction);
      await sql`select pg_sleep(3)`.execute(transaction);
    });
    return { db, error: await write.catch((error: unknown) => error) };
  }

  test('counts as an outage', async () => {
    const { error } = await failToWrite();

    expect(isDatabaseOutage(error)).toBe(true);
  });

  test('leaves its transaction to no later query', async () => {
    const { db } = await failToWrite();

    await expect(sql`table half_written`.execute(db)).rejects.toThrow('does not exist');
  });
});
