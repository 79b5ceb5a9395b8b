import { Button } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import { MAX_LABELS_PER_PDF } from '@tracking/domain/schemas/label';
import { MAX_ASSETS_PER_MOVE } from '@tracking/domain/schemas/move';
import { MAX_ASSETS_PER_TASK } from '@tracking/domain/schemas/task';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import type { Selection } from '../../store/use-selection.ts';
import { SelectionFrame } from '../../ui/selection-frame.tsx';
import { DeleteAssetsDialog } from '../bulk-assets/delete-assets-dialog.tsx';
import { EditAssetsDialog } from '../bulk-assets/edit-assets-dialog.tsx';
import { RestoreAssetsDialog } from '../bulk-assets/restore-assets-dialog.tsx';
import { SelectAllButton } from '../bulk-assets/select-all-button.tsx';
import { PrintLabelsButton } from '../labels/print-labels-button.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { MoveAssetsDialog } from './move-assets-dialog.tsx';

type Action = 'edit' | 'delete' | 'move' | 'restore';

interface SelectionBarProps {
  selection: Selection<NamedAsset>;
  list: PagedList<NamedAsset>;
  /** The number of assets on all pages of the list. */
  total: number | undefined;
  areDeleted: boolean;
}

export function SelectionBar({ selection, list, total, areDeleted }: SelectionBarProps): ReactNode {
  const { member } = useIdentity();
  // A dialog keeps the assets that it opened with, even if "Select all" answers after that.
  const [opened, setOpened] = useState<{ action: Action; assets: NamedAsset[] } | null>(null);
  const count = selection.rows.length;

  function open(action: Action): void {
    setOpened({ action, assets: selection.rows });
  }

  function dialogOf(action: Action, assets: NamedAsset[]): ReactNode {
    const dialog = { assets, onClose: () => setOpened(null) };
    if (action === 'edit') return <EditAssetsDialog {...dialog} onDone={dialog.onClose} />;
    if (action === 'delete') return <DeleteAssetsDialog {...dialog} onDone={selection.clear} />;
    if (action === 'restore') return <RestoreAssetsDialog {...dialog} onDone={selection.clear} />;
    return <MoveAssetsDialog {...dialog} onMoved={selection.clear} />;
  }

  return (
    <SelectionFrame
      status={`${count.toLocaleString()} selected${areDeleted ? '' : limitPassedBy(count)}`}
    >
      <SelectAllButton selection={selection} list={list} total={total} />
      <Button variant="default" size="xs" onClick={selection.clear}>
        Clear
      </Button>
      {!areDeleted && count <= MAX_LABELS_PER_PDF && <PrintLabelsButton assets={selection.rows} />}
      {!areDeleted && count <= MAX_ASSETS_PER_TASK && <NewTaskButton assets={selection.rows} />}
      {!areDeleted && can(member, 'editAssets') && (
        <>
          <Button variant="default" size="xs" onClick={() => open('delete')}>
            Delete selected
          </Button>
          <Button variant="default" size="xs" onClick={() => open('edit')}>
            Edit selected
          </Button>
        </>
      )}
      {areDeleted ? (
        <Button size="xs" onClick={() => open('restore')}>
          Restore selected
        </Button>
      ) : (
        <Button size="xs" disabled={count > MAX_ASSETS_PER_MOVE} onClick={() => open('move')}>
          Move selected
        </Button>
      )}
      {opened && dialogOf(opened.action, opened.assets)}
    </SelectionFrame>
  );
}

function limitPassedBy(count: number): string {
  if (count > MAX_LABELS_PER_PDF) {
    return `. Move at most ${MAX_ASSETS_PER_MOVE}, or label ${MAX_LABELS_PER_PDF.toLocaleString()}, at a time.`;
  }
  return count > MAX_ASSETS_PER_MOVE ? `. Move at most ${MAX_ASSETS_PER_MOVE} at a time.` : '';
}
