import type { DeleteReason } from './delete-reasons.ts';
import { bookYearOf, isDepreciable, type PartlyKnown } from './depreciation.ts';
import { yearOf, type CalendarDate } from './time.ts';

interface Disposed extends PartlyKnown {
  disposedOn: CalendarDate;
  deleteReason: DeleteReason | null;
  proceedsCents: number | null;
}

/** Each is null where a figure that it needs is unknown. */
export interface DisposalResult {
  proceedsCents: number | null;
  valueCents: number | null;
  /** A loss is negative. */
  gainCents: number | null;
}

export function resultOfDisposal(asset: Disposed): DisposalResult {
  // A sale brought something in, though nobody said how much. Scrapping or losing did not.
  const proceedsCents = asset.proceedsCents ?? (asset.deleteReason === 'sold' ? null : 0);
  if (!isDepreciable(asset)) return { proceedsCents, valueCents: null, gainCents: null };

  const valueCents = bookYearOf(asset, yearOf(asset.disposedOn)).disposalsCents;
  const gainCents = proceedsCents === null ? null : proceedsCents - valueCents;
  return { proceedsCents, valueCents, gainCents };
}
