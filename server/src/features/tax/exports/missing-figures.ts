import type { TaxAsset } from '@tracking/domain/schemas/tax';

/** Whether each value that a row needs is missing, by the value's label. */
export type Gaps = Record<string, boolean>;

/** Says why some of a row's cells are empty, as in "Cost; Useful life". */
export function describeGaps(gaps: Gaps): string {
  return Object.keys(gaps)
    .filter((fact) => gaps[fact])
    .join('; ');
}

export function purchaseGaps(asset: Pick<TaxAsset, 'costCents' | 'purchaseDate'>): Gaps {
  return { Cost: asset.costCents === null, 'Purchase date': asset.purchaseDate === null };
}

export function bookGaps(asset: TaxAsset): Gaps {
  return {
    ...purchaseGaps(asset),
    'Useful life': asset.usefulLifeYears === null,
    Proceeds: asset.disposedOn !== null && asset.proceedsCents === null,
  };
}

export function taxGaps(asset: TaxAsset): Gaps {
  return { ...purchaseGaps(asset), 'Use-tax rate': !asset.useTaxPaid && asset.useTaxRate === null };
}

export function allGaps(asset: TaxAsset): Gaps {
  return { ...bookGaps(asset), ...taxGaps(asset) };
}
