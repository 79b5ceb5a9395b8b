import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { PgBoss } from 'pg-boss';
import { apiRoutes } from './api-routes.ts';
import type { Database } from './db/database.ts';
import { createImportJobs } from './features/imports/import-jobs.ts';
import { replyWithError } from './http/reply-with-error.ts';
import { securityHeaders } from './http/security-headers.ts';
import { createMailQueue } from './jobs/mail-queue.ts';
import type { Clock, Mailer } from './services.ts';
import type { Config } from './startup/config.ts';

interface Parts {
  db: Database;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  clock: Clock;
  config: Config;
  logLevel: 'info' | 'error';
}

export function createServer({ db, mailer, clock, config, logLevel }: Parts): FastifyInstance {
  const server = Fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: replyWithError,
    trustProxy: ['loopback', ...config.trustedProxies],
  });

  const jobs = new PgBoss({ connectionString: config.databaseUrl, max: 2 });
  const mailQueue = mailer && createMailQueue(jobs, mailer, config.sessionSecret);
  const services = { db, clock, config, mailQueue };
  const importJobs = createImportJobs(jobs, services, server.log);
  jobs.on('error', (error) => server.log.error(error));
  server.addHook('onReady', async () => {
    await jobs.start();
    await mailQueue?.start();
    await importJobs.start();
  });
  server.addHook('onClose', async () => {
    importJobs.pause();
    await jobs.stop();
  });

  server.setErrorHandler(replyWithError);
  server.register(helmet, securityHeaders(config));
  // For a phone's download. The lightest level already shrinks JSON several times over.
  server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 64 * 1024,
  });
  server.register(apiRoutes, { prefix: '/api', services, importJobs });
  return server;
}
