import { ActionIcon, Menu } from '@mantine/core';
import Ellipsis from 'lucide-react/icons/ellipsis';
import { useRef, type ReactNode } from 'react';

interface RowMenuProps<Action> {
  /** Names the button for screen readers. */
  label: string;
  actions: Action[];
  onChoose: (action: Action) => void;
  /** More menu items, shown below the actions. */
  children?: ReactNode;
}

/** The "…" menu of a table row, whose actions open dialogs. */
export function RowMenu<Action extends { label: string }>({
  label,
  actions,
  onChoose,
  children,
}: RowMenuProps<Action>): ReactNode {
  const button = useRef<HTMLButtonElement>(null);

  function choose(action: Action): void {
    // A closing dialog returns the focus to where it was, and the menu item is gone by then.
    button.current?.focus();
    onChoose(action);
  }

  return (
    <Menu position="bottom-end" width={200}>
      <Menu.Target>
        <ActionIcon ref={button} variant="subtle" color="var(--text-muted)" aria-label={label}>
          <Ellipsis size={16} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map((action) => (
          <Menu.Item key={action.label} onClick={() => choose(action)}>
            {action.label}
          </Menu.Item>
        ))}
        {children}
      </Menu.Dropdown>
    </Menu>
  );
}
