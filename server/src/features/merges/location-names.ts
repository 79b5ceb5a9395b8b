import type { Location } from '@tracking/domain/schemas/location';
import type { CompanyScope } from '../../db/database.ts';

export function listLocationNames(
  { db, companyId }: CompanyScope,
  accountId: string,
): Promise<Pick<Location, 'id' | 'name'>[]> {
  return db
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .where('accountId', '=', accountId)
    .orderBy('nameKey')
    .execute();
}
