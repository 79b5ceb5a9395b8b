import type { Company, Settings } from '@tracking/domain/schemas/company';
import type { Database } from './database.ts';

export async function getCompany(db: Database, companyId: string): Promise<Company> {
  return db
    .selectFrom('companies')
    .select(['id', 'version', 'name', 'currency', 'timeZone', 'distanceUnit', 'createdAt'])
    .select(['scanIntervalDays', 'radiusMeters', 'targetReturnPercent', 'loanTerms'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

export async function getSettings(db: Database, companyId: string): Promise<Settings> {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  // Deleted assets count too: they can be restored, and stay in past tax years.
  const anyAsset = await db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', companyId)
    .limit(1)
    .executeTakeFirst();
  return { ...company, currencyIsFixed: anyAsset !== undefined };
}
