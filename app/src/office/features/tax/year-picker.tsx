import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { taxViewSchema } from './tax-view.ts';

export function YearPicker({ year, thisYear }: { year: number; thisYear: number }): ReactNode {
  const { push } = useUrlState(taxViewSchema);
  const { data } = useApiQuery('/tax/years');
  const filedYears = data?.filings.map((filing) => filing.year) ?? [];
  const firstYear = Math.min(year, thisYear - 1, data?.firstYear ?? year, ...filedYears);

  const choices = [];
  for (let choice = Math.max(year, thisYear); choice >= firstYear; choice--) {
    const mark = filedYears.includes(choice) ? ' (filed)' : '';
    choices.push({ value: String(choice), label: `${choice}${mark}` });
  }

  return (
    <NativeSelect
      aria-label="Year"
      data={choices}
      value={String(year)}
      onChange={({ target }) => push({ year: target.value, date: undefined })}
    />
  );
}
