import { ActionIcon, Menu } from '@mantine/core';
import type { Stay } from '@tracking/domain/schemas/history';
import Ellipsis from 'lucide-react/icons/ellipsis';
import { useRef, type ReactNode } from 'react';
import { placeName } from '../../ui/place-name.ts';

export interface MoveAction {
  name: 'redate' | 'remove';
  stay: Stay;
}

interface MoveActionsProps {
  stay: Stay;
  onChoose: (action: MoveAction) => void;
}

/** The menu of a stay that began with a desk move. */
export function MoveActions({ stay, onChoose }: MoveActionsProps): ReactNode {
  const button = useRef<HTMLButtonElement>(null);
  if (stay.deskMoveId === null) return null;

  function choose(name: MoveAction['name']): void {
    // The dialog gives the focus back to where it was, and the menu's item will be gone by then.
    button.current?.focus();
    onChoose({ name, stay });
  }

  return (
    <Menu
      position="bottom-end"
      width={200}
      shadow="md"
      withinPortal={false}
      withInitialFocusPlaceholder={false}
    >
      <Menu.Target>
        <ActionIcon
          ref={button}
          variant="subtle"
          color="var(--text-muted)"
          aria-label={`Correct the move of ${stay.assetCode} to ${placeName(stay)}`}
        >
          <Ellipsis size={16} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => choose('redate')}>Change the date</Menu.Item>
        <Menu.Item onClick={() => choose('remove')}>Remove this move</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
