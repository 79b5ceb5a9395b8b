import { formatDate } from './formats.ts';
import type { Asset } from './schemas/asset.ts';
import type { CalendarDate } from './time.ts';

export type DeleteReason = NonNullable<Asset['deleteReason']>;

export const DELETE_REASONS: { value: DeleteReason; label: string }[] = [
  { value: 'sold', label: 'Sold' },
  { value: 'scrapped', label: 'Scrapped' },
  { value: 'lost', label: 'Lost' },
  { value: 'stolen', label: 'Stolen' },
  { value: 'other', label: 'Other' },
  { value: 'mistake', label: 'Entered by mistake' },
];

/** An asset written off for one of these is still the company's, and wanted back. */
export const LOST_OR_STOLEN: DeleteReason[] = ['lost', 'stolen'];

const WHAT_HAPPENED: Record<DeleteReason, string> = {
  sold: 'sold',
  scrapped: 'scrapped',
  lost: 'written off as lost',
  stolen: 'written off as stolen',
  other: 'written off',
  mistake: 'deleted as a mistake',
};

/** To follow "It was": "written off as lost on Mar 1, 2026". */
export function describeWriteOff(
  reason: DeleteReason,
  disposedOn: CalendarDate | null,
  locale?: string,
): string {
  if (disposedOn === null) return WHAT_HAPPENED[reason];
  return `${WHAT_HAPPENED[reason]} on ${formatDate(disposedOn, locale)}`;
}

/** What became of a deleted asset. "Other" would say nothing by itself. */
export function describeDeletion(reason: DeleteReason): string {
  const choice = DELETE_REASONS.find(({ value }) => value === reason);
  return choice && reason !== 'other' ? choice.label : 'Written off';
}

export function consequenceOf(reason: DeleteReason, subject = 'It'): string {
  return reason === 'mistake'
    ? `${subject} leaves every report, past years too. Its history is kept, and its code becomes free.`
    : `${subject} stays in the tax years it was held. Its history is kept, and its code becomes free.`;
}
