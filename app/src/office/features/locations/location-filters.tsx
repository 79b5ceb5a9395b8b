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

/** The Routes page links here with these. Each is offered only on a route, or while it is set. */
const STOP_FLAGS = [
  { name: 'due', label: 'Scan', yes: 'Due', no: 'Not due' },
  { name: 'visited', label: 'Visit', yes: 'Visited in time', no: 'Not visited in time' },
] as const;

/** No route has a blank name. */
const NO_ROUTE = { value: '', label: 'No route' };

export function LocationFilters({ urlState }: { urlState: UrlState<LocationView> }): ReactNode {
  const { view, push, replace } = urlState;
  const routes = new Set(useApiQuery('/locations/routes').data?.routes);
  if (view.route) routes.add(view.route);
  const stopFlags = STOP_FLAGS.filter(({ name }) => view.route ?? view[name]);

  function chooseRoute(route: string | undefined): void {
    if (route === NO_ROUTE.value) push({ route: undefined, lacksRoute: 'true' });
    else push({ route, lacksRoute: undefined });
  }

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
      {(routes.size > 0 || view.lacksRoute) && (
        <ChoiceFilter
          label="Route"
          choices={[...[...routes].map((route) => ({ value: route, label: route })), NO_ROUTE]}
          value={view.lacksRoute ? NO_ROUTE.value : view.route}
          onChange={chooseRoute}
        />
      )}
      {[...stopFlags, ...FLAGS].map(({ name, label, yes, no }) => (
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
