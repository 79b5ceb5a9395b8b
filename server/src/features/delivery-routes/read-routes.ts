import type { DeliveryRoute } from '@tracking/domain/schemas/delivery-route';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

type Scope = { db: Database; companyId: string };

export function selectRoutes({
  db,
  companyId,
}: Scope): SelectQueryBuilder<DB, 'routes', DeliveryRoute> {
  return db
    .selectFrom('routes')
    .select(['id', 'version', 'name', 'driverId'])
    .where('companyId', '=', companyId);
}

export function getRoute(scope: Scope, id: string): Promise<DeliveryRoute> {
  return selectRoutes(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('route'));
}
