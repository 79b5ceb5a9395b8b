import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { nameOf } from '../assets/chosen-assets.tsx';
import { ConfirmDialog } from './confirm-dialog.tsx';
import { idsOf, type BulkActionProps } from './use-bulk-change.ts';

export function RestoreAssetsDialog(action: BulkActionProps): ReactNode {
  const { assets } = action;
  return (
    <ConfirmDialog
      {...action}
      route="/assets/restore"
      ids={idsOf(assets)}
      title={`Restore ${nameOf(assets)}?`}
      submitLabel={`Restore ${countOf(assets.length, 'asset')}`}
      verb="Restored"
    >
      Each goes back to its last location, and counts in lists and totals again. Its disposal and
      any proceeds leave the tax report.
    </ConfirmDialog>
  );
}
