import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { BulkDialog } from './bulk-dialog.tsx';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { useBulkChange, type BulkActionProps, type BulkRoute } from './use-bulk-change.ts';

interface ConfirmDialogProps extends BulkActionProps {
  route: BulkRoute;
  ids: string[];
  title: string;
  submitLabel: string;
  /** What was done, such as "Restored". */
  verb: string;
  /** What will happen. */
  children: string;
}

/** A change of many that has nothing to fill in. */
export function ConfirmDialog({
  route,
  ids,
  verb,
  onDone,
  children,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  const change = useBulkChange(route, ids);
  const { mutate, data: outcome, error } = useMutation({ mutationFn: change.run });

  if (outcome) {
    return <OutcomeDialog verb={verb} chosenCount={ids.length} outcome={outcome} onDone={onDone} />;
  }
  return (
    <BulkDialog
      {...dialog}
      change={change}
      problem={error ? failureOf(error).message : undefined}
      onSubmit={() => mutate({})}
    >
      <Text>{children}</Text>
    </BulkDialog>
  );
}
