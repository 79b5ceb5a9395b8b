import type { TaxAssetFilter, TaxGroup } from '@tracking/domain/schemas/tax';
import { sql, type Expression, type SqlBool } from 'kysely';
import { containing } from '../../db/conditions.ts';
import type { Books } from './books.ts';

const lacksCost = sql<SqlBool>`held.cost_cents is null`;
const lacksDate = sql<SqlBool>`held.purchase_date is null`;
const lacksLife = sql<SqlBool>`held.useful_life_years is null`;
const lacksProceeds = sql<SqlBool>`(held.delete_reason = 'sold' and held.proceeds_cents is null)`;

export const IS_IN_GROUP: Record<TaxGroup, Expression<SqlBool>> = {
  added: sql`held.purchase_date >= make_date(held.year, 1, 1)`,
  disposed: sql`held.disposed_on is not null`,
  unpaid: sql`not held.use_tax_paid`,
  lacking: sql`(${lacksCost} or ${lacksDate} or ${lacksLife} or ${lacksProceeds})`,
  lacksCost,
  lacksDate,
  lacksLife,
  lacksProceeds,
};

export function filterHeld(books: Books, { q, category, locationId, only }: TaxAssetFilter): Books {
  let { held } = books;
  if (q) held = held.where('held.searchText', 'like', containing(q));
  if (category === '') held = held.where('held.category', 'is', null);
  if (category) held = held.where('held.category', '=', category);
  if (locationId) held = held.where('held.locationId', '=', locationId);
  if (only) held = held.where(IS_IN_GROUP[only]);
  return { ...books, held };
}
