import type { ReactNode } from 'react';
import { Text } from '../../ui/text.tsx';
import { NoteSheet } from '../scanner/note-sheet.tsx';

interface NonWorkingSheetProps {
  assetName: string;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onSave: (note: string | null) => void;
  onCancel: () => void;
}

export function NonWorkingSheet({
  assetName,
  failure,
  onSave,
  onCancel,
}: NonWorkingSheetProps): ReactNode {
  return (
    <NoteSheet
      title="Mark non-working"
      fieldLabel="What is wrong? (optional)"
      saveLabel="Save as non-working"
      discardMessage={`${assetName} will stay marked as working.`}
      onSave={onSave}
      onCancel={onCancel}
    >
      {failure}
      <Text variant="title">{assetName}</Text>
    </NoteSheet>
  );
}
