import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { FilterChip } from '../../ui/filter-chip.tsx';
import type { AssetView } from './asset-view.ts';

const FILTERS = [
  { field: 'scannedSince', label: 'Scanned since' },
  { field: 'notScannedSince', label: 'Not scanned since' },
] as const;

/** Only a link from the Routes page sets these. */
export function ScannedSinceChips({ urlState }: { urlState: UrlState<AssetView> }): ReactNode {
  return FILTERS.map(({ field, label }) => {
    const since = urlState.view[field];
    if (since === undefined) return null;
    return (
      <FilterChip
        key={field}
        label={label}
        isSet
        onClear={() => urlState.push({ [field]: undefined })}
      >
        <Text>
          {label} <CompanyTime instant={since} dateOnly />
        </Text>
      </FilterChip>
    );
  });
}
