import type { FieldErrors } from './schemas/error.ts';
import { NOT_IN_THE_FUTURE, type CalendarDate } from './time.ts';

interface Figures {
  costCents?: number | null;
  salvageCents?: number;
  purchaseDate?: CalendarDate | null;
}

/** The checks that need more than one field, or today's date. Empty when all is well. */
export function checkAssetFigures(asset: Figures, today: CalendarDate): FieldErrors {
  const { costCents = null, salvageCents = 0, purchaseDate = null } = asset;
  const errors: FieldErrors = {};
  if (costCents !== null && salvageCents > costCents) {
    errors.salvageCents = 'Salvage value cannot be more than the cost.';
  }
  if (purchaseDate !== null && purchaseDate > today) {
    errors.purchaseDate = 'The purchase date cannot be in the future.';
  }
  return errors;
}

export function checkDisposalDate(
  disposedOn: CalendarDate,
  purchaseDate: CalendarDate | null,
  today: CalendarDate,
): FieldErrors {
  if (disposedOn > today) return { disposedOn: NOT_IN_THE_FUTURE };
  if (purchaseDate !== null && disposedOn < purchaseDate) {
    return { disposedOn: 'The date cannot be before the purchase date.' };
  }
  return {};
}

/** Why the asset cannot have moved on that day, or null if it can. */
export function checkMoveDate(
  { name, code, purchaseDate }: { name: string; code: string; purchaseDate: CalendarDate | null },
  movedOn: CalendarDate,
): string | null {
  if (purchaseDate === null || movedOn >= purchaseDate) return null;
  return `${name} ${code} was bought on ${purchaseDate}, and cannot have moved before then.`;
}
