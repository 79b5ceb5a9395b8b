import { Button, Combobox, useCombobox } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { RecordOptions } from '../../ui/record-options.tsx';
import { LOCATION_SOURCE } from '../../ui/record-sources.ts';

interface LocationFinderProps {
  label: string;
  icon: LucideIcon;
  /** Lists only those with no pin. */
  lacksPin?: true;
  onChoose: (locationId: string) => void;
}

/** A button that opens a searchable list of locations. */
export function LocationFinder({
  label,
  icon: Icon,
  lacksPin,
  onChoose,
}: LocationFinderProps): ReactNode {
  const combobox = useCombobox({ onDropdownOpen: () => combobox.focusSearchInput() });

  function choose(locationId: string): void {
    combobox.closeDropdown();
    onChoose(locationId);
  }

  return (
    <Combobox
      store={combobox}
      onOptionSubmit={choose}
      position="bottom-start"
      width={300}
      shadow="md"
      withinPortal={false}
      keepMounted={false}
      returnFocus
    >
      <Combobox.Target targetType="button">
        <Button
          variant="default"
          size="xs"
          fz="sm"
          fw={400}
          leftSection={<Icon size={14} />}
          aria-expanded={combobox.dropdownOpened}
          onClick={() => combobox.toggleDropdown()}
        >
          {label}
        </Button>
      </Combobox.Target>
      <Combobox.Dropdown>
        <RecordOptions {...LOCATION_SOURCE} params={{ active: true, lacksPin }} />
      </Combobox.Dropdown>
    </Combobox>
  );
}
