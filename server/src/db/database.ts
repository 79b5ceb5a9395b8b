import os from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { explainConnectionFailure } from './connection-failure.ts';
import { connectionOptions } from './connection-options.ts';
import { requireOwnSessions } from './require-own-sessions.ts';
import type { DB } from './tables.ts';

export type Database = Kysely<DB>;

/** One company's part of the database. A `Write` is one too. */
export interface CompanyScope {
  db: Database;
  companyId: string;
}

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
// pg has no name for the types of arrays.
const DATE_ARRAY: number = 1182;

// Rows come back in the domain's own types. Every bigint that we store fits a number.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(DATE_ARRAY, (dates) => dates.match(/[\d-]+/g) ?? []);
types.setTypeParser(TIMESTAMPTZ, (time) => new Date(time).toISOString());

// pg reads $USER, which services and containers often leave unset.
pg.defaults.user ??= os.userInfo().username;

// Set after connecting, because PgBouncer refuses a login that carries settings.
const SESSION_SETTINGS = [
  // Compiling a query takes PostgreSQL longer than running any of ours.
  'jit=off',
  // The type parsers above need times and dates in this form, whatever the server's own is.
  'timezone=UTC',
  'datestyle=ISO',
  // By default, PostgreSQL keeps the locks of a machine that vanished for over two hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=3',
];

/** Without `queryTimeoutMs`, a query may take any time. */
export async function openDatabase(url: string, queryTimeoutMs?: number): Promise<Database> {
  const options = { ...connectionOptions(url), connectionTimeoutMillis: 10_000 };
  const pool = new pg.Pool({
    ...options,
    types,
    query_timeout: queryTimeoutMs,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool does wait for it.
    onConnect: prepareSession,
  });
  // Without a listener, Node exits on an 'error' event. The pool replaces a broken connection.
  pool.on('error', () => {});

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await requireOwnSessions(options);
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    throw explainConnectionFailure(error);
  }
  return db;
}

async function prepareSession(client: pg.ClientBase): Promise<void> {
  client.on('error', () => {});
  await client.query(SESSION_SETTINGS.map((setting) => `set ${setting};`).join(' '));
}
