import { Button, type ButtonProps } from '@mantine/core';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import { useState, type MouseEvent, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { useFocusRecovery } from '../../ui/focus.ts';
import { Problem } from '../../ui/problem.tsx';
import classes from './attention.module.css';

interface OneClickFixProps extends ButtonProps {
  /** Sends the change, and returns the confirmation message. */
  fix: (api: Api) => Promise<string>;
}

/** A fix that needs no choice. */
export function OneClickFix({ fix, ...button }: OneClickFixProps): ReactNode {
  const { run, isPending, failure } = useSave();
  useFocusRecovery();

  function press(event: MouseEvent): void {
    // A fixed row leaves at once, so the second half of a double click would fix the next one.
    const isRepeat = event.detail > 1;
    if (!isRepeat) run(fix);
  }

  return (
    <>
      <BusyButton variant="light" size="xs" {...button} loading={isPending} onClick={press} />
      <Problem message={failure && explainFailure(failure)} />
    </>
  );
}

/** A one-click fix that names a record, and so needs a whole line. */
export function SuggestedFix(props: OneClickFixProps): ReactNode {
  return (
    <OneClickFix
      {...props}
      classNames={{ root: classes.suggestion, label: classes.suggestionLabel }}
    />
  );
}

interface DialogFixProps {
  label: string;
  dialog: (close: () => void) => ReactNode;
}

/** A fix that needs a choice or a confirmation. */
export function DialogFix({ label, dialog }: DialogFixProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="default" size="xs" aria-haspopup="dialog" onClick={() => setOpen(true)}>
        {label}…
      </Button>
      {isOpen && dialog(() => setOpen(false))}
    </>
  );
}

export function explainFailure({ code, message, fields }: ErrorBody): string {
  const rowIsOutdated =
    code === 'stale_edit' || code === 'asset_deleted' || fields?.scanId !== undefined;
  return rowIsOutdated ? `${message} Refresh to see it as it is now.` : message;
}
