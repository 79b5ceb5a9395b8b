import { Menu, Text, UnstyledButton } from '@mantine/core';
import ChevronDown from 'lucide-react/icons/chevron-down';
import { useRef, type ReactNode } from 'react';
import { FilterChip } from './filter-chip.tsx';

interface ChoiceFilterProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Filters a list by one value out of a few. */
export function ChoiceFilter<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactNode {
  const button = useRef<HTMLButtonElement>(null);
  const isSet = value !== undefined;
  const chosen = choices.find((choice) => choice.value === value);

  function clear(): void {
    onChange(undefined);
    button.current?.focus();
  }

  return (
    <Menu position="bottom-start" offset={4} menuItemTabIndex={0}>
      <FilterChip label={label} isSet={isSet} onClear={clear}>
        <Menu.Target>
          <UnstyledButton ref={button}>
            <Text span inherit truncate>
              {isSet ? `${label}: ${chosen?.label ?? '…'}` : label}
            </Text>
            {!isSet && <ChevronDown size={14} color="var(--text-muted)" />}
          </UnstyledButton>
        </Menu.Target>
      </FilterChip>
      <Menu.Dropdown mah={320} maw={300} miw={160} style={{ overflowY: 'auto' }}>
        {choices.map((choice) => (
          <Menu.Item key={choice.value} onClick={() => onChange(choice.value)}>
            {choice.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
