import { Stack } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { CountedLocation } from '@tracking/domain/schemas/location';
import MapPin from 'lucide-react/icons/map-pin';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSelection } from '../../store/use-selection.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { placeName } from '../../ui/place-name.ts';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { RouteSelectionBar } from '../delivery-routes/route-selection-bar.tsx';
import { UploadListButton } from '../import/upload-list-button.tsx';
import { AddLocationButton } from './add-location-button.tsx';
import { locationTable } from './location-columns.tsx';
import { LocationFilters } from './location-filters.tsx';
import { locationViewSchema } from './location-view.ts';

export default function LocationListPage(): ReactNode {
  const urlState = useUrlState(locationViewSchema);
  const { sort, ...filter } = urlState.view;
  const active = filter.active ?? 'true';
  const list = usePagedList('/locations/counts', { ...filter, active, sort });
  const isFiltered = Object.values(filter).some(Boolean);

  const { member } = useIdentity();
  const selection = useSelection<CountedLocation>();
  const table = locationTable({ showsAccount: true });
  const checkboxes = { page: list.query.data?.items ?? [], selection, nameOf: placeName };

  return (
    <>
      <PageHeader title="Locations">
        <RefreshButton />
        <AddLocationButton />
      </PageHeader>
      <Stack gap="md">
        <LocationFilters urlState={urlState} />
        <PagedTable
          {...(can(member, 'editLocations') ? withCheckboxes(table, checkboxes) : table)}
          list={list}
          empty={
            isFiltered ? <NoMatch things="locations" clearHref="/locations" /> : <NoLocations />
          }
        />
      </Stack>
      {selection.rows.length > 0 && <RouteSelectionBar selection={selection} />}
    </>
  );
}

function NoLocations(): ReactNode {
  return (
    <Empty
      icon={MapPin}
      title="No active locations"
      description="Every asset is assigned to a customer's site or to your own storage."
    >
      <UploadListButton kind="locations" />
    </Empty>
  );
}
