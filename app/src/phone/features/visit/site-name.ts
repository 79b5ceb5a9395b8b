import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';

export function siteName({ location }: { location: NamedLocation }): string {
  return fullPlaceName(location.accountName, location.name);
}
