import { Checkbox, Group, Stack, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useSelection } from '../../store/use-selection.ts';
import { PagedTable } from '../../ui/paged-table.tsx';
import { placeName } from '../../ui/place-name.ts';
import { MAX_SEARCH_LENGTH, SearchField } from '../../ui/search-field.tsx';
import { NoMatch } from '../../ui/states.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { RateActions } from './rate-actions.tsx';
import { RATE_TABLE } from './rate-columns.tsx';

const rateViewSchema = z.object({
  tab: z.literal('rates').catch('rates'),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  unset: z.literal('true').optional().catch(undefined),
});

export function RateList(): ReactNode {
  const { view, hrefWith, push, replace } = useUrlState(rateViewSchema);
  const filter = { q: view.q, unset: view.unset };
  const list = usePagedList('/use-tax-rates', filter);
  const counts = useApiQuery('/use-tax-rates/counts', {
    params: filter,
    placeholderData: keepPreviousData,
  });
  const total = counts.isPlaceholderData ? undefined : counts.data?.all;

  const page = list.query.data?.items ?? [];
  const selection = useSelection();
  // A new filter drops the selection, so that no rate is set on rows that it has hidden.
  useDidUpdate(selection.clear, [view.q, view.unset]);

  return (
    <Stack gap="md">
      <Text size="sm" c="dimmed" maw="50rem">
        Use tax is an asset’s cost times the rate of its location. Search for a town or a postal
        code to set all its locations at once.
      </Text>
      <Group gap="md">
        <SearchField
          label="Search locations"
          placeholder="Location, account or address"
          value={view.q}
          onSearch={(q) => replace({ q })}
        />
        <Checkbox
          label={`Only those with no rate (${counts.data?.unset.toLocaleString() ?? '…'})`}
          size="xs"
          radius={4}
          checked={view.unset !== undefined}
          onChange={({ target }) => push({ unset: target.checked ? 'true' : undefined })}
        />
      </Group>
      {!list.isEmpty && (
        <RateActions
          key={JSON.stringify(filter)}
          filter={filter}
          total={total}
          selection={selection}
        />
      )}
      <PagedTable
        {...withCheckboxes(RATE_TABLE, { page, selection, nameOf: placeName })}
        list={list}
        total={total}
        empty={
          <NoMatch things="locations" clearHref={hrefWith({ q: undefined, unset: undefined })} />
        }
      />
    </Stack>
  );
}
