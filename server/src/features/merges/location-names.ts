import type { Location } from '@tracking/domain/schemas/location';
import type { Database } from '../../db/database.ts';

export function listLocationNames(
  { db, companyId }: { db: Database; companyId: string },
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
