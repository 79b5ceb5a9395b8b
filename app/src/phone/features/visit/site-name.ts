import type { NamedLocation } from '@tracking/domain/schemas/location';
import { placeName } from '../locations/site-words.ts';

export function siteName({ location }: { location: NamedLocation }): string {
  return placeName(location.accountName, location.name);
}
