import { wholeAddress } from '@tracking/domain/address';
import { pointOf } from '@tracking/domain/distance';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';

export function LocationActions({ location }: { location: NamedLocation }): ReactNode {
  const router = useRouter();
  const { openDirections } = useDevice();
  const { id, lat, lng } = location;
  const address = wholeAddress(location);
  const name = fullPlaceName(location.accountName, location.name);
  const canBeFound = address !== null || pointOf(location) !== null;

  return (
    <ButtonRow>
      {canBeFound && (
        <Button
          label="Directions"
          icon={Navigation}
          variant="secondary"
          grows
          onPress={() => openDirections({ name, address, lat, lng })}
        />
      )}
      <Button
        label="Start visit"
        grows
        onPress={() => router.navigate(`/visit?locationId=${id}`)}
      />
    </ButtonRow>
  );
}
