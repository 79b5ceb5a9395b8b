import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { BusyButton } from './busy-button.tsx';
import { useFocusReturn } from './focus.ts';
import { Problem } from './problem.tsx';
import { useScrollToMarkedField } from './use-scroll-to-marked-field.ts';

export interface DialogProps {
  /** Names its object: "Delete Brewer BR-001?" */
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitting: boolean;
  /** Why the last attempt failed, where no field shows it. */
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
  cancelLabel = 'Cancel',
  isDestructive = false,
  isSubmitting,
  problem,
  size = 'md',
  onSubmit,
  onClose,
  children,
}: DialogProps): ReactNode {
  useFocusReturn();
  const formRef = useScrollToMarkedField(problem);
  const [hasInput, setHasInput] = useState(false);
  const [question, setQuestion] = useState<{ discard: () => void } | null>(null);

  // Back and a reload ask too. A save may itself lead to another page, so it is let through.
  usePreventRemove(hasInput && !isSubmitting, ({ repeat }) => setQuestion({ discard: repeat }));

  /** A second Escape cancels the discard question, so repeated presses lose no input. */
  function askToClose(): void {
    if (hasInput) setQuestion(question ? null : { discard: onClose });
    else onClose();
  }

  function submit(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    // React would otherwise bubble the event to the form of a dialog underneath.
    event.stopPropagation();
    // A half-typed date reads as blank, and would be saved as unknown.
    const inputs = [...event.currentTarget.querySelectorAll('input')];
    const halfTyped = inputs.find((input) => input.validity.badInput);
    if (halfTyped) halfTyped.reportValidity();
    else if (!isSubmitting) onSubmit();
  }

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={askToClose}
      closeOnClickOutside={false}
      // A transition leaves a transform behind, under which the dialog would clip its dropdowns.
      transitionProps={{ duration: 0 }}
    >
      <form ref={formRef} noValidate onSubmit={submit} onChange={() => setHasInput(true)}>
        <Stack gap="md">
          {children}
          <Problem message={problem} />
          {question ? (
            <DiscardQuestion onKeep={() => setQuestion(null)} onDiscard={question.discard} />
          ) : (
            <Group justify="flex-end" gap="sm" mt="sm">
              <Button variant="default" onClick={onClose}>
                {cancelLabel}
              </Button>
              <BusyButton
                type="submit"
                loading={isSubmitting}
                bg={isDestructive ? 'var(--red)' : undefined}
              >
                {submitLabel}
              </BusyButton>
            </Group>
          )}
        </Stack>
      </form>
    </Modal>
  );
}

interface DiscardQuestionProps {
  onKeep: () => void;
  onDiscard: () => void;
}

function DiscardQuestion({ onKeep, onDiscard }: DiscardQuestionProps): ReactNode {
  useFocusReturn();
  return (
    <Group gap="sm" mt="sm">
      <Text role="alert" size="sm" fw={500} flex={1}>
        Discard your changes?
      </Text>
      <Button variant="default" onClick={onDiscard}>
        Discard
      </Button>
      <Button autoFocus onClick={onKeep}>
        Keep editing
      </Button>
    </Group>
  );
}
