import { startServer, type TestServer } from './start-server.ts';

/** Each file of server tests gets its own. Import it to reach the clock, inbox or database. */
export let server: TestServer;

export async function startServerOfThisFile(): Promise<void> {
  server = await startServer();
  process.env.TEST_SERVER_URL = server.url;
}
