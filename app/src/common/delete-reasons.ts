import type { Asset } from '@tracking/domain/schemas/asset';

export type DeleteReason = NonNullable<Asset['deleteReason']>;

export const DELETE_REASONS: { value: DeleteReason; label: string }[] = [
  { value: 'sold', label: 'Sold' },
  { value: 'scrapped', label: 'Scrapped' },
  { value: 'lost', label: 'Lost' },
  { value: 'other', label: 'Other' },
  { value: 'mistake', label: 'Entered by mistake' },
];

export function consequenceOf(reason: DeleteReason): string {
  return reason === 'mistake'
    ? 'It leaves every report, past years too. Its history is kept, and its code becomes free.'
    : 'It stays in the tax years it was held. Its history is kept, and its code becomes free.';
}
