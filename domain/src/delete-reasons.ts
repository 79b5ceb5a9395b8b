import type { Asset } from './schemas/asset.ts';

export type DeleteReason = NonNullable<Asset['deleteReason']>;

export const DELETE_REASONS: { value: DeleteReason; label: string }[] = [
  { value: 'sold', label: 'Sold' },
  { value: 'scrapped', label: 'Scrapped' },
  { value: 'lost', label: 'Lost' },
  { value: 'other', label: 'Other' },
  { value: 'mistake', label: 'Entered by mistake' },
];

/** What became of a deleted asset. "Other" would say nothing by itself. */
export function describeDeletion(reason: DeleteReason): string {
  const choice = DELETE_REASONS.find(({ value }) => value === reason);
  return choice && reason !== 'other' ? choice.label : 'Written off';
}

export function consequenceOf(reason: DeleteReason): string {
  return reason === 'mistake'
    ? 'It leaves every report, past years too. Its history is kept, and its code becomes free.'
    : 'It stays in the tax years it was held. Its history is kept, and its code becomes free.';
}
