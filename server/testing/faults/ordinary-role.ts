import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { openDatabase } from '../../src/db/database.ts';

/** The address of an empty database, for a new role with no right but to log in. */
export async function databaseOfOrdinaryRole({ isOwner }: { isOwner: boolean }): Promise<string> {
  const scratch = await createScratchDatabase();
  onTestFinished(() => scratch.drop());
  const url = new URL(scratch.url);
  const name = url.pathname.slice(1);
  const password = randomUUID();

  async function run(statement: RawBuilder<unknown>): Promise<void> {
    await using db = await openDatabase(scratch.url);
    await statement.execute(db);
  }

  await run(sql`create role ${sql.id(name)} login password ${sql.lit(password)}`);
  onTestFinished(async () => {
    await run(sql`reassign owned by ${sql.id(name)} to current_user`);
    await run(sql`drop role ${sql.id(name)}`);
  });
  if (isOwner) await run(sql`alter database ${sql.id(name)} owner to ${sql.id(name)}`);

  url.searchParams.set('user', name);
  url.searchParams.set('password', password);
  return url.href;
}
