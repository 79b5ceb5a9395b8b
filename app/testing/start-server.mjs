import { forkServer } from '../../server/testing/fork-server.ts';

export default async function startServer() {
  // Jest's way to hand something from its global setup to its teardown.
  globalThis.stopTestServer = await forkServer();
}
