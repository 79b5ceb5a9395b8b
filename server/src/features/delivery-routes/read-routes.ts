import type { DeliveryRoute } from '@tracking/domain/schemas/delivery-route';
import type { SelectQueryBuilder } from 'kysely';
import type { CompanyScope } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

export function selectRoutes({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<DB, 'routes', DeliveryRoute> {
  return db
    .selectFrom('routes')
    .select(['id', 'version', 'name', 'driverId'])
    .where('companyId', '=', companyId);
}

export function getRoute(scope: CompanyScope, id: string): Promise<DeliveryRoute> {
  return selectRoutes(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('route'));
}
