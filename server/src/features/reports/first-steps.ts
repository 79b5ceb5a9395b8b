import type { Kpis } from '@tracking/domain/schemas/kpis';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export async function readFirstSteps(db: Database, companyId: string): Promise<Kpis['firstSteps']> {
  const ofCompany = sql`company_id = ${companyId}`;
  return db
    .selectNoFrom([
      sql<boolean>`exists (select from accounts where ${ofCompany})`.as('hasAccount'),
      sql<boolean>`(select count(*) > 1 from members where ${ofCompany})`.as('hasStaff'),
      sql<boolean>`(select max(scanned_at) is not null from scans where ${ofCompany})`.as(
        'hasScan',
      ),
    ])
    .executeTakeFirstOrThrow();
}
