import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { nameOf } from '../assets/chosen-assets.tsx';
import { BulkDialog } from './bulk-dialog.tsx';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { useBulkChange, type BulkActionProps } from './use-bulk-change.ts';

export function RestoreAssetsDialog({ assets, onClose, onDone }: BulkActionProps): ReactNode {
  const change = useBulkChange('/assets/restore', assets);
  const { mutate, data: outcome, error } = useMutation({ mutationFn: change.run });

  if (outcome) {
    return (
      <OutcomeDialog
        verb="Restored"
        chosenCount={assets.length}
        outcome={outcome}
        onDone={onDone}
      />
    );
  }
  return (
    <BulkDialog
      title={`Restore ${nameOf(assets)}?`}
      submitLabel={`Restore ${countOf(assets.length, 'asset')}`}
      assets={assets}
      change={change}
      problem={error ? failureOf(error).message : undefined}
      onSubmit={() => mutate({})}
      onClose={onClose}
    >
      <Text>
        Each goes back to its last location, and counts in lists and totals again. Its disposal and
        any proceeds leave the tax report.
      </Text>
    </BulkDialog>
  );
}
