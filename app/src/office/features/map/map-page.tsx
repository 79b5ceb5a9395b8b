import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { LeafletMap } from './leaflet/leaflet-map.tsx';
import { MapContents } from './map-contents.tsx';
import { MapFilters } from './map-filters.tsx';
import classes from './map-page.module.css';
import { mapViewSchema, NOTHING_CHOSEN } from './map-view.ts';
import { MapboxTiles } from './mapbox-tiles.tsx';
import { PlacesInView } from './places-in-view.tsx';

export default function MapPage(): ReactNode {
  const { hrefWith } = useUrlState(mapViewSchema);

  return (
    <div className={classes.page}>
      <PageHeader title="Map">
        <Button
          component={Link}
          href={hrefWith({ ...NOTHING_CHOSEN, at: undefined })}
          variant="default"
          size="xs"
        >
          Fit all pins
        </Button>
        <RefreshButton />
      </PageHeader>
      <CompanyMap />
    </div>
  );
}

function CompanyMap(): ReactNode {
  const settings = useApiQuery('/map/settings');
  const locations = useApiQuery('/map/pins');
  const misplaced = useApiQuery('/map/sightings');

  const error = settings.error ?? locations.error ?? misplaced.error;
  if (!settings.data || !locations.data || !misplaced.data) {
    return error ? <Failed title="The map did not load" error={error} /> : <Loading />;
  }

  const { mapboxToken } = settings.data;
  return (
    <div className={classes.body}>
      <MapFilters {...locations.data} />
      <LeafletMap label="Map of locations" beside={<PlacesInView pins={locations.data.pins} />}>
        {mapboxToken !== null && <MapboxTiles token={mapboxToken} />}
        <MapContents pins={locations.data.pins} sightings={misplaced.data.sightings} />
      </LeafletMap>
      <Text size="xs" c="dimmed">
        A pin shows the worst light at its location, or in its group. A line leads to where a
        misplaced asset was seen.
        {mapboxToken === null && ' Whoever runs your server can turn on streets.'}
      </Text>
    </div>
  );
}
