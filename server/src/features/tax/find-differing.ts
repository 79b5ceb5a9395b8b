import { sql, type Expression, type RawBuilder } from 'kysely';
import { assetRate, heldWithLocations, optimizationFence, type Books } from './books.ts';

/** A filed year, beside what it would be if it were filed today. */
export interface Comparison {
  filed: Books;
  now: Books;
}

export interface DifferingAsset {
  id: string;
  codeOrder: string;
}

/** The fields that are compared, besides the category. A new name or code is no difference. */
const FIGURES = [
  'costCents',
  'salvageCents',
  'usefulLifeYears',
  'purchaseDate',
  'disposedOn',
  'deleteReason',
  'proceedsCents',
];

/** Every asset that differs, by code. The two searches each read the whole year. */
export async function findDifferingAssets(comparison: Comparison): Promise<DifferingAsset[]> {
  const found = await Promise.all([findChangedFigures(comparison), findChangedUseTax(comparison)]);
  const byId = new Map(found.flat().map((asset) => [asset.id, asset]));
  return [...byId.values()].sort(byCode);
}

/** The id settles ties, since a disposed asset's code can be in use again. */
export function byCode(one: DifferingAsset, other: DifferingAsset): number {
  if (one.codeOrder !== other.codeOrder) return one.codeOrder < other.codeOrder ? -1 : 1;
  return one.id.localeCompare(other.id, 'en');
}

async function findChangedFigures({ filed, now }: Comparison): Promise<DifferingAsset[]> {
  const { rows } = await sql<DifferingAsset>`
    select id, coalesce(filed.code_order, now.code_order) as code_order
    from ${optimizationFence(filed.held.selectAll())} as filed
      full join ${optimizationFence(now.held.selectAll())} as now using (id)
    where (${figuresOf('filed')} is distinct from ${figuresOf('now')} or ${hasOtherCategory(filed)})
      -- An asset that was tagged since, and has no cost, changes no figure.
      and (filed.id is not null or now.cost_cents is not null)
  `.execute(filed.db);
  return rows;
}

function figuresOf(side: keyof Comparison): RawBuilder<unknown> {
  return sql`(${sql.join(FIGURES.map((figure) => sql.ref(`${side}.${figure}`)))})`;
}

/** A category that has been renamed or merged since is still the same one. */
function hasOtherCategory({ companyId }: Books): RawBuilder<boolean> {
  function survivorOf(side: keyof Comparison): RawBuilder<string | null> {
    return sql`(
      select coalesce(merged_into_id, id) from categories
      where company_id = ${companyId} and id = ${sql.ref(`${side}.categoryId`)}
    )`;
  }
  // The first test spares nearly every asset the two look-ups.
  return sql`(
    filed.category_id is distinct from now.category_id
    and (${survivorOf('filed')} = ${survivorOf('now')}) is not true
  )`;
}

/** A location and its rate count only where tax was owed. */
async function findChangedUseTax({ filed, now }: Comparison): Promise<DifferingAsset[]> {
  const ids = sql<string>`(
    select id from ${owedIn(filed)} as filed full join ${owedIn(now)} as now using (id)
    where (filed.location_id, filed.use_tax_rate) is distinct from (now.location_id, now.use_tax_rate)
  )`;
  return filed.held
    .select(['id', 'codeOrder'])
    .where('id', '=', sql<string>`any(array${ids})`)
    .execute();
}

function owedIn(books: Books): Expression<unknown> {
  const owed = heldWithLocations(books)
    .leftJoin('removedRecords as merged', (join) =>
      join.on('merged.companyId', '=', books.companyId).onRef('merged.id', '=', 'location.id'),
    )
    .select(['held.id', assetRate.as('useTaxRate')])
    // A location that has been merged since is the same place as its survivor.
    .select(({ fn }) => fn.coalesce('merged.mergedIntoId', 'location.id').as('locationId'))
    .where('owedUseTax', '=', true);
  return optimizationFence(owed);
}
