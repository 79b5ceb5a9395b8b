import { Combobox, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tracking/domain/schemas/page';
import type { RowOf } from '@tracking/domain/schemas/replies';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import { useApiQuery } from '../store/use-api-query.ts';
import classes from './filters.module.css';
import { OptionsNote } from './options-note.tsx';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from './search-field.tsx';
import { useOnlyMatch } from './use-only-match.ts';

const OPTIONS_SHOWN = 8;

/** The lists that a record can be picked from. */
export type RecordRoute = '/accounts' | '/assets' | '/locations';

export interface RecordSource<Route extends RecordRoute> {
  /** What one record is, such as "Account". */
  label: string;
  route: Route;
  params?: object;
  /** A record that is not offered. */
  exceptId?: string;
  /** A second line that tells records of the same name apart. */
  detailOf: (item: RowOf<Route>) => ReactNode;
}

/** The inside of a combobox's dropdown: a search field, and the server's first few matches. */
export function RecordOptions<Route extends RecordRoute>({
  label,
  route,
  params,
  exceptId,
  detailOf,
}: RecordSource<Route>): ReactNode {
  const [text, setText] = useState('');
  const [q] = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const matches = useApiQuery(route, {
    params: { ...params, q, limit: OPTIONS_SHOWN },
    placeholderData: keepPreviousData,
  });
  const items = matches.data?.items.filter(({ id }) => id !== exceptId);
  const isUpToDate = q === text && !matches.isPlaceholderData;
  const handleKey = useOnlyMatch(text, isUpToDate ? items?.map(({ id }) => id) : undefined);

  const prompt = `Search ${label.toLowerCase()}s`;
  const note = noteOn(matches, items);
  return (
    <>
      <Combobox.Search
        aria-label={prompt}
        placeholder={prompt}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChange={({ target }) => setText(target.value)}
        onKeyDown={handleKey}
      />
      <Combobox.Options aria-label={`${label}s`}>
        {items?.map((item) => (
          <RecordOption key={item.id} value={item.id} name={item.name} detail={detailOf(item)} />
        ))}
      </Combobox.Options>
      <OptionsNote note={note} />
    </>
  );
}

interface RecordOptionProps {
  value: string;
  name: string;
  detail: ReactNode;
}

export function RecordOption({ value, name, detail }: RecordOptionProps): ReactNode {
  return (
    <Combobox.Option value={value} className={classes.option}>
      <Text size="sm" truncate>
        {name}
      </Text>
      <Text size="xs" truncate className={classes.detail}>
        {detail}
      </Text>
    </Combobox.Option>
  );
}

function noteOn(
  { data, error }: UseQueryResult<Page<unknown>>,
  items: unknown[] = [],
): string | null {
  if (error) return failureOf(error).message;
  if (!data) return 'Loading…';
  if (items.length === 0) return 'Nothing matches.';
  return data.nextCursor === null ? null : 'There are more. Type to narrow them down.';
}
