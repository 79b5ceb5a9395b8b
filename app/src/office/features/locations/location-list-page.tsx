import { Stack } from '@mantine/core';
import MapPin from 'lucide-react/icons/map-pin';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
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

  return (
    <>
      <PageHeader title="Locations">
        <RefreshButton />
        <AddLocationButton />
      </PageHeader>
      <Stack gap="md">
        <LocationFilters urlState={urlState} />
        <PagedTable
          {...locationTable({ showsAccount: true })}
          list={list}
          empty={
            isFiltered ? <NoMatch things="locations" clearHref="/locations" /> : <NoLocations />
          }
        />
      </Stack>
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
