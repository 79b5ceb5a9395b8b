import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { DirectionsButton } from '../locations/directions-button.tsx';

export function LocationActions({ location }: { location: NamedLocation }): ReactNode {
  const router = useRouter();
  return (
    <ButtonRow>
      <DirectionsButton location={location} />
      <Button
        label="Start visit"
        grows
        onPress={() => router.navigate(`/visit?locationId=${location.id}`)}
      />
    </ButtonRow>
  );
}
