import type { GroupsInUse } from '@tracking/domain/schemas/kpis';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';

export function readGroupsInUse(db: Database, companyId: string): Promise<GroupsInUse> {
  function anyAccountHas(column: string): RawBuilder<boolean> {
    return sql`exists (
      select from accounts where company_id = ${companyId} and ${sql.ref(column)} is not null
    )`;
  }

  return db
    .selectNoFrom([
      anyAccountHas('revenueMonthCount').as('stoppedBuying'),
      anyAccountHas('monthlyMinimumCents').as('belowMinimum'),
      anyAccountHas('keptUntil').as('kept'),
    ])
    .executeTakeFirstOrThrow();
}
