import pg from 'pg';
import { SetupError } from '../startup/setup-error.ts';

const SHARED_SESSIONS =
  'DATABASE_URL leads to a pooler in transaction or statement mode, which breaks locks and backups: ' +
  "set PgBouncer's pool_mode to session, or use PostgreSQL's direct address.";

/**
 * Refuses a pooler that passes a session from one connection to another. The backup's lock and our
 * settings would go with it, and so would the empty search path that pg_dump sets.
 */
export async function requireOwnSessions(options: pg.ClientConfig): Promise<void> {
  await using cleanUp = new AsyncDisposableStack();
  const one = cleanUp.adopt(await connect(options), (client) => client.end());
  const other = cleanUp.adopt(await connect(options), (client) => client.end());

  // A pooler hands out the session that was freed last, or each in turn. This order shows both.
  const first = await sessionOf(one);
  const second = await sessionOf(other);
  const keepsSessions = (await sessionOf(other)) === second && (await sessionOf(one)) === first;
  if (first === second || !keepsSessions) throw new SetupError(SHARED_SESSIONS);
}

async function connect(options: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client({ ...options, query_timeout: options.connectionTimeoutMillis });
  // Without a listener, Node exits on an 'error' event. The query fails by itself.
  client.on('error', () => {});
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw error;
  }
  return client;
}

async function sessionOf(client: pg.Client): Promise<number | undefined> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return rows[0]?.pid;
}
