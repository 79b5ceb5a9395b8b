import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { createScratchDatabase, developmentDatabaseUrl } from '../dev/databases.ts';
import { openDatabase } from '../src/db/database.ts';

/** The address of an empty database, for a new role with no right but to log in. */
export async function databaseOfOrdinaryRole(
  cleanUp: AsyncDisposableStack,
  { isOwner }: { isOwner: boolean },
): Promise<string> {
  const postgres = cleanUp.use(await openDatabase(serverAddress()));
  const role = `equipment_tracking_owner_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await sql`create role ${sql.id(role)} login password ${sql.lit(password)} role current_user`.execute(
    postgres,
  );
  cleanUp.defer(async () => void (await sql`drop role ${sql.id(role)}`.execute(postgres)));

  const scratch = await createScratchDatabase();
  cleanUp.defer(() => scratch.drop());
  const url = new URL(scratch.url);
  const name = url.pathname.slice(1);
  if (isOwner) await sql`alter database ${sql.id(name)} owner to ${sql.id(role)}`.execute(postgres);

  // An address by socket has no host, and so no place for a user before it.
  url.searchParams.set('user', role);
  url.searchParams.set('password', password);
  return url.href;
}

function serverAddress(): string {
  const url = new URL(developmentDatabaseUrl());
  url.pathname = '/postgres';
  return url.href;
}
