import type { Session } from '@tracking/domain/schemas/auth';
import { DAY_MS } from '@tracking/domain/time';
import { afterAll } from 'vitest';
import type { Database } from '../../src/db/database.ts';
import { callApi } from '../call-api.ts';
import { Person } from '../person.ts';
import { startServer } from '../start-server.ts';
import { PASSWORD } from '../values.ts';
import { FORMAT_1_SAVED_AT, loadFormat1Database } from './load-database.ts';

interface UpgradedServer {
  server: Awaited<ReturnType<typeof startServer>>;
  admin: Person;
}

/** For one test file: today's server on the first release's data, with these additions to it. */
export async function startUpgradedServer(
  additions: ((db: Database) => Promise<void>)[],
): Promise<UpgradedServer> {
  const server = await startServer({
    async prepare(db) {
      await loadFormat1Database(db);
      for (const add of additions) await add(db);
    },
    daysAhead: (Date.parse(FORMAT_1_SAVED_AT) - Date.now()) / DAY_MS,
  });
  process.env.TEST_SERVER_URL = server.url;
  afterAll(() => server.stop());

  const login = { email: 'admin@example.com', password: PASSWORD };
  const { body: session } = await callApi<Session>('POST', '/auth/login', { body: login });
  return { server, admin: new Person(session) };
}
