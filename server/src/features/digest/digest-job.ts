import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { logFailures } from '../../logs/log-failures.ts';
import type { Services } from '../../services.ts';
import { sendDigestIfDue } from './send-digest.ts';

const QUEUE = 'send-digests';

/** Looks for digests that are due now, and then each hour: every time zone has its own Monday. */
export async function startDigestJob(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  if (services.mailQueue === null) return;

  async function sendDigests(): Promise<void> {
    const companies = await services.db.selectFrom('companies').selectAll().execute();
    for (const company of companies) {
      // One company's failure stops no other's digest, and the next hour tries it again.
      await sendDigestIfDue(services, company).catch((error: unknown) => {
        log.error({ err: error, companyId: company.id }, 'Weekly digest failed');
      });
    }
  }

  // This policy keeps at most one job waiting.
  await jobs.createQueue(QUEUE, { policy: 'short' });
  await jobs.schedule(QUEUE, '0 * * * *');
  await jobs.send(QUEUE);
  await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, logFailures(log, QUEUE, sendDigests));
}
