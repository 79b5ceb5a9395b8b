import { Checkbox, Group, Stack, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { can } from '@tracking/domain/permissions';
import { type ReactNode } from 'react';
import { z } from 'zod';
import { useIdentity } from '../../store/use-identity.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useSelection } from '../../store/use-selection.ts';
import { PagedTable } from '../../ui/paged-table.tsx';
import { placeName } from '../../ui/place-name.ts';
import { MAX_SEARCH_LENGTH, SearchField } from '../../ui/search-field.tsx';
import { NoMatch } from '../../ui/states.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { JurisdictionFilters } from './jurisdiction-filters.tsx';
import { RateActions, type SelectedRate } from './rate-actions.tsx';
import { RATE_TABLE } from './rate-columns.tsx';

const param = z.string().max(100).optional().catch(undefined);

const rateViewSchema = z.object({
  // The list is a tab of Settings and a part of the tax report. These keep it on its page.
  tab: param,
  year: param,
  part: param,
  state: param,
  county: param,
  city: param,
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  unset: z.literal('true').optional().catch(undefined),
});

const NO_FILTER = {
  q: undefined,
  unset: undefined,
  state: undefined,
  county: undefined,
  city: undefined,
};

export function RateList(): ReactNode {
  const { view, hrefWith, push, replace } = useUrlState(rateViewSchema);
  const canChange = can(useIdentity().member, 'administer');
  const { q, unset, state, county, city } = view;
  const filter = { q, unset, state, county, city };
  const list = usePagedList('/use-tax-rates', filter);
  const counts = useApiQuery('/use-tax-rates/counts', {
    params: filter,
    placeholderData: keepPreviousData,
  });
  const total = counts.isPlaceholderData ? undefined : counts.data?.all;
  const noneHasRate = unset !== undefined || (total !== undefined && counts.data?.unset === total);

  const page = list.query.data?.items ?? [];
  const selection = useSelection<SelectedRate>();
  // A new filter drops the selection, so that no rate is set on rows that it has hidden.
  useDidUpdate(selection.clear, [q, unset, state, county, city]);

  return (
    <Stack gap="md">
      <Text size="sm" c="dimmed" maw="50rem">
        Use tax is an asset’s cost times the rate of its location on the day it was bought.
        {canChange && ' Choose a state, county or city to set all its locations at once.'}
      </Text>
      <Group gap="md">
        <SearchField
          label="Search locations"
          placeholder="Location, account or address"
          value={view.q}
          onSearch={(q) => replace({ q })}
        />
        <JurisdictionFilters filter={{ state, county, city }} onChange={push} />
        <Checkbox
          label={`Only those with no rate (${counts.data?.unset.toLocaleString() ?? '…'})`}
          size="xs"
          radius={4}
          checked={view.unset !== undefined}
          onChange={({ target }) => push({ unset: target.checked ? 'true' : undefined })}
        />
      </Group>
      {canChange && !list.isEmpty && (
        <RateActions
          key={JSON.stringify(filter)}
          filter={filter}
          total={total}
          noneHasRate={noneHasRate}
          selection={selection}
        />
      )}
      <PagedTable
        {...(canChange
          ? withCheckboxes(RATE_TABLE, { page, selection, nameOf: placeName })
          : RATE_TABLE)}
        list={list}
        total={total}
        empty={<NoMatch things="locations" clearHref={hrefWith(NO_FILTER)} />}
      />
    </Stack>
  );
}
