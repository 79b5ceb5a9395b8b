import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type {
  Difference,
  DifferencePage,
  DifferenceQuery,
  Effect,
} from '@tracking/domain/schemas/tax-filing';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { addUpBooks } from './add-up-books.ts';
import { addUpDisposals } from './add-up-disposals.ts';
import { addUpUseTax } from './add-up-use-tax.ts';
import { currentBooks, filedBooks, onlyAssets, type Books } from './books.ts';
import {
  byCode,
  findDifferingAssets,
  type Comparison,
  type DifferingAsset,
} from './find-differing.ts';
import { isFiled } from './read-filings.ts';
import { readTaxAssets } from './read-tax-assets.ts';

type Amounts = Record<keyof Effect, number | null>;

const positionSchema = z.tuple([sortKey, id]);

export async function listDifferences(
  db: Database,
  company: Company,
  { year, cursor, limit }: DifferenceQuery,
): Promise<DifferencePage> {
  const comparison = await openComparison(db, company, year);
  const differing = await findDifferingAssets(comparison);
  const page = toPage(pastCursor(differing, cursor), limit, (row) => [row.codeOrder, row.id]);
  if (differing.length === 0) {
    return { items: [], nextCursor: null, total: 0, effect: effectOf(null, null) };
  }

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

/** A payment since the filing is not a difference, so both sides count the use tax as unpaid. */
function beforePayments(books: Books): Books {
  const held = books.held
    .select(['companyId', 'year', 'id', 'locationId', 'code', 'codeOrder', 'name', 'searchText'])
    .select(['category', 'categoryId'])
    .select(['costCents', 'salvageCents', 'usefulLifeYears', 'purchaseDate'])
    .select(['disposedOn', 'deleteReason', 'proceedsCents', 'owedUseTax', 'useTaxPaidByNow'])
    .select(sql<boolean>`not owed_use_tax`.as('useTaxPaid'));
  return { ...books, held: books.db.selectFrom(held.as('held')) };
}

function pastCursor(differing: DifferingAsset[], cursor: string | undefined): DifferingAsset[] {
  if (!cursor) return differing;
  const [codeOrder, lastId] = decodeCursor(cursor, positionSchema);
  return differing.filter((asset) => byCode(asset, { codeOrder, id: lastId }) > 0);
}

async function addUpAmounts(books: Books): Promise<Amounts> {
  const [{ totals }, { gainCents }, { useTaxCents }] = await Promise.all([
    addUpBooks(books),
    addUpDisposals(books),
    addUpUseTax(books),
  ]);
  return { ...totals, gainCents, useTaxCents };
}

/** How much each amount has changed since the filing. An unknown one counts as 0, as in totals. */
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
