import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { PgBoss } from 'pg-boss';
import { apiRoutes } from './api-routes.ts';
import { connectionOptions } from './db/connection-options.ts';
import type { Database } from './db/database.ts';
import { startClearExpiredJob } from './features/auth/clear-expired.ts';
import { startDigestJob } from './features/digest/digest-job.ts';
import { createImportJobs } from './features/imports/import-jobs.ts';
import { startSnapshotJob } from './features/reports/snapshot-job.ts';
import { startReceiptMail } from './features/receipts/send-mail.ts';
import { mailRestoreNotices } from './features/restores/mail-restore-notices.ts';
import { startRevenueJob } from './features/revenue/revenue-job.ts';
import { startTrackingJobs } from './features/deferred-work/run-deferred-work.ts';
import { arrivalTimeouts, LIMITS, type Limits } from './http/limits.ts';
import { refuseConnection } from './http/refuse-connection.ts';
import { replyWithError } from './http/reply-with-error.ts';
import { securityHeaders } from './http/security-headers.ts';
import { startAnalyzeJob } from './jobs/analyze-job.ts';
import { createMailQueue } from './jobs/mail-queue.ts';
import { logWhenEnded, QuietRequests } from './logs/log-requests.ts';
import { loggerOptions, type LogStream } from './logs/logger-options.ts';
import type { Clock, FileStore, Mailer } from './services.ts';
import type { Config } from './startup/config.ts';

interface Parts {
  db: Database;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  files: FileStore;
  clock: Clock;
  config: Config;
  logLevel: 'info' | 'error';
  /** Standard output, unless given. */
  logStream?: LogStream;
  limits?: Limits;
}

export function createServer(parts: Parts): FastifyInstance {
  const { db, mailer, files, clock, config, logLevel, logStream, limits = LIMITS } = parts;
  const server = Fastify({
    ...arrivalTimeouts(limits),
    logger: loggerOptions(config, logLevel, logStream),
    logController: new QuietRequests(),
    clientErrorHandler: refuseConnection,
    // Fastify runs no hooks for a malformed URL, so it is logged and answered here.
    frameworkErrors(error, request, reply) {
      logWhenEnded(reply, limits.slowMs);
      replyWithError(error, request, reply);
    },
    // Answer requests during shutdown, because Fastify's own 503 is not in the API's error format.
    return503OnClosing: false,
    // Processes that start together wait for the one that makes the queues.
    pluginTimeout: 120_000,
    trustProxy: ['loopback', ...config.trustedProxies],
  });

  const jobs = new PgBoss({
    ...connectionOptions(config.databaseUrl),
    max: 2,
    // How soon the job of a process that died is noticed.
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 10,
  });
  const mailQueue = mailer && createMailQueue(db, jobs, mailer, config.sessionSecret, server.log);
  const services = { db, files, clock, config, mailQueue, jobs };
  const importJobs = createImportJobs(jobs, services, server.log);
  jobs.on('error', (error) => server.log.error({ err: error }, 'Job queue failed'));
  server.addHook('onReady', async () => {
    await jobs.start();
    await mailQueue?.start();
    if (mailer) await startReceiptMail(jobs, { db, mailer, log: server.log });
    await mailRestoreNotices(services);
    await startTrackingJobs(jobs, services, server.log);
    await importJobs.start();
    await startDigestJob(jobs, services, server.log);
    await startSnapshotJob(jobs, services, server.log);
    await startRevenueJob(jobs, services, server.log);
    await startClearExpiredJob(jobs, services, server.log);
    await startAnalyzeJob(jobs, db, server.log);
  });
  server.addHook('onClose', async () => {
    importJobs.pause();
    await jobs.stop();
  });

  server.addHook('onRequest', async (_request, reply) => logWhenEnded(reply, limits.slowMs));
  server.setErrorHandler(replyWithError);
  server.register(rateLimit, { global: false });
  server.register(helmet, securityHeaders(config));
  // For a phone's download. The lightest level already shrinks JSON several times over.
  server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 64 * 1024,
  });
  server.register(apiRoutes, { prefix: '/api', services, importJobs, limits });
  return server;
}
