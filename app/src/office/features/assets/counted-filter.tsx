import { Combobox, Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { LACKS_FILTER_OF, type CountedField } from '@tracking/domain/counted-fields';
import type { ValueCounts } from '@tracking/domain/schemas/value-counts';
import { matchesSearch, searchTextOf } from '@tracking/domain/search';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import type { UrlState } from '../../store/use-url-state.ts';
import { ComboboxFilter } from '../../ui/combobox-filter.tsx';
import classes from '../../ui/filters.module.css';
import { OptionsNote } from '../../ui/options-note.tsx';
import { useOnlyMatch } from '../../ui/use-only-match.ts';
import type { AssetView } from './asset-view.ts';

const WORDS = {
  category: { label: 'Category', plural: 'categories' },
  model: { label: 'Model', plural: 'models' },
  route: { label: 'Route', plural: 'routes' },
};

/** The option for the assets that have no value. Values are trimmed, so none is like it. */
const NO_VALUE = ' ';

interface CountedFilterProps {
  by: CountedField;
  urlState: UrlState<AssetView>;
}

/** Offers each value that the other filters leave, with its number of assets. */
export function CountedFilter({ by, urlState: { view, push } }: CountedFilterProps): ReactNode {
  const lacks = LACKS_FILTER_OF[by];

  function choose(value: string | undefined): void {
    if (value === NO_VALUE) push({ [by]: undefined, [lacks]: 'true' });
    else push({ [by]: value, [lacks]: undefined });
  }

  return (
    <ComboboxFilter
      label={WORDS[by].label}
      chosenName={view[lacks] ? 'None' : view[by]}
      onChange={choose}
    >
      <CountedOptions by={by} view={view} />
    </ComboboxFilter>
  );
}

interface CountedOptionsProps {
  by: CountedField;
  view: AssetView;
}

function CountedOptions({ by, view }: CountedOptionsProps): ReactNode {
  const [text, setText] = useState('');
  const counts = useApiQuery('/assets/value-counts', { params: { ...view, sort: undefined, by } });

  const options = (counts.data?.items ?? [])
    .map(({ value, count }) => ({ value: value ?? NO_VALUE, name: value ?? `No ${by}`, count }))
    .filter(({ name }) => matchesSearch(searchTextOf([name]), text));
  const handleKey = useOnlyMatch(text, counts.data && options.map(({ value }) => value));
  const prompt = `Search ${WORDS[by].plural}`;
  const note = noteOn(counts, options.length);

  return (
    <>
      <Combobox.Search
        aria-label={prompt}
        placeholder={prompt}
        value={text}
        onChange={({ target }) => setText(target.value)}
        onKeyDown={handleKey}
      />
      <Combobox.Options aria-label={WORDS[by].label} className={classes.longList}>
        {options.map(({ value, name, count }) => (
          <Combobox.Option key={value} value={value} className={classes.option}>
            <Group justify="space-between" wrap="nowrap">
              <Text size="sm" miw={0}>
                {name}
              </Text>
              <Text size="sm" flex="none" className={classes.detail}>
                {count.toLocaleString()}
              </Text>
            </Group>
          </Combobox.Option>
        ))}
      </Combobox.Options>
      <OptionsNote note={note} />
    </>
  );
}

function noteOn({ data, error }: UseQueryResult<ValueCounts>, shownCount: number): string | null {
  if (error) return failureOf(error).message;
  if (!data) return 'Loading…';
  if (data.hasMore) return 'The rarest are left out. Search the list to find them.';
  return shownCount === 0 ? 'Nothing matches.' : null;
}
