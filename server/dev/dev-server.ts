import { PROTOCOL_HEADER } from '@tracking/domain/protocol';
import type { FastifyInstance } from 'fastify';
import { createFolderStore } from '../src/adapters/folder-store.ts';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { systemClock } from '../src/adapters/system-clock.ts';
import { createServer } from '../src/create-server.ts';
import type { Database } from '../src/db/database.ts';
import { createPrintingMailer } from './printing-mailer.ts';
import type { DevSettings } from './settings.ts';

/** The real API, open to the pages of the two bundlers. It prints mail that it cannot send. */
export function createDevServer(db: Database, settings: DevSettings): FastifyInstance {
  const { config, office, preview } = settings;
  const mailer =
    config.smtpUrl === null
      ? createPrintingMailer(console.log)
      : createSmtpMailer(config.smtpUrl, config.mailFrom);
  const files = createFolderStore(config.filesFolder);
  const server = createServer({ db, mailer, files, clock: systemClock, config, logLevel: 'error' });
  allowOrigins(server, [office.origin, preview.origin]);
  return server;
}

/**
 * Not @fastify/cors: added here, it would run after the API's guard. A 401 would then lack its
 * header, and a page would take an ended session for a lost connection.
 */
function allowOrigins(server: FastifyInstance, origins: string[]): void {
  server.options('/api/*', (_request, reply) => reply.status(204).send());
  server.addHook('onSend', async ({ headers: { origin } }, reply) => {
    if (origin === undefined || !origins.includes(origin)) return;
    reply.headers({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
      'Access-Control-Allow-Headers': `Authorization, Content-Type, ${PROTOCOL_HEADER}`,
      'Access-Control-Expose-Headers': PROTOCOL_HEADER,
    });
  });
}
