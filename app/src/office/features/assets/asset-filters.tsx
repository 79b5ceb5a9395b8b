import { Group, Text } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { RecordFilter } from '../../ui/record-filter.tsx';
import { ACCOUNT_SOURCE, LOCATION_SOURCE } from '../../ui/record-sources.ts';
import { SearchField } from '../../ui/search-field.tsx';
import { assetViewSchema } from './asset-view.ts';
import { CountedFilter } from './counted-filter.tsx';
import { MoreFilters } from './more-filters.tsx';
import { ScannedSinceChips } from './scanned-since-chips.tsx';

/** Memoised, so that the rows do not wait for the filters to be drawn again. */
export const AssetFilters = memo(function AssetFilters(): ReactNode {
  const urlState = useUrlState(assetViewSchema);
  const { view, push, replace } = urlState;

  return (
    <Group gap="sm">
      <SearchField
        label="Search this list"
        placeholder="Name, code, serial, account or location"
        value={view.q}
        onSearch={(q) => replace({ q, code: undefined })}
      />
      <RecordFilter
        {...ACCOUNT_SOURCE}
        value={view.accountId}
        onChange={(accountId) => push({ accountId, locationId: undefined })}
      />
      <RecordFilter
        {...LOCATION_SOURCE}
        params={{ accountId: view.accountId }}
        value={view.locationId}
        onChange={(locationId) => push({ locationId })}
      />
      <CountedFilter by="category" urlState={urlState} />
      {(view.make ?? view.lacksMake) && (
        <FilterChip
          label="Make"
          isSet
          onClear={() => push({ make: undefined, lacksMake: undefined })}
        >
          <Text truncate>{view.make ? `Make: ${view.make}` : 'No make'}</Text>
        </FilterChip>
      )}
      <CountedFilter by="model" urlState={urlState} />
      <CountedFilter by="route" urlState={urlState} />
      {view.code && (
        <FilterChip label="Code" isSet onClear={() => push({ code: undefined })}>
          <Text truncate>Code: {view.code}</Text>
        </FilterChip>
      )}
      <ScannedSinceChips urlState={urlState} />
      <MoreFilters urlState={urlState} />
    </Group>
  );
});
