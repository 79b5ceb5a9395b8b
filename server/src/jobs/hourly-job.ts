import type { Company } from '@tracking/domain/schemas/company';
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';
import { logFailures } from '../logs/log-failures.ts';

interface HourlyJob {
  queue: string;
  /** What the log says when it fails for a company. */
  failure: string;
  run: (company: Company) => Promise<unknown>;
}

/** Runs for every company now, and then each hour, since each time zone has its own day. */
export async function startHourlyJob(
  jobs: PgBoss,
  db: Database,
  log: FastifyBaseLogger,
  { queue, failure, run }: HourlyJob,
): Promise<void> {
  async function runForAll(): Promise<void> {
    const companies = await db.selectFrom('companies').selectAll().execute();
    for (const company of companies) {
      // One company's failure stops no other, and the next hour tries it again.
      await run(company).catch((error: unknown) => {
        log.error({ err: error, companyId: company.id }, failure);
      });
    }
  }

  // This policy keeps at most one job waiting.
  await jobs.createQueue(queue, { policy: 'short' });
  await jobs.schedule(queue, '0 * * * *');
  await jobs.send(queue);
  await jobs.work(queue, { pollingIntervalSeconds: 60 }, logFailures(log, queue, runForAll));
}
