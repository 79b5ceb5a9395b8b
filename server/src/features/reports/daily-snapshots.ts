import type { Company } from '@tracking/domain/schemas/company';
import type { Trends } from '@tracking/domain/schemas/trends';
import { addDays, dateIn, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { sumOf, totalsByLocation } from './account-totals.ts';

const DAYS_SHOWN = 365;

/** Records the dashboard's figures, unless the day has its record or the company has no assets. */
export async function takeDailySnapshot(
  db: Database,
  company: Company,
  now: Instant,
): Promise<void> {
  const key = { companyId: company.id, day: dateIn(company.timeZone, now) };
  const taken = await db
    .selectFrom('dailySnapshots')
    .select('day')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (taken) return;

  const { assetCount, greenCount, nonWorkingCount, loanedValueCents } = await db
    .selectFrom(totalsByLocation(db, company, now).as('placed'))
    .select([
      sumOf('assetCount').as('assetCount'),
      sumOf('green').as('greenCount'),
      sumOf('nonWorkingCount').as('nonWorkingCount'),
    ])
    .select((eb) => {
      const customerSites = eb
        .selectFrom('locations')
        .select('id')
        .where('companyId', '=', company.id)
        .where('accountId', 'is not', null);
      const loanedCents = eb.fn
        .sum('loanedValueCents')
        .filterWhere('locationId', 'in', customerSites);
      return sql<number>`coalesce(${loanedCents}, 0)::bigint`.as('loanedValueCents');
    })
    .executeTakeFirstOrThrow();
  if (assetCount === 0) return;

  const workingCount = assetCount - nonWorkingCount;
  await db
    .insertInto('dailySnapshots')
    .values({ ...key, assetCount, greenCount, workingCount, loanedValueCents })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readTrends(db: Database, company: Company, now: Instant): Promise<Trends> {
  const days = await db
    .selectFrom('dailySnapshots')
    .select(['day', 'assetCount', 'greenCount', 'workingCount', 'loanedValueCents'])
    .where('companyId', '=', company.id)
    .where('day', '>=', dateIn(company.timeZone, addDays(now, -DAYS_SHOWN)))
    .orderBy('day')
    .execute();
  return { days };
}
