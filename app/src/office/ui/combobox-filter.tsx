import { Combobox, Text, UnstyledButton, useCombobox } from '@mantine/core';
import ChevronDown from 'lucide-react/icons/chevron-down';
import type { ReactNode } from 'react';
import { FilterChip } from './filter-chip.tsx';

interface ComboboxFilterProps {
  label: string;
  /** Undefined while the filter is not set. */
  chosenName: string | undefined;
  onChange: (value: string | undefined) => void;
  /** The search field and the options. They are mounted only while the dropdown is open. */
  children: ReactNode;
}

/** A filter whose choices are searched. */
export function ComboboxFilter({
  label,
  chosenName,
  onChange,
  children,
}: ComboboxFilterProps): ReactNode {
  const isSet = chosenName !== undefined;
  const combobox = useCombobox({ onDropdownOpen: () => combobox.focusSearchInput() });

  function choose(value: string | undefined): void {
    onChange(value);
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
        {children}
      </Combobox.Dropdown>
    </Combobox>
  );
}
