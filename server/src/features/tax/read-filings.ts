import type { Filing } from '@tracking/domain/schemas/tax-filing';
import type { TaxYears } from '@tracking/domain/schemas/tax-report';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';

export function readFilings(db: Database, companyId: string): Promise<Filing[]> {
  return db
    .selectFrom('filedYears')
    .select(['year', 'filedAt', 'bookValueCents'])
    .select(nameOf('members', companyId, 'filedYears.memberId').as('memberName'))
    .where('companyId', '=', companyId)
    .orderBy('year', 'desc')
    .execute();
}

export async function isFiled(db: Database, companyId: string, year: number): Promise<boolean> {
  const filings = await readFilings(db, companyId);
  return filings.some((filing) => filing.year === year);
}

export async function getTaxYears(db: Database, companyId: string): Promise<TaxYears> {
  const firstYear = sql<number | null>`date_part('year', min(least(purchase_date, disposed_on)))`;
  const earliest = await db
    .selectFrom('assets')
    .select(firstYear.as('firstYear'))
    .where('companyId', '=', companyId)
    .where('deleteReason', 'is distinct from', 'mistake')
    .executeTakeFirstOrThrow();
  return { ...earliest, filings: await readFilings(db, companyId) };
}
