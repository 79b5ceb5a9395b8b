import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 100;
const REQUEST_GRACE_MS = 20_000;
/** After the requests, pg-boss gives the jobs under way 30 seconds. */
const DEADLINE_MS = 60_000;

/** On SIGTERM or Ctrl-C, runs `close`, lets no client hold it up for long, and ends the process. */
export function stopOnSignal(server: FastifyInstance, close: () => Promise<void>): void {
  // The listeners stay, since a signal can come twice: directly, and passed on by npm.
  const signalled = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void signalled.then(() => stop(server, close));
}

async function stop(server: FastifyInstance, close: () => Promise<void>): Promise<void> {
  server.log.info('Stopping once the requests under way are finished.');

  // Node closes only the connections that are idle now, and keeps the rest alive after their reply.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS);
  setTimeout(() => {
    server.log.warn('Cutting any connection that is still open.');
    server.server.closeAllConnections();
  }, REQUEST_GRACE_MS);
  setTimeout(() => {
    server.log.error('Stopped with work unfinished, which PostgreSQL rolls back.');
    process.exit(1);
  }, DEADLINE_MS);

  await close();
  process.exit(0);
}
