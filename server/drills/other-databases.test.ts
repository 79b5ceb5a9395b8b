import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { systemClock } from '../src/adapters/system-clock.ts';
import { openDatabase } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { isDatabaseOutage } from '../src/db/outage.ts';
import { createCompany } from '../src/features/companies/create-company.ts';
import { parseConfig, PROJECT_ROOT } from '../src/startup/config.ts';
import {
  LOGIN,
  startManagedPostgres,
  type ManagedPostgres,
} from '../testing/databases/managed-postgres.ts';
import { startPgBouncer } from '../testing/databases/pgbouncer.ts';
import { databaseOfOrdinaryRole } from '../testing/ordinary-role.ts';
import { freePort, startProcess } from '../testing/start-process.ts';

/** The programs of PostgreSQL 17 or later, which `.ci/run` installs along with PgBouncer. */
const NEWER_PROGRAMS = process.env.NEWER_POSTGRES_BIN ?? '';
const SESSION_SECRET = randomBytes(32).toString('hex');
const COMPANY = { name: 'Cascade Coffee', timeZone: 'UTC', adminEmail: 'ada@example.com' };

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

let managed: ManagedPostgres;

/** Runs one of the operator's commands with the newer programs, and gives what it printed. */
function runCommand(name: string, args: string[], settings: NodeJS.ProcessEnv): Promise<string> {
  const PATH = `${NEWER_PROGRAMS}:${process.env.PATH}`;
  const env = {
    ...process.env,
    PATH,
    SESSION_SECRET,
    SMTP_URL: '',
    BACKUP_TARGET: '',
    ...settings,
  };
  const command = [`server/src/commands/${name}.ts`, ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { cwd: PROJECT_ROOT, env }, (_error, stdout, stderr) =>
      resolve(stdout + stderr),
    );
  });
}

async function backUp(settings: NodeJS.ProcessEnv) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-backups-'));
  cleanUp.defer(() => fs.rm(folder, { recursive: true }));
  const output = await runCommand('backup', [], { ...settings, BACKUP_DIR: folder });
  const [dump = ''] = await fs.readdir(folder);
  return { output, file: path.join(folder, dump) };
}

async function addCompany(url: string) {
  await using db = await openDatabase(url);
  await migrate(db);
  const config = parseConfig({ DATABASE_URL: url, SESSION_SECRET });
  await createCompany({ db, clock: systemClock, config }, COMPANY);
}

/** Serves one database, backs it up, and gives the companies that a restore into another holds. */
async function companiesAfterRestore(from: string, to: string) {
  await addCompany(from);
  const server = await startProcess('node server/src/main.ts', {
    DATABASE_URL: from,
    SESSION_SECRET,
  });
  const { output, file } = await backUp({ DATABASE_URL: from });
  await server.stop();
  expect(output).toContain('Made and verified');

  expect(await runCommand('restore', [file], { DATABASE_URL: to })).toContain('Restored');
  await using db = await openDatabase(to);
  return await db.selectFrom('companies').select('name').execute();
}

async function newAddress(query: string, port = managed.port) {
  const name = await managed.createDatabase();
  return `postgresql://${LOGIN.user}:${LOGIN.password}@localhost:${port}/${name}?${query}`;
}

describe.skipIf(NEWER_PROGRAMS === '')('with a newer PostgreSQL', () => {
  beforeAll(async () => {
    managed = await startManagedPostgres(cleanUp, NEWER_PROGRAMS);
  });

  test('its programs back up and restore an older server', async () => {
    const from = await databaseOfOrdinaryRole(cleanUp, { isOwner: true });
    const to = await databaseOfOrdinaryRole(cleanUp, { isOwner: true });

    expect(await companiesAfterRestore(from, to)).toEqual([{ name: COMPANY.name }]);
  });

  describe('at a provider with its own authority', () => {
    test('sslmode=require and verify-full serve, back up and restore', async () => {
      const from = await newAddress('sslmode=require');
      const to = await newAddress(`sslmode=verify-full&sslrootcert=${managed.authorityFile}`);

      expect(await companiesAfterRestore(from, to)).toEqual([{ name: COMPANY.name }]);
    });

    test('a backup trusts the authorities that the server does', async () => {
      const url = await newAddress('sslmode=require');
      await addCompany(url);

      const { output } = await backUp({
        DATABASE_URL: url.replace('require', 'verify-full'),
        NODE_EXTRA_CA_CERTS: managed.authorityFile,
      });

      expect(output).toContain('Made and verified');
    });

    test.each([
      ['', 'add sslmode=verify-full'],
      ['sslmode=verify-full', 'add sslrootcert=FILE'],
      ['sslmode=verify-full&sslrootcert=/no/such/file', "Can't read /no/such/file"],
    ])('an address that ends in "?%s" is told: %s', async (query, advice) => {
      await expect(openDatabase(await newAddress(query))).rejects.toThrow(advice);
    });

    test('a host that the certificate does not name is refused', async () => {
      const query = `host=127.0.0.1&sslmode=verify-full&sslrootcert=${managed.authorityFile}`;

      await expect(openDatabase(await newAddress(query))).rejects.toThrow('is for another host');
    });
  });

  describe('behind PgBouncer', () => {
    test('session mode serves, backs up and restores', async () => {
      const port = await startPgBouncer(cleanUp, managed, ['pool_mode = session']);
      const [from, to] = [await newAddress('', port), await newAddress('', port)];

      expect(await companiesAfterRestore(from, to)).toEqual([{ name: COMPANY.name }]);
    });

    test.each([
      { settings: ['pool_mode = transaction'] },
      { settings: ['pool_mode = transaction', 'server_round_robin = 1', 'min_pool_size = 2'] },
      { settings: ['pool_mode = statement'] },
    ])('$settings is refused', async ({ settings }) => {
      const url = await newAddress('', await startPgBouncer(cleanUp, managed, settings));

      await expect(openDatabase(url)).rejects.toThrow('pool_mode to session');
    });

    test('a server that is down counts as an outage', async () => {
      const stopped = { port: await freePort() };
      const port = await startPgBouncer(cleanUp, stopped, ['client_login_timeout = 1']);

      const error = await openDatabase(await newAddress('', port)).catch((error: unknown) => error);

      expect(isDatabaseOutage(error)).toBe(true);
    });
  });
});
