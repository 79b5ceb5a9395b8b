import { describeDeletion } from '@tracking/domain/delete-reasons';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type { TaxAsset, TaxAssetQuery, TaxGroup } from '@tracking/domain/schemas/tax';
import { date, money, number, text, yesOrNo, type Column } from '../../exports/columns.ts';
import { rowsByIds } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import { CODE_AND_NAME, ACCOUNT_AND_LOCATION } from '../../exports/tables/shared-columns.ts';
import { openBooks } from '../books.ts';
import { listTaxAssetIds } from '../list-tax-assets.ts';
import { readTaxAssets } from '../read-tax-assets.ts';
import { allGaps, bookGaps, describeGaps, taxGaps } from './missing-figures.ts';
import { BOOK_FIGURES } from './roll-forward.ts';

/** Large, because each read goes through all the company's locations, even for a few assets. */
export const IDS_PER_READ = 2000;

const PURCHASE: Column<TaxAsset>[] = [
  ...CODE_AND_NAME,
  text(FIELD_LABELS.category, (asset) => asset.category),
  date(FIELD_LABELS.purchaseDate, (asset) => asset.purchaseDate),
  money(FIELD_LABELS.costCents, (asset) => asset.costCents),
];

const SALVAGE_AND_LIFE: Column<TaxAsset>[] = [
  money(FIELD_LABELS.salvageCents, (asset) => asset.salvageCents),
  number(FIELD_LABELS.usefulLifeYears, (asset) => asset.usefulLifeYears),
];

const DISPOSAL_DATE = date<TaxAsset>('Disposal date', (asset) => asset.disposedOn);
const PROCEEDS = money<TaxAsset>('Proceeds', (asset) => asset.proceedsCents);

const USE_TAX: Column<TaxAsset>[] = [
  ...ACCOUNT_AND_LOCATION,
  number(FIELD_LABELS.useTaxRate, (asset) => asset.useTaxRate),
  money('Use tax due', (asset) => asset.useTaxCents),
];

const DEPRECIATED: Column<TaxAsset>[] = [
  ...PURCHASE,
  ...SALVAGE_AND_LIFE,
  ...BOOK_FIGURES.map(([label, figure]) => money<TaxAsset>(label, (asset) => asset[figure])),
  DISPOSAL_DATE,
  ...USE_TAX,
  yesOrNo(FIELD_LABELS.useTaxPaid, (asset) => asset.useTaxPaid),
  text('Missing', (asset) => describeGaps(allGaps(asset))),
];

const DISPOSED: Column<TaxAsset>[] = [
  ...PURCHASE,
  DISPOSAL_DATE,
  text('Reason', ({ deleteReason }) => deleteReason && describeDeletion(deleteReason)),
  money('Accumulated depreciation', (asset) => asset.accumulatedCents),
  money('Book value at disposal', (asset) => asset.disposalsCents),
  PROCEEDS,
  money('Gain or loss', (asset) => asset.gainCents),
  ...ACCOUNT_AND_LOCATION,
  text('Missing', (asset) => describeGaps(bookGaps(asset))),
];

const UNPAID: Column<TaxAsset>[] = [
  ...PURCHASE,
  ...USE_TAX,
  money('Unpaid today', (asset) => (asset.useTaxPaidByNow ? 0 : asset.useTaxCents)),
  text('Missing', (asset) => describeGaps(taxGaps(asset))),
];

const MISSING_FIGURES: Column<TaxAsset>[] = [
  ...PURCHASE,
  ...SALVAGE_AND_LIFE,
  DISPOSAL_DATE,
  PROCEEDS,
  ...ACCOUNT_AND_LOCATION,
  text('Missing', (asset) => describeGaps(bookGaps(asset))),
];

const COLUMNS_OF: Record<TaxGroup, Column<TaxAsset>[]> = {
  added: DEPRECIATED,
  disposed: DISPOSED,
  unpaid: UNPAID,
  lacking: MISSING_FIGURES,
  lacksCost: MISSING_FIGURES,
  lacksDate: MISSING_FIGURES,
  lacksLife: MISSING_FIGURES,
  lacksProceeds: MISSING_FIGURES,
};

export async function taxAssetListing(
  { db, company }: ExportContext,
  { year, ...view }: Omit<TaxAssetQuery, keyof PageQuery>,
): Promise<Listing<TaxAsset>> {
  const books = await openBooks(db, company, year);
  const allIds = await listTaxAssetIds(books, view);
  return {
    columns: view.only ? COLUMNS_OF[view.only] : DEPRECIATED,
    rows: rowsByIds(allIds, (ids) => readTaxAssets(books, ids), IDS_PER_READ),
  };
}
