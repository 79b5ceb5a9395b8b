import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { Asset } from '@tracking/domain/schemas/asset';
import { NOT_IN_THE_FUTURE, type CalendarDate } from '@tracking/domain/time';
import type { Problems } from './decision.ts';

type DisposalFields = Pick<Asset, 'disposedOn' | 'deleteReason' | 'proceedsCents' | 'deleteNote'>;
export type Disposal = Required<DisposalFields>;

interface Dates extends Partial<DisposalFields> {
  purchaseDate?: CalendarDate | null;
  installedOn?: CalendarDate | null;
}

/** Null for an asset that is still held. */
export function disposalOf(values: Partial<DisposalFields>): Disposal | null {
  const { disposedOn, deleteReason, proceedsCents = null, deleteNote = null } = values;
  if (!disposedOn) return null;
  return { disposedOn, deleteReason: deleteReason ?? 'other', proceedsCents, deleteNote };
}

export function checkInstallDate(dates: Dates, today: CalendarDate): Problems {
  const { installedOn, purchaseDate, disposedOn } = dates;
  if (!installedOn) return {};
  if (installedOn > today) return { installedOn: NOT_IN_THE_FUTURE };
  if (purchaseDate && installedOn < purchaseDate) {
    return { installedOn: 'The date cannot be before the purchase date.' };
  }
  if (disposedOn && installedOn > disposedOn) {
    return { installedOn: 'The date cannot be after the disposal date.' };
  }
  return {};
}

export function checkServiceDate(
  { lastServicedOn }: { lastServicedOn?: CalendarDate | null },
  today: CalendarDate,
): Problems {
  const isAhead = Boolean(lastServicedOn && lastServicedOn > today);
  return isAhead ? { lastServicedOn: NOT_IN_THE_FUTURE } : {};
}

export function checkDisposal(dates: Dates, today: CalendarDate): Problems {
  const { disposedOn, deleteReason, proceedsCents, deleteNote, purchaseDate = null } = dates;
  if (deleteReason === 'mistake') {
    return { deleteReason: 'An asset that was entered by mistake is not imported.' };
  }
  if (disposedOn) return checkDisposalDate(disposedOn, purchaseDate, today);

  // Registers show proceeds of 0 for the assets that are still held.
  const speaksOfDisposal = Boolean(deleteReason ?? deleteNote) || Boolean(proceedsCents);
  return speaksOfDisposal ? { disposedOn: 'Give the date of this disposal.' } : {};
}
