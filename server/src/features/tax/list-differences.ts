import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type {
  Difference,
  DifferencePage,
  DifferenceQuery,
} from '@tracking/domain/schemas/tax-filing';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { currentBooks, filedBooks, onlyAssets, type Books } from './books.ts';
import { addUpAmounts, effectOf } from './effect.ts';
import { isFiled } from './read-filings.ts';
import { readTaxAssets } from './read-tax-assets.ts';

/** A filed year, beside what it would be if it were filed today. */
export interface Comparison {
  filed: Books;
  now: Books;
}

interface Differing {
  id: string;
  codeKey: string;
  isPastCursor: boolean;
}

const positionSchema = z.tuple([sortKey, id]);

export async function listDifferences(
  db: Database,
  company: Company,
  { year, cursor, limit }: DifferenceQuery,
): Promise<DifferencePage> {
  const comparison = await openComparison(db, company, year);
  const differing = await findDiffering(comparison, cursor);
  const rest = differing.filter((row) => row.isPastCursor);
  const page = toPage(rest, limit, (row) => [row.codeKey, row.id]);

  const allIds = differing.map((row) => row.id);
  const pageIds = page.items.map((row) => row.id);
  const [items, filedTotals, totalsNow] = await Promise.all([
    readDifferences(comparison, pageIds),
    addUpAmounts(onlyAssets(comparison.filed, allIds)),
    addUpAmounts(onlyAssets(comparison.now, allIds)),
  ]);
  const effect = effectOf(filedTotals, totalsNow);
  return { items, nextCursor: page.nextCursor, total: allIds.length, effect };
}

export async function openComparison(
  db: Database,
  company: Company,
  year: number,
): Promise<Comparison> {
  if (!(await isFiled(db, company.id, year))) throw errors.notFound('filed year');
  return {
    filed: beforePayments(filedBooks(db, company, year)),
    now: beforePayments(currentBooks(db, company, year)),
  };
}

/** Every asset that differs, by code. */
export async function findDiffering(
  { filed, now }: Comparison,
  cursor?: string,
): Promise<Differing[]> {
  const codeKey = sql`coalesce(filed.code_key, now.code_key)`;
  const isPastCursor = cursor
    ? sql`(${codeKey}, id) > (${sql.join(decodeCursor(cursor, positionSchema))})`
    : sql`true`;

  const { rows } = await sql<Differing>`
    select id, ${codeKey} as code_key, ${isPastCursor} as is_past_cursor
    from ${whatCounts(filed)} as filed full join ${whatCounts(now)} as now using (id)
    where filed.facts is distinct from now.facts
      -- An asset that was tagged since, and has no cost, changes no figure.
      and (filed.id is not null or now.cost_cents is not null)
    order by 2, 1
  `.execute(filed.db);
  return rows;
}

export async function readDifferences(
  comparison: Comparison,
  ids: string[],
): Promise<Difference[]> {
  const filedRows = await readById(comparison.filed, ids);
  const rowsNow = await readById(comparison.now, ids);

  return ids.flatMap((assetId) => {
    const filed = filedRows.get(assetId) ?? null;
    const now = rowsNow.get(assetId) ?? null;
    const asset = filed ?? now;
    if (asset === null) return [];
    const { code, name } = asset;
    return { id: assetId, code, name, filed, now, effect: effectOf(filed, now) };
  });
}

async function readById(books: Books, ids: string[]): Promise<Map<string, TaxAsset>> {
  const assets = await readTaxAssets(books, ids);
  return new Map(assets.map((asset) => [asset.id, asset]));
}

/** Paying is no correction, so both sides count the year's use tax as still due. */
function beforePayments(books: Books): Books {
  const held = books.held
    .select(['companyId', 'year', 'id', 'locationId', 'code', 'codeKey', 'name', 'searchText'])
    .select(['category', 'costCents', 'salvageCents', 'usefulLifeYears', 'purchaseDate'])
    .select(['disposedOn', 'deleteReason', 'proceedsCents', 'owedUseTax', 'useTaxPaidByNow'])
    .select(sql<boolean>`not owed_use_tax`.as('useTaxPaid'));
  return { ...books, held: books.db.selectFrom(held.as('held')) };
}

/** A new name or sticker is no difference, and a place or its rate only where tax was owed. */
function whatCounts({ held, places }: Books): RawBuilder<unknown> {
  // `offset 0` has PostgreSQL plan this by itself, and so drop the joins that it does not need.
  return sql`(
    select held.id, code_key, cost_cents, (
      category, cost_cents, salvage_cents, useful_life_years, purchase_date,
      disposed_on, delete_reason, proceeds_cents,
      case when owed_use_tax then location_id end,
      case when owed_use_tax then use_tax_rate end
    ) as facts
    from ${held.selectAll()} as held join ${places} as place on place.id = location_id
    offset 0
  )`;
}
