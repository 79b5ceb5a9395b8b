import { Group } from '@mantine/core';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { MapPins } from '@tracking/domain/schemas/map';
import { countOf } from '@tracking/domain/text';
import MapPinOff from 'lucide-react/icons/map-pin-off';
import Search from 'lucide-react/icons/search';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { StatusShape } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import { LocationFinder } from './location-finder.tsx';
import classes from './map-page.module.css';
import { mapViewSchema, NOTHING_CHOSEN } from './map-view.ts';
import { pinsWith } from './pins.ts';

const CHOICES = [undefined, 'green', 'yellow', 'red'] as const;

export function MapFilters({ pins, unpinnedCount }: MapPins): ReactNode {
  const { view, hrefWith, push } = useUrlState(mapViewSchema);

  function show(locationId: string): void {
    push({ locationId, assetId: undefined, status: undefined, at: undefined });
  }

  return (
    <Group gap="sm">
      <nav aria-label="Filter by worst light" className={classes.lights}>
        {CHOICES.map((status) => (
          <Link
            key={status ?? 'all'}
            href={hrefWith({ ...NOTHING_CHOSEN, status })}
            aria-current={status === view.status}
          >
            {status && <StatusShape status={status} />}
            {status ? STATUS_NAMES[status] : 'All'}{' '}
            <b>{pinsWith(status, pins).length.toLocaleString()}</b>
          </Link>
        ))}
      </nav>
      <LocationFinder label="Find a location" icon={Search} onChoose={show} />
      {unpinnedCount > 0 && (
        <LocationFinder
          label={`${countOf(unpinnedCount, 'location')} with no pin`}
          icon={MapPinOff}
          lacksPin
          onChoose={show}
        />
      )}
    </Group>
  );
}
