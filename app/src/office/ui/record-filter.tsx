import type { ReactNode } from 'react';
import { useApiQuery } from '../store/use-api-query.ts';
import { ComboboxFilter } from './combobox-filter.tsx';
import { RecordOptions, type RecordRoute, type RecordSource } from './record-options.tsx';

interface RecordFilterProps<Route extends RecordRoute> extends RecordSource<Route> {
  /** The id of the chosen record. */
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** Filters a list by one record out of thousands, such as an account. */
export function RecordFilter<Route extends RecordRoute>({
  value,
  onChange,
  ...source
}: RecordFilterProps<Route>): ReactNode {
  const { label, route } = source;
  const isSet = value !== undefined;
  const chosen = useApiQuery(`${route}/:id`, { id: value, enabled: isSet });
  const chosenName = chosen.data?.name ?? (chosen.isError ? 'Unknown' : '…');

  return (
    <ComboboxFilter label={label} chosenName={isSet ? chosenName : undefined} onChange={onChange}>
      <RecordOptions {...source} />
    </ComboboxFilter>
  );
}
