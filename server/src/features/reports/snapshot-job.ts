import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { startHourlyJob } from '../../jobs/hourly-job.ts';
import type { Services } from '../../services.ts';
import { takeDailySnapshot } from './daily-snapshots.ts';

export function startSnapshotJob(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  return startHourlyJob(jobs, services.db, log, {
    queue: 'take-daily-snapshots',
    failure: 'Daily snapshot failed',
    run: (company) => takeDailySnapshot(services.db, company, services.clock.now()),
  });
}
