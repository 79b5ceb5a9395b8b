import { Button, type ButtonProps } from '@mantine/core';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import { useState, type MouseEvent, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { catchDroppedFocus } from '../../ui/focus.ts';
import { Problem } from '../../ui/problem.tsx';
import classes from './attention.module.css';

interface OneClickCureProps extends ButtonProps {
  /** Sends the change, and gives the words that confirm it. */
  cure: (api: Api) => Promise<string>;
}

/** A cure that needs no choice. */
export function OneClickCure({ cure, ...button }: OneClickCureProps): ReactNode {
  const { run, isPending, failure } = useSave(catchDroppedFocus);

  function press(event: MouseEvent): void {
    // A cured row leaves at once, so the second half of a double click would cure the next one.
    const isRepeat = event.detail > 1;
    if (!isRepeat) run(cure);
  }

  return (
    <>
      <Button variant="light" size="xs" {...button} loading={isPending} onClick={press} />
      <Problem message={failure && explainFailure(failure)} />
    </>
  );
}

/** A one-click cure that names a record, and so needs a whole line. */
export function SuggestedCure(props: OneClickCureProps): ReactNode {
  return (
    <OneClickCure
      {...props}
      classNames={{ root: classes.suggestion, label: classes.suggestionLabel }}
    />
  );
}

interface DialogCureProps {
  label: string;
  dialog: (close: () => void) => ReactNode;
}

/** A cure that needs a choice or a confirmation. */
export function DialogCure({ label, dialog }: DialogCureProps): ReactNode {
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
