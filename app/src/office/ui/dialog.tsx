import { Button, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type ReactNode, type SyntheticEvent } from 'react';
import { Problem } from './problem.tsx';

interface DialogProps {
  /** Names its object: "Delete Brewer BR-001?" */
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitting: boolean;
  /** Why the last try failed, where no field shows it. */
  problem: string | undefined;
  size?: 'md' | 'lg';
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form or a question over the page. Mount it to open it, so that it always starts afresh. */
export function Dialog({
  title,
  submitLabel,
  isDestructive = false,
  isSubmitting,
  problem,
  size = 'md',
  onSubmit,
  onClose,
  children,
}: DialogProps): ReactNode {
  useFocusReturn();

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    // React would pass it on to the form of a dialog underneath.
    event.stopPropagation();
    if (!isSubmitting) onSubmit();
  }

  return (
    <Modal opened title={title} size={size} onClose={onClose} closeOnClickOutside={false}>
      <form noValidate onSubmit={submit}>
        <Stack gap="md">
          {children}
          <Problem message={problem} />
          <Group justify="flex-end" gap="sm" mt="sm">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              loading={isSubmitting}
              bg={isDestructive ? 'var(--red)' : undefined}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

/** Mantine gives the focus back when a modal closes, but not when it unmounts. */
function useFocusReturn(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);
}
