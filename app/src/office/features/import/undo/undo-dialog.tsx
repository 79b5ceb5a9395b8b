import { List, ScrollArea, Text } from '@mantine/core';
import { describeMonths } from '@tracking/domain/month-words';
import type { Import } from '@tracking/domain/schemas/import';
import type { UndoPreview } from '@tracking/domain/schemas/import-undo';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Dialog } from '../../../ui/dialog.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { errorMessageOf } from '../error-message.ts';
import { LeftoverTable } from './leftover-table.tsx';
import { describeCounts, describeKeptMonths, describeLeftovers, hasWork } from './undo-words.ts';
import { useUndoPreview } from './use-undo-preview.ts';
import { useUndo } from './use-undo.ts';

interface UndoDialogProps {
  upload: Import;
  onClose: () => void;
}

export function UndoDialog({ upload, onClose }: UndoDialogProps): ReactNode {
  const preview = useUndoPreview(upload.id);
  const undo = useUndo(upload, onClose);

  return (
    <Dialog
      title={`Undo the import of ${upload.fileName}?`}
      submitLabel={preview.isError ? 'Try again' : 'Undo the import'}
      isDestructive={!preview.isError}
      isSubmitting={undo.isPending || preview.isFetching}
      problem={undo.problem ?? errorMessageOf(preview.error)}
      size="lg"
      onSubmit={preview.isError ? () => void preview.refetch() : undo.start}
      onClose={onClose}
    >
      {preview.isLoading && <Text size="sm">Working out what this will do…</Text>}
      {preview.data && <Effects preview={preview.data} />}
    </Dialog>
  );
}

function Effects({ preview }: { preview: UndoPreview }): ReactNode {
  const removed = describeCounts(preview.removed);
  const restored = describeCounts(preview.restored);
  const leftovers = describeLeftovers(preview);
  const { undone = [], kept = [] } = preview.months ?? {};

  return (
    <>
      <List size="sm" spacing={4}>
        {!hasWork(preview) && <List.Item>Nothing can be removed or restored.</List.Item>}
        {removed && <List.Item>Removes for good {removed} that the import added.</List.Item>}
        {restored && <List.Item>Puts back what it changed in {restored}.</List.Item>}
        {leftovers && <List.Item>Leaves {leftovers} alone, as listed below.</List.Item>}
        {undone.length > 0 && (
          <List.Item>
            Puts {describeMonths(undone)} back as before the import. Figures typed since stay.
          </List.Item>
        )}
        {kept.length > 0 && <List.Item>{describeKeptMonths(kept)}</List.Item>}
      </List>
      <Text size="sm" c="dimmed">
        {preview.months
          ? 'The names that were matched or ignored in this import are asked about again.'
          : 'Phones follow at their next sync. No scan is lost, and a filed tax year keeps what it filed.'}
      </Text>
      {leftovers && preview.laterImportCount > 0 && (
        <Notice>
          {countOf(preview.laterImportCount, 'later import')} may be why some of this stays. To take
          back several, undo the newest first.
        </Notice>
      )}
      {leftovers && (
        <ScrollArea.Autosize mah="40vh" type="auto">
          <LeftoverTable preview={preview} />
        </ScrollArea.Autosize>
      )}
    </>
  );
}
