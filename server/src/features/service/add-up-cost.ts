import type { Company } from '@tracking/domain/schemas/company';
import type { DateRange } from '@tracking/domain/schemas/history';
import type { ServiceCost, ServiceRecordFilter } from '@tracking/domain/schemas/service';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { locationOfWorkSql } from '../../db/location-of-work.ts';
import { matchingRecords, wasDoneAtAccounts } from './filter-records.ts';

const COST_COLUMNS = [
  sql<number>`count(*)`.as('recordCount'),
  sql<number>`count(*) - count(cost_cents)`.as('lackingCostCount'),
  sql<number>`coalesce(sum(cost_cents::float8), 0)::bigint`.as('costCents'),
];

export function addUpCost(
  db: Database,
  company: Company,
  filter: ServiceRecordFilter,
): Promise<ServiceCost> {
  return matchingRecords(db, company, filter).select(COST_COLUMNS).executeTakeFirstOrThrow();
}

/** By the account's id. One at which no work was done is left out. */
export async function addUpCostByAccount(
  db: Database,
  company: Company,
  accountIds: string[],
  dates: DateRange,
): Promise<Map<string, ServiceCost>> {
  const accountOfWork = sql<string>`(
    select account_id from locations
    where company_id = ${company.id} and id = ${locationOfWorkSql(company.id)}
  )`;
  const rows = await matchingRecords(db, company, dates)
    .where(wasDoneAtAccounts(company.id, accountIds))
    .select([accountOfWork.as('accountId'), ...COST_COLUMNS])
    .groupBy('accountId')
    .execute();
  return new Map(rows.map(({ accountId, ...cost }) => [accountId, cost]));
}
