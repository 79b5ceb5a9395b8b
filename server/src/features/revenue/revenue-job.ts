import { sql } from 'kysely';
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { writeCompany } from '../../db/write.ts';
import { logFailures } from '../../logs/log-failures.ts';
import type { Services } from '../../services.ts';
import { refreshDueRevenue } from './refresh-revenue.ts';

const QUEUE = 'refresh-revenue';

type Parts = Pick<Services, 'db' | 'clock' | 'jobs'>;

/** Makes a month count when it ends, and finishes any refresh that a crash cut short. */
export async function startRevenueJob(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  // This policy keeps at most one job waiting.
  await jobs.createQueue(QUEUE, { policy: 'short' });
  await jobs.schedule(QUEUE, '* * * * *');
  const refresh = logFailures(log, QUEUE, () => refreshAllCompanies(services));
  await jobs.work(QUEUE, { pollingIntervalSeconds: 30 }, refresh);
}

export async function refreshAllCompanies(services: Parts): Promise<void> {
  const today = sql<string>`(${services.clock.now()}::timestamptz at time zone time_zone)::date`;
  const companies = await services.db
    .selectFrom('companies')
    .select('id')
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('revenueRefreshes')
          .select('accountId')
          .whereRef('companyId', '=', 'companies.id')
          .where('dueOn', '<=', today),
      ),
    )
    .execute();
  for (const { id } of companies) await refreshCompanyRevenue(services, id);
}

/** In as many short writes as it takes, so that scans get in between. */
export async function refreshCompanyRevenue(services: Parts, companyId: string): Promise<void> {
  let isDone = false;
  while (!isDone) isDone = await writeCompany(services, { companyId, id: null }, refreshDueRevenue);
}
