import { Anchor, Button } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { TaskKind } from '@tracking/domain/schemas/task';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { NewTaskDialog } from './new-task-dialog.tsx';
import type { TaskOrigin } from './send-task.ts';

interface NewTaskButtonProps extends TaskOrigin {
  firstKind?: TaskKind;
  label?: string;
  /** Tells the buttons of a table's rows apart for screen readers. It starts with the label. */
  fullLabel?: string;
  /** A link makes its table row no taller than a line of text. */
  variant?: 'default' | 'filled' | 'subtle' | 'link';
}

/** Renders nothing for a member who may not ask for tasks. */
export function NewTaskButton({
  label = 'New task',
  fullLabel,
  variant = 'default',
  ...start
}: NewTaskButtonProps): ReactNode {
  const { member } = useIdentity();
  // The dialog keeps what it opened with, even if a selection grows after that.
  const [opened, setOpened] = useState<typeof start | null>(null);

  if (!can(member, 'manageTasks')) return null;
  const opener = { 'aria-label': fullLabel, onClick: () => setOpened(start), children: label };
  return (
    <>
      {variant === 'link' ? (
        <Anchor component="button" type="button" inherit {...opener} />
      ) : (
        <Button variant={variant} size="xs" {...opener} />
      )}
      {opened && <NewTaskDialog {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}

type AskForPickupButtonProps = Required<Pick<TaskOrigin, 'account'>> &
  Pick<NewTaskButtonProps, 'variant'>;

/** For an account's row in a table. */
export function AskForPickupButton({ account, variant }: AskForPickupButtonProps): ReactNode {
  return (
    <NewTaskButton
      account={account}
      variant={variant}
      label="Ask for a pickup"
      fullLabel={`Ask for a pickup at ${account.name}`}
    />
  );
}
