import { wholeAddress } from '@tracking/domain/address';
import { pointOf } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { placeName } from './site-words.ts';

/** Opens the phone's maps. It is hidden for a location with neither a pin nor an address. */
export function DirectionsButton({ location }: { location: NamedLocation }): ReactNode {
  const { openDirections } = useDevice();
  const { lat, lng } = location;
  const address = wholeAddress(location);
  const name = placeName(location.accountName, location.name);
  if (address === null && pointOf(location) === null) return null;

  return (
    <Button
      label="Directions"
      icon={Navigation}
      variant="secondary"
      grows
      onPress={() => openDirections({ name, address, lat, lng })}
    />
  );
}
