import type { TaxSelection } from '@tracking/domain/schemas/tax-actions';
import { sql, type Expression, type SqlBool } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

interface Columns {
  asset: string;
  location: string;
}

export const HELD_COLUMNS: Columns = { asset: 'held.id', location: 'held.locationId' };
export const PAYMENT_COLUMNS: Columns = {
  asset: 'payment.assetId',
  location: 'payment.locationId',
};

/** A condition for the chosen rows. An id that the company does not have is refused. */
export async function matchesSelection(
  write: Write,
  { assetIds, locationIds }: TaxSelection,
  columns: Columns,
): Promise<Expression<SqlBool>> {
  if (assetIds) {
    const areKnown = await allExist(write, 'assets', assetIds);
    if (!areKnown) throw errors.unknownReference('assetIds', 'asset');
    return sql`${sql.ref(columns.asset)} = ${anyOf(assetIds)}`;
  }
  if (locationIds) {
    const areKnown = await allExist(write, 'locations', locationIds);
    if (!areKnown) throw errors.unknownReference('locationIds', 'location');
    return sql`${sql.ref(columns.location)} = ${anyOf(locationIds)}`;
  }
  return sql`true`;
}

async function allExist(
  write: Write,
  table: 'assets' | 'locations',
  ids: string[],
): Promise<boolean> {
  const found = await write.db
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return found.length === new Set(ids).size;
}
