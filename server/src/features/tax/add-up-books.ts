import { bookValueOn, bookYearOf, isDepreciable } from '@tracking/domain/depreciation';
import type { Company } from '@tracking/domain/schemas/company';
import type { BookTotals, BookValue, TaxReport } from '@tracking/domain/schemas/tax-report';
import { yearOf, type CalendarDate } from '@tracking/domain/time';
import { compareNames } from '@tracking/domain/sort-order';
import type { Database } from '../../db/database.ts';
import { currentBooks, type Books } from './books.ts';
import { readFigures, type Figures } from './read-figures.ts';
import { sumFields } from './sum-fields.ts';

const ZERO_TOTALS: BookTotals = {
  assetCount: 0,
  costCents: 0,
  salvageCents: 0,
  openingCents: 0,
  additionsCents: 0,
  depreciationCents: 0,
  disposalsCents: 0,
  bookValueCents: 0,
  accumulatedCents: 0,
  lackingCount: 0,
  lackingCostCents: 0,
};

export async function addUpBooks(books: Books): Promise<Pick<TaxReport, 'totals' | 'categories'>> {
  const byCategory = new Map<string | null, BookTotals>();
  for (const asset of await readFigures(books.held)) {
    const totals = byCategory.get(asset.category) ?? { ...ZERO_TOTALS };
    byCategory.set(asset.category, totals);
    addAsset(totals, asset, books.year);
  }

  const categories = [...byCategory].map(([category, totals]) => ({ category, ...totals }));
  return { totals: sumFields(ZERO_TOTALS, categories), categories: categories.sort(byName) };
}

export async function getBookValue(
  db: Database,
  company: Company,
  today: CalendarDate,
): Promise<BookValue> {
  const { held } = currentBooks(db, company, yearOf(today));

  const total = { bookValueCents: 0, assetCount: 0, lackingCount: 0 };
  for (const asset of await readFigures(held.where('disposedOn', 'is', null))) {
    total.assetCount += 1;
    if (isDepreciable(asset)) total.bookValueCents += bookValueOn(asset, today);
    else total.lackingCount += 1;
  }
  return total;
}

function addAsset(totals: BookTotals, asset: Figures, year: number): void {
  totals.assetCount += 1;
  totals.costCents += asset.costCents ?? 0;
  totals.salvageCents += asset.salvageCents;
  if (!isDepreciable(asset)) {
    totals.lackingCount += 1;
    totals.lackingCostCents += asset.costCents ?? 0;
    return;
  }

  const figures = bookYearOf(asset, year);
  totals.openingCents += figures.openingCents;
  totals.additionsCents += figures.additionsCents;
  totals.depreciationCents += figures.depreciationCents;
  totals.disposalsCents += figures.disposalsCents;
  totals.bookValueCents += figures.bookValueCents;
  totals.accumulatedCents += figures.accumulatedCents;
}

/** Assets with no category come last. */
function byName(one: { category: string | null }, other: { category: string | null }): number {
  if (one.category === null) return 1;
  if (other.category === null) return -1;
  return compareNames(one.category, other.category);
}
