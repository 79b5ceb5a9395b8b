import { Button, Text } from '@mantine/core';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { MapCard } from './map-card.tsx';

export function NoPins({ status }: { status: Status | undefined }): ReactNode {
  if (status === undefined) {
    return (
      <MapCard title="No location has a pin yet">
        <Text size="sm" c="dimmed">
          Scan an asset where it stands, and its location appears here.
        </Text>
      </MapCard>
    );
  }
  return (
    <MapCard title={`No pin is ${status}`}>
      <Button component={Link} href="/map" variant="default" size="xs">
        Show all locations
      </Button>
    </MapCard>
  );
}
