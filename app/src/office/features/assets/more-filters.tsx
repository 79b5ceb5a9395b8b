import { Button, Menu, Text } from '@mantine/core';
import { can, type Action } from '@tracking/domain/permissions';
import ListFilter from 'lucide-react/icons/list-filter';
import { useRef, type ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import type { AssetView } from './asset-view.ts';
import { DeletedSinceFilter } from './deleted-since-filter.tsx';

interface Choice {
  label: string;
  field: keyof AssetView;
  value: string;
  needs?: Action;
}

const CHOICES: Choice[] = [
  { label: 'On loan', field: 'placed', value: 'loaned' },
  { label: 'Not signed for', field: 'unsigned', value: 'true' },
  { label: 'In storage', field: 'placed', value: 'storage' },
  { label: 'Working', field: 'working', value: 'true' },
  { label: 'Non-working', field: 'working', value: 'false' },
  { label: 'Never scanned', field: 'scanned', value: 'false' },
  { label: 'Cost unknown', field: 'lacksCost', value: 'true', needs: 'seeCost' },
  { label: 'Deleted', field: 'deleted', value: 'true', needs: 'editAssets' },
];

/** The filters that are simply on or off: a chip for each that is on, and a menu of the rest. */
export function MoreFilters({ urlState }: { urlState: UrlState<AssetView> }): ReactNode {
  const { member } = useIdentity();
  const menuButton = useRef<HTMLButtonElement>(null);
  const chosen = CHOICES.filter(({ field, value }) => urlState.view[field] === value);
  const allowed = CHOICES.filter(({ needs }) => needs === undefined || can(member, needs));
  const offered = allowed.filter((choice) => !chosen.includes(choice));

  function clear(field: keyof AssetView): void {
    urlState.push({ [field]: undefined, ...(field === 'deleted' && { deletedSince: undefined }) });
    menuButton.current?.focus();
  }

  return (
    <>
      {chosen.map(({ label, field }) => (
        <FilterChip key={label} label={label} isSet onClear={() => clear(field)}>
          <Text>{label}</Text>
        </FilterChip>
      ))}
      {(urlState.view.deleted ?? urlState.view.deletedSince) && (
        <DeletedSinceFilter urlState={urlState} />
      )}
      <Menu position="bottom-start" offset={4} width={180}>
        <Menu.Target>
          <Button
            ref={menuButton}
            variant="subtle"
            size="xs"
            px="sm"
            fz="sm"
            leftSection={<ListFilter size={14} />}
          >
            More filters
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {offered.map(({ label, field, value }) => (
            <Menu.Item key={label} onClick={() => urlState.push({ [field]: value })}>
              {label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    </>
  );
}
