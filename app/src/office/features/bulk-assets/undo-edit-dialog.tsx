import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { nameOf } from '../assets/chosen-assets.tsx';
import { ConfirmDialog } from './confirm-dialog.tsx';
import type { BulkActionProps } from './use-bulk-change.ts';

export function UndoEditDialog({
  changeIds,
  ...action
}: BulkActionProps & { changeIds: string[] }): ReactNode {
  return (
    <ConfirmDialog
      {...action}
      route="/assets/edit/undo"
      ids={changeIds}
      title={`Undo the edit of ${nameOf(action.assets)}?`}
      submitLabel={`Put back ${countOf(changeIds.length, 'asset')}`}
      verb="Put back"
    >
      Each gets its old value back, unless someone has changed that field again.
    </ConfirmDialog>
  );
}
