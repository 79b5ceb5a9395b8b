import { Text, Title } from '@mantine/core';
import { FIRST_LOCATION_NAME } from '@tracking/domain/place-name';
import type { Pin } from '@tracking/domain/schemas/map';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { StatusShape } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Spoken } from '../../ui/spoken.tsx';
import { useAreaInView } from './leaflet/use-area-in-view.ts';
import classes from './map-page.module.css';
import { mapViewSchema, NOTHING_CHOSEN } from './map-view.ts';
import { pinsWith, shortNameOf, worstFirst } from './pins.ts';

const MOST_LISTED = 100;

export function PlacesInView({ pins }: { pins: Pin[] }): ReactNode {
  const { view, hrefWith } = useUrlState(mapViewSchema);
  const { bounds } = useAreaInView();
  const inView = pinsWith(view.status, pins).filter(({ lat, lng }) => bounds.contains([lat, lng]));

  return (
    <section aria-label="Locations in view">
      <Title order={2} fz="sm" px="sm" pb="xs">
        {countOf(inView.length, 'location')} in view
      </Title>
      <ul className={classes.places}>
        {worstFirst(inView)
          .slice(0, MOST_LISTED)
          .map((pin) => (
            <li key={pin.id}>
              <Link
                href={hrefWith({ ...NOTHING_CHOSEN, locationId: pin.id })}
                aria-current={pin.id === view.locationId}
              >
                <PlaceRow pin={pin} />
              </Link>
            </li>
          ))}
      </ul>
      {inView.length > MOST_LISTED && (
        <Text size="xs" c="dimmed" p="sm">
          These are the worst {MOST_LISTED}. Zoom in to see the others.
        </Text>
      )}
    </section>
  );
}

function PlaceRow({ pin }: { pin: Pin }): ReactNode {
  const namesSite = pin.accountName !== null && pin.name !== FIRST_LOCATION_NAME;
  return (
    <>
      <span>{pin.status && <StatusShape status={pin.status} />}</span>
      <span>
        <Spoken>{pin.status ? STATUS_NAMES[pin.status] : 'No assets'}: </Spoken>
        {shortNameOf(pin)} {namesSite && <Muted>· {pin.name}</Muted>}
      </span>
    </>
  );
}
