import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import { openDatabase } from '../src/db/database.ts';
import { readEnvironment } from '../src/startup/config.ts';
import { SetupError } from '../src/startup/setup-error.ts';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or else the local server, as the current user. */
export function developmentDatabaseUrl(): string {
  // Linux packages let local users in through the socket, and ask for a password over TCP.
  const hasSocket = existsSync(`${LINUX_SOCKET_FOLDER}/.s.PGSQL.5432`);
  const host = hasSocket ? LINUX_SOCKET_FOLDER : 'localhost';
  return readEnvironment().DATABASE_URL ?? `postgresql:///equipment_tracking?host=${host}`;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = databaseNameOf(url);
  const existing = await runOnServer(url, sql`select from pg_database where datname = ${name}`);
  if (existing.length > 0) return;

  try {
    await runOnServer(url, sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(
        'Your PostgreSQL user may not create databases: have a superuser run `ALTER ROLE USER CREATEDB`.',
      );
    }
    throw error;
  }
}

/** An empty database of its own for one run, on the development database's server. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `equipment_tracking_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await runOnServer(url, sql`drop database ${sql.id(name)} with (force)`);
    },
  };
}

async function runOnServer(url: string, statement: RawBuilder<unknown>): Promise<unknown[]> {
  const db = await openDatabase(withDatabaseName(url, 'postgres'));
  try {
    const { rows } = await statement.execute(db.withoutPlugins());
    return rows;
  } finally {
    await db.destroy();
  }
}

function databaseNameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}
