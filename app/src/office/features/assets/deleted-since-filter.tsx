import { Text } from '@mantine/core';
import { MINUTE_MS } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { CompanyTime } from '../../ui/company-time.tsx';
import { FilterChip } from '../../ui/filter-chip.tsx';
import type { AssetView } from './asset-view.ts';

const HOURS_AGO = [
  { value: '1', label: 'In the past hour' },
  { value: '24', label: 'In the past 24 hours' },
  { value: '168', label: 'In the past 7 days' },
  { value: '720', label: 'In the past 30 days' },
];

/** Tells a wrong deletion apart from the assets that were sold or scrapped before it. */
export function DeletedSinceFilter({ urlState }: { urlState: UrlState<AssetView> }): ReactNode {
  const { view, push } = urlState;

  function choose(hours: string | undefined): void {
    const since = new Date(Date.now() - Number(hours) * 60 * MINUTE_MS);
    push({ deletedSince: since.toISOString() });
  }

  if (view.deletedSince === undefined) {
    return <ChoiceFilter label="When" choices={HOURS_AGO} value={undefined} onChange={choose} />;
  }
  return (
    <FilterChip label="When" isSet onClear={() => push({ deletedSince: undefined })}>
      <Text>
        Since <CompanyTime instant={view.deletedSince} />
      </Text>
    </FilterChip>
  );
}
