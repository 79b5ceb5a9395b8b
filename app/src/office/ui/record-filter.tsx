import { Combobox, Text, UnstyledButton, useCombobox } from '@mantine/core';
import ChevronDown from 'lucide-react/icons/chevron-down';
import type { ReactNode } from 'react';
import { useApiQuery } from '../store/use-api-query.ts';
import { FilterChip } from './filter-chip.tsx';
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
  const combobox = useCombobox({ onDropdownOpen: () => combobox.focusSearchInput() });

  function choose(id: string | undefined): void {
    onChange(id);
    combobox.closeDropdown();
    combobox.focusTarget();
  }

  return (
    <Combobox
      store={combobox}
      onOptionSubmit={choose}
      width={300}
      position="bottom-start"
      offset={4}
      shadow="md"
      withinPortal={false}
      keepMounted={false}
      returnFocus
    >
      <FilterChip label={label} isSet={isSet} onClear={() => choose(undefined)}>
        <Combobox.Target targetType="button">
          <UnstyledButton
            aria-expanded={combobox.dropdownOpened}
            onClick={() => combobox.toggleDropdown()}
          >
            <Text span inherit truncate>
              {isSet ? `${label}: ${chosenName}` : label}
            </Text>
            {!isSet && <ChevronDown size={14} color="var(--text-muted)" />}
          </UnstyledButton>
        </Combobox.Target>
      </FilterChip>
      <Combobox.Dropdown
        onKeyDown={({ key }) => {
          if (key === 'Tab') combobox.closeDropdown();
        }}
      >
        <RecordOptions {...source} onListChange={combobox.resetSelectedOption} />
      </Combobox.Dropdown>
    </Combobox>
  );
}
