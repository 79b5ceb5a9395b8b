import type { LitAsset } from '@tracking/domain/schemas/asset';

/** A location as plain words, for a button or a confirmation. */
export function placeName(place: Pick<LitAsset, 'accountName' | 'locationName'>): string {
  return `${place.accountName ?? 'Storage'} · ${place.locationName}`;
}
