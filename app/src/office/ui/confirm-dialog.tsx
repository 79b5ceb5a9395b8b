import type { ReactNode } from 'react';
import { useSave, type Change } from '../store/use-save.ts';
import { Dialog, type DialogProps } from './dialog.tsx';

interface ConfirmDialogProps extends Omit<DialogProps, 'isSubmitting' | 'problem' | 'onSubmit'> {
  onConfirm: Change;
}

/** A question with nothing to fill in. It closes once the change is saved, or shows the error. */
export function ConfirmDialog({ onConfirm, ...dialog }: ConfirmDialogProps): ReactNode {
  const save = useSave(dialog.onClose);
  return (
    <Dialog
      {...dialog}
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={() => save.run(onConfirm)}
    />
  );
}
