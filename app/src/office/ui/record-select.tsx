import { Combobox, Input, InputBase, Text, useCombobox } from '@mantine/core';
import type { ReplyOf } from '@tracking/domain/schemas/replies';
import type { KeyboardEvent, ReactNode } from 'react';
import { useApiQuery } from '../store/use-api-query.ts';
import { placeName } from './place-name.ts';
import { RecordOptions, type RecordRoute, type RecordSource } from './record-options.tsx';
import { LOCATION_SOURCE } from './record-sources.ts';

interface FieldProps {
  label: string;
  /** The id of the chosen record. */
  value: string | null;
  error?: string;
  /** Takes the focus when its dialog opens. */
  autoFocus?: true;
  onChange: (id: string) => void;
}

interface RecordSelectProps<Route extends RecordRoute> extends FieldProps {
  source: RecordSource<Route>;
  describe: (item: ReplyOf<`${Route}/:id`>) => string;
}

/** A form's field for one record out of thousands. */
export function RecordSelect<Route extends RecordRoute>({
  label,
  value,
  error,
  autoFocus,
  onChange,
  source,
  describe,
}: RecordSelectProps<Route>): ReactNode {
  const chosen = useApiQuery(`${source.route}/:id`, { id: value, enabled: Boolean(value) });
  const combobox = useCombobox({ onDropdownOpen: () => combobox.focusSearchInput() });

  function choose(id: string): void {
    onChange(id);
    combobox.closeDropdown();
    combobox.focusTarget();
  }

  function handleDropdownKey(event: KeyboardEvent): void {
    // In the search field, Enter would submit the form around it.
    if (event.key === 'Enter') event.preventDefault();
    if (event.key === 'Tab') combobox.closeDropdown();
  }

  return (
    <Combobox
      store={combobox}
      onOptionSubmit={choose}
      offset={4}
      shadow="md"
      // Screen readers see nothing outside an open dialog.
      withinPortal={false}
      floatingStrategy="fixed"
      middlewares={{ flip: true, shift: true, size: true }}
      keepMounted={false}
      returnFocus
    >
      <Combobox.Target targetType="button">
        <InputBase
          component="button"
          type="button"
          label={label}
          error={error}
          pointer
          rightSection={<Combobox.Chevron />}
          rightSectionPointerEvents="none"
          data-autofocus={autoFocus}
          aria-description={chosen.data && describe(chosen.data)}
          aria-expanded={combobox.dropdownOpened}
          onClick={() => combobox.toggleDropdown()}
        >
          {chosen.data ? (
            <Text span inherit truncate display="block">
              {describe(chosen.data)}
            </Text>
          ) : (
            <Input.Placeholder>{value ? '…' : 'Choose'}</Input.Placeholder>
          )}
        </InputBase>
      </Combobox.Target>
      <Combobox.Dropdown style={{ overflow: 'hidden auto' }} onKeyDown={handleDropdownKey}>
        <RecordOptions {...source} />
      </Combobox.Dropdown>
    </Combobox>
  );
}

export function LocationSelect(field: FieldProps): ReactNode {
  return (
    <RecordSelect
      {...field}
      source={{ ...LOCATION_SOURCE, params: { active: true } }}
      describe={placeName}
    />
  );
}
