import type { BookFigures } from '@tracking/domain/depreciation';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { YearQuery } from '@tracking/domain/schemas/tax';
import type { BookTotals, TaxReport } from '@tracking/domain/schemas/tax-report';
import { money, number, text, type Column } from '../../exports/columns.ts';
import { knownSum, partlyKnownSum } from '../../exports/known-sum.ts';
import { rowsOf } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import { addUpBooks } from '../add-up-books.ts';
import { openBooks } from '../books.ts';

type CategoryTotals = TaxReport['categories'][number];

/** In the order in which they add up. */
export const BOOK_FIGURES: [label: string, figure: keyof BookFigures][] = [
  ['Opening book value', 'openingCents'],
  ['Additions', 'additionsCents'],
  ['Depreciation', 'depreciationCents'],
  ['Disposals', 'disposalsCents'],
  ['Closing book value', 'bookValueCents'],
  ['Accumulated depreciation', 'accumulatedCents'],
];

export const CATEGORY_TOTALS: Column<CategoryTotals>[] = [
  text(FIELD_LABELS.category, (totals) => totals.category ?? 'No category'),
  number('Assets', (totals) => totals.assetCount),
  money(FIELD_LABELS.costCents, (totals) => partlyKnownSum(totals.costCents, totals)),
  ...BOOK_FIGURES.map(([label, figure]) =>
    money<BookTotals>(label, (totals) => knownSum(totals[figure], totals)),
  ),
  number('Assets missing figures', (totals) => totals.lackingCount),
  money('Their known cost', (totals) => totals.lackingCostCents || null),
];

export async function rollForwardListing(
  { db, company }: ExportContext,
  { year }: YearQuery,
): Promise<Listing<CategoryTotals>> {
  const { categories } = await addUpBooks(await openBooks(db, company, year));
  return { columns: CATEGORY_TOTALS, rows: rowsOf(categories) };
}
