import { Group, Text } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import type { Address } from '../../store/use-address.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { RecordFilter } from '../../ui/record-filter.tsx';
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
      <RecordFilter<Account>
        label="Account"
        path="/accounts"
        detailOf={(account) => account.customerNumber}
        value={view.accountId}
        onChange={(accountId) => go({ accountId, locationId: undefined })}
      />
      <RecordFilter<NamedLocation>
        label="Location"
        path="/locations"
        params={{ accountId: view.accountId }}
        detailOf={(location) => location.accountName ?? 'Storage'}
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
