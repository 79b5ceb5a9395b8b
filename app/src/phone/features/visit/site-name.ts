import type { NamedLocation } from '../../store/cache/read-locations.ts';
import { placeName } from '../../ui/place-name.ts';

export function siteName({ location }: { location: NamedLocation }): string {
  return placeName(location.accountName, location.name);
}
