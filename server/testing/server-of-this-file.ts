import { afterAll, afterEach } from 'vitest';
import { startServer } from './start-server.ts';

/** Each file of server tests gets its own. Import it to reach the clock, inbox or database. */
export const server = await startServer();
process.env.TEST_SERVER_URL = server.url;

afterEach(() => {
  server.clock.daysAhead = 0;
});
afterAll(() => server.stop());
