import type { Company } from '@tracking/domain/schemas/company';
import type { Database } from '../../db/database.ts';

export async function getCompany(db: Database, companyId: string): Promise<Company> {
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}
