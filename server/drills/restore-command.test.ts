import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { postgresEnvironment } from '../src/adapters/postgres-environment.ts';
import { systemClock } from '../src/adapters/system-clock.ts';
import { migrate } from '../src/db/migrate.ts';
import { createCompany } from '../src/features/companies/create-company.ts';
import { PROJECT_ROOT } from '../src/startup/config.ts';
import { createHost, type Host } from '../testing/restores/host.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

let goodDump: string;
let emptyHost: Host;

beforeAll(async () => {
  goodDump = await dumpOfOurs();
  emptyHost = await createHost(cleanUp);
});

async function dumpOf({ folder, config }: Host) {
  const file = path.join(folder, 'by hand.dump');
  const env = { ...process.env, ...postgresEnvironment(config.databaseUrl) };
  await promisify(execFile)('pg_dump', ['--format=custom', `--file=${file}`], { env });
  return file;
}

async function dumpOfOurs(alteration = '') {
  const source = await createHost(cleanUp);
  await migrate(source.db);
  const company = { name: 'Cascade Coffee', timeZone: 'UTC', adminEmail: 'ada@example.com' };
  await createCompany({ ...source, clock: systemClock }, company);
  await sql.raw(alteration).execute(source.db);
  return dumpOf(source);
}

/** The statement runs when the whole dump is in, and its sessions are about to be ended. */
function dumpThatThenRuns(statement: string) {
  return dumpOfOurs(`
    create function interfere() returns trigger language plpgsql
      as $$ begin ${statement}; return null; end $$;
    create trigger interfere before delete on sessions execute function interfere();
  `);
}

async function fileHolding(content: string | Buffer) {
  const file = path.join(emptyHost.folder, 'given.dump');
  await fs.writeFile(file, content);
  return file;
}

async function tablesOf({ db }: Host) {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables where schemaname = 'public'
  `.execute(db);
  return rows.map(({ tablename }) => tablename);
}

async function waitsOfPsql({ db }: Host) {
  const { rows } = await sql<{ waitEvent: string | null }>`
    select wait_event from pg_stat_activity
    where datname = current_database() and application_name = 'psql'
  `.execute(db);
  return rows.map(({ waitEvent }) => waitEvent);
}

test('a relative file is found from where npm was run', async () => {
  const host = await createHost(cleanUp);
  await fs.copyFile(goodDump, path.join(host.folder, 'last night.dump'));

  await host.restore('last night.dump');

  expect(await tablesOf(host)).toContain('scans');
});

describe('a restore refuses', () => {
  test('a database that is not empty, and leaves it alone', async () => {
    const host = await createHost(cleanUp);
    await sql`create table invoices ()`.execute(host.db);

    await expect(host.restore(goodDump)).rejects.toThrow('is not empty');
    expect(await tablesOf(host)).toEqual(['invoices']);
  });

  test.each([
    ['to nothing', 0],
    ['in its list of contents', 2000],
    ['by its last byte', -1],
  ])('a dump that is cut short %s', async (_where, end) => {
    const file = await fileHolding((await fs.readFile(goodDump)).subarray(0, end));

    await expect(emptyHost.restore(file)).rejects.toThrow('is cut short or damaged');
    expect(await tablesOf(emptyHost)).toEqual([]);
  });

  test('a file that is no dump', async () => {
    const file = await fileHolding('Code,Name\nBR-001,Brewer');

    await expect(emptyHost.restore(file)).rejects.toThrow('is not a backup of');
  });

  test("a dump of another program's database", async () => {
    const source = await createHost(cleanUp);
    await sql`create table invoices ()`.execute(source.db);

    await expect(emptyHost.restore(await dumpOf(source))).rejects.toThrow('is not a backup of');
  });

  test('the dump of a server that was started on an empty database', async () => {
    const source = await createHost(cleanUp);
    await migrate(source.db);

    await expect(emptyHost.restore(await dumpOf(source))).rejects.toThrow('holds no company');
  });

  test('a dump from a newer version', async () => {
    const file = await dumpOfOurs("insert into kysely_migration values ('999-next', now())");

    await expect(emptyHost.restore(file)).rejects.toThrow('is from a newer version');
  });

  test('a dump in the format of a newer PostgreSQL', async () => {
    const bytes = await fs.readFile(goodDump);
    // The format's version follows the mark.
    bytes['PGDMP'.length] = 99;

    await expect(emptyHost.restore(await fileHolding(bytes))).rejects.toThrow('newer PostgreSQL');
  });

  test('a file that is not there', async () => {
    await expect(emptyHost.restore('gone.dump')).rejects.toThrow("Can't read");
  });

  test('to guess the file', async () => {
    await expect(emptyHost.restore()).rejects.toThrow('Usage: npm run restore -- FILE');
  });
});

describe('the database is left empty', () => {
  test('when the dump loads but its sessions cannot be ended', async () => {
    const file = await dumpThatThenRuns("raise 'The disk is full'");

    await expect(emptyHost.restore(file)).rejects.toThrow(/Nothing was restored.*disk is full/s);
    expect(await tablesOf(emptyHost)).toEqual([]);
  });

  test('when the restore is killed between loading the dump and ending its sessions', async () => {
    const file = await dumpThatThenRuns('perform pg_advisory_xact_lock(1)');

    await emptyHost.db.transaction().execute(async (holder) => {
      await sql`select pg_advisory_xact_lock(1)`.execute(holder);
      const command = spawn(process.execPath, ['server/src/commands/restore.ts', file], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, ...emptyHost.settings },
        // In a process group of its own, so that one signal ends its programs too.
        detached: true,
      });
      await expect.poll(() => waitsOfPsql(emptyHost)).toEqual(['advisory']);
      process.kill(-Number(command.pid), 'SIGKILL');
      await once(command, 'exit');
    });

    await expect.poll(() => waitsOfPsql(emptyHost)).toEqual([]);
    expect(await tablesOf(emptyHost)).toEqual([]);
  });
});
