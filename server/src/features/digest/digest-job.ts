import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { startHourlyJob } from '../../jobs/hourly-job.ts';
import type { Services } from '../../services.ts';
import { sendDigestIfDue } from './send-digest.ts';

export async function startDigestJob(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  if (services.mailQueue === null) return;

  await startHourlyJob(jobs, services.db, log, {
    queue: 'send-digests',
    failure: 'Weekly digest failed',
    run: (company) => sendDigestIfDue(services, company),
  });
}
