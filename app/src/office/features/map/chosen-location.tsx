import { wholeAddress } from '@tracking/domain/address';
import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { pointOf, type Point } from '@tracking/domain/distance';
import { totalOfLights } from '@tracking/domain/light';
import { WORST_FIRST } from '@tracking/domain/light';
import { STORAGE } from '@tracking/domain/place-name';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { NonWorkingTag, StatusShape } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import { Muted } from '../../ui/muted.tsx';
import { accountPath, ASSET_LIST_PATH, locationPath } from '../../ui/paths.ts';
import { placeName } from '../../ui/place-name.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Popup } from './leaflet/popup.tsx';
import { FitBounds } from './leaflet/viewport.ts';
import { MapCard, NotLoaded } from './map-card.tsx';

interface ChosenLocationProps {
  id: string;
  needsFrame: boolean;
  /** Undefined for a member who may not move pins. */
  onEditPin?: (locationId: string, point: Point | null) => void;
  onClose: () => void;
}

export function ChosenLocation({
  id,
  needsFrame,
  onEditPin,
  onClose,
}: ChosenLocationProps): ReactNode {
  const { data: location, error } = useApiQuery('/locations/:id', { id });
  if (!location) return <NotLoaded thing="location" error={error} onClose={onClose} />;

  const pin = pointOf(location);
  if (pin === null) {
    return (
      <MapCard title={`${placeName(location)} has no pin`} onClose={onClose}>
        <Text size="sm" c="dimmed">
          {location.isVehicle
            ? 'It is a vehicle, so its assets are in place wherever they are scanned.'
            : 'The first scan there with a good position will set it.'}
        </Text>
        {onEditPin && !location.isVehicle && (
          <Button size="xs" onClick={() => onEditPin(id, null)}>
            Place the pin
          </Button>
        )}
      </MapCard>
    );
  }

  return (
    <>
      {needsFrame && <FitBounds points={[pin]} />}
      <Popup point={pin} label={placeName(location)} onClose={onClose}>
        <Stack gap={2}>
          <Anchor component={Link} href={locationPath(id)} fw={600}>
            {location.name}
          </Anchor>
          {location.accountId ? (
            <QuietLink href={accountPath(location.accountId)}>{location.accountName}</QuietLink>
          ) : (
            STORAGE
          )}
          {wholeAddress(location) && <Muted>{wholeAddress(location)}</Muted>}
        </Stack>
        {location.active ? <AssetsByLight locationId={id} /> : <Muted>Deactivated</Muted>}
        {onEditPin && (
          <Button variant="default" size="xs" w="fit-content" onClick={() => onEditPin(id, pin)}>
            Move the pin
          </Button>
        )}
      </Popup>
    </>
  );
}

function NonWorkingCount({ locationId }: { locationId: string }): ReactNode {
  const filter = { locationId, working: 'false' };
  const { data: counts } = useApiQuery('/assets/counts', { params: filter });
  const count = counts ? totalOfLights(counts) : 0;
  if (count === 0) return null;

  return (
    <QuietLink href={hrefOf(ASSET_LIST_PATH, filter)}>
      <NonWorkingTag count={count} />
    </QuietLink>
  );
}

function AssetsByLight({ locationId }: { locationId: string }): ReactNode {
  const { data: counts, isError } = useApiQuery('/assets/counts', {
    params: { locationId },
  });
  if (!counts) return <Muted>{isError ? 'Its assets did not load.' : 'Loading…'}</Muted>;

  const statuses = WORST_FIRST.filter((status) => counts[status] > 0);
  if (statuses.length === 0) return <Muted>No assets</Muted>;
  return (
    <Group gap="xs">
      <NonWorkingCount locationId={locationId} />
      {statuses.map((status) => (
        <QuietLink key={status} href={hrefOf(ASSET_LIST_PATH, { locationId, status })}>
          <Tag status={status}>
            <StatusShape status={status} />
            {counts[status].toLocaleString()} {status}
          </Tag>
        </QuietLink>
      ))}
    </Group>
  );
}
