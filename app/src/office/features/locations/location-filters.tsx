import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { RecordFilter } from '../../ui/record-filter.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import { SearchField } from '../../ui/search-field.tsx';
import type { LocationView } from './location-view.ts';

const FLAGS = [
  { name: 'storage', label: 'Kind', yes: 'Storage and vehicles', no: 'Customer sites' },
  { name: 'lacksPin', label: 'Pin', yes: 'No pin', no: 'Pinned, or a vehicle' },
  { name: 'active', label: 'Status', yes: 'Active', no: 'Deactivated' },
] as const;

export function LocationFilters({ urlState }: { urlState: UrlState<LocationView> }): ReactNode {
  const { view, push, replace } = urlState;
  const routes = new Set(useApiQuery('/locations/routes').data?.routes);
  if (view.route) routes.add(view.route);

  return (
    <Group gap="sm">
      <SearchField
        label="Search this list"
        placeholder="Name, address or account"
        value={view.q}
        onSearch={(q) => replace({ q })}
      />
      <RecordFilter
        {...ACCOUNT_SOURCE}
        value={view.accountId}
        onChange={(accountId) => push({ accountId })}
      />
      {routes.size > 0 && (
        <ChoiceFilter
          label="Route"
          choices={[...routes].map((route) => ({ value: route, label: route }))}
          value={view.route}
          onChange={(route) => push({ route })}
        />
      )}
      {FLAGS.map(({ name, label, yes, no }) => (
        <ChoiceFilter
          key={name}
          label={label}
          choices={[
            { value: 'true', label: yes },
            { value: 'false', label: no },
          ]}
          value={view[name]}
          onChange={(value) => push({ [name]: value })}
        />
      ))}
    </Group>
  );
}
