import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type {
  Difference,
  DifferencePage,
  DifferenceQuery,
  Effect,
} from '@tracking/domain/schemas/tax-filing';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { addUpBooks } from './add-up-books.ts';
import { addUpDisposals } from './add-up-disposals.ts';
import { addUpUseTax } from './add-up-use-tax.ts';
import { currentBooks, filedBooks, onlyAssets, type Books } from './books.ts';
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

type Amounts = Record<keyof Effect, number | null>;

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
    from ${withRates(filed)} as filed full join ${withRates(now)} as now using (id)
    where ${whatCounts('filed')} is distinct from ${whatCounts('now')}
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

function withRates({ held, places }: Books): RawBuilder<unknown> {
  return sql`(
    select held.*, place.use_tax_rate
    from ${held.selectAll()} as held join ${places} as place on place.id = held.location_id
  )`;
}

/** A new name or sticker is no difference, and a place or its rate only where tax was owed. */
function whatCounts(side: keyof Comparison): RawBuilder<unknown> {
  const row = sql.table(side);
  return sql`(
    ${row}.category, ${row}.cost_cents, ${row}.salvage_cents, ${row}.useful_life_years,
    ${row}.purchase_date, ${row}.disposed_on, ${row}.delete_reason, ${row}.proceeds_cents,
    case when ${row}.owed_use_tax then ${row}.location_id end,
    case when ${row}.owed_use_tax then ${row}.use_tax_rate end
  )`;
}

async function addUpAmounts(books: Books): Promise<Amounts> {
  const { totals } = await addUpBooks(books);
  const { gainCents } = await addUpDisposals(books);
  const { useTaxCents } = await addUpUseTax(books);
  return { ...totals, gainCents, useTaxCents };
}

/** A figure that is unknown is in no total, so here it counts as nothing. */
function effectOf(filed: Amounts | null, now: Amounts | null): Effect {
  function changeIn(amount: keyof Effect): number {
    return (now?.[amount] ?? 0) - (filed?.[amount] ?? 0);
  }
  return {
    depreciationCents: changeIn('depreciationCents'),
    bookValueCents: changeIn('bookValueCents'),
    gainCents: changeIn('gainCents'),
    useTaxCents: changeIn('useTaxCents'),
  };
}
