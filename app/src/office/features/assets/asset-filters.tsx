import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Address } from '../../store/use-address.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { RecordFilter } from '../../ui/record-filter.tsx';
import { ACCOUNT_SOURCE, LOCATION_SOURCE } from '../../ui/record-sources.ts';
import { SearchField } from '../../ui/search-field.tsx';
import type { AssetView } from './asset-view.ts';
import { MoreFilters } from './more-filters.tsx';

export function AssetFilters({ address }: { address: Address<AssetView> }): ReactNode {
  const { view, go, amend } = address;

  return (
    <Group gap="sm">
      <SearchField
        label="Search this list"
        placeholder="Name, code, serial, account or location"
        value={view.q}
        onSearch={(q) => amend({ q, code: undefined })}
      />
      <RecordFilter
        {...ACCOUNT_SOURCE}
        value={view.accountId}
        onChange={(accountId) => go({ accountId, locationId: undefined })}
      />
      <RecordFilter
        {...LOCATION_SOURCE}
        params={{ accountId: view.accountId }}
        value={view.locationId}
        onChange={(locationId) => go({ locationId })}
      />
      {view.code && (
        <FilterChip label="Code" isSet onClear={() => go({ code: undefined })}>
          <Text truncate>Code: {view.code}</Text>
        </FilterChip>
      )}
      <MoreFilters address={address} />
    </Group>
  );
}
