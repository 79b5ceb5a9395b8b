import type { TaxAssetFilter, TaxGroup } from '@tracking/domain/schemas/tax';
import { sql, type Expression, type SqlBool } from 'kysely';
import { allOf, wordPatterns } from '../../db/conditions.ts';
import { deletedFieldIds } from '../fields/read-fields.ts';
import { extraTextWithout } from '../fields/search-extra.ts';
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
  if (q) held = held.where(heldHasWords(books, q));
  if (category === '') held = held.where('held.category', 'is', null);
  if (category) held = held.where('held.category', '=', category);
  if (locationId) held = held.where('held.locationId', '=', locationId);
  if (only) held = held.where(IS_IN_GROUP[only]);
  return { ...books, held };
}

/** By the asset's text and location in that year. Extra fields are not filed, so today's count. */
function heldHasWords({ companyId, locations }: Books, query: string): Expression<SqlBool> {
  const extraText = extraTextWithout(deletedFieldIds(companyId));
  const conditions = wordPatterns(query).map(
    (pattern) => sql<SqlBool>`(
      held.search_text like ${pattern}
      or held.location_id in (select id from ${locations} as location where search_text like ${pattern})
      or held.id in (
        select id from assets
        where company_id = ${companyId} and extra_search <> '{}' and ${extraText} like ${pattern}
      )
    )`,
  );
  return allOf(conditions);
}
