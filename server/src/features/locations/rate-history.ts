import type { RateHistory } from '@tracking/domain/schemas/use-tax-rates';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { RATE_COLUMNS, ratesOf } from './stored-rates.ts';

export async function getRateHistory(
  db: Database,
  companyId: string,
  locationId: string,
): Promise<RateHistory> {
  const { version, ...stored } = await db
    .selectFrom('locations')
    .select(['version', ...RATE_COLUMNS])
    .where('companyId', '=', companyId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow(() => errors.notFound('location'));
  return { version, rates: ratesOf(stored) };
}
