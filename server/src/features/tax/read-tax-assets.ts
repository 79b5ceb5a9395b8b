import { bookYearOf, isDepreciable, type BookFigures } from '@tracking/domain/depreciation';
import { resultOfDisposal } from '@tracking/domain/disposal';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import { useTaxOn } from '@tracking/domain/use-tax';
import { assetRate, heldWithLocations, onlyAssets, type Books } from './books.ts';

type StoredFields = Omit<TaxAsset, keyof BookFigures | 'gainCents' | 'useTaxCents'>;

const UNKNOWN: Record<keyof BookFigures, null> = {
  openingCents: null,
  additionsCents: null,
  depreciationCents: null,
  disposalsCents: null,
  bookValueCents: null,
  accumulatedCents: null,
};

/** In the same order as `ids`. An asset that was not held in the year is left out. */
export async function readTaxAssets(books: Books, ids: string[]): Promise<TaxAsset[]> {
  const rows = await heldWithLocations(onlyAssets(books, ids))
    .select(['held.id', 'code', 'held.name', 'category'])
    .select(['purchaseDate', 'costCents', 'salvageCents', 'usefulLifeYears'])
    .select(['disposedOn', 'deleteReason', 'proceedsCents'])
    .select(['locationId', 'location.name as locationName', 'accountId', 'accountName'])
    .select([assetRate.as('useTaxRate'), 'useTaxPaid', 'useTaxPaidByNow'])
    .execute();

  const byId = new Map(rows.map((row) => [row.id, withFigures(row, books.year)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

function withFigures(asset: StoredFields, year: number): TaxAsset {
  const { disposedOn } = asset;
  const disposal = disposedOn === null ? null : resultOfDisposal({ ...asset, disposedOn });
  return {
    ...asset,
    ...(isDepreciable(asset) ? bookYearOf(asset, year) : UNKNOWN),
    proceedsCents: disposal?.proceedsCents ?? null,
    gainCents: disposal?.gainCents ?? null,
    useTaxCents: dueOn(asset),
  };
}

function dueOn({ useTaxPaid, costCents, useTaxRate }: StoredFields): number | null {
  if (useTaxPaid) return 0;
  return costCents === null || useTaxRate === null ? null : useTaxOn(costCents, useTaxRate);
}
