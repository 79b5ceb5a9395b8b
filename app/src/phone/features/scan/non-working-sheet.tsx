import type { ReactNode } from 'react';
import type { FaultReport } from '../../store/record-scan.ts';
import { Text } from '../../ui/text.tsx';
import { useDraftPhotos } from '../photos/use-draft-photos.ts';
import { NoteSheet } from '../scanner/note-sheet.tsx';

interface NonWorkingSheetProps {
  assetName: string;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onSave: (report: FaultReport) => void;
  onCancel: () => void;
}

export function NonWorkingSheet({
  assetName,
  failure,
  onSave,
  onCancel,
}: NonWorkingSheetProps): ReactNode {
  const photos = useDraftPhotos();
  return (
    <NoteSheet
      title="Mark non-working"
      fieldLabel="What is wrong? (optional)"
      saveLabel="Save as non-working"
      discardMessage={`${assetName} will stay marked as working.`}
      photos={photos}
      onSave={(note) => onSave({ note, photos: photos.taken })}
      onCancel={onCancel}
    >
      {failure}
      <Text variant="title">{assetName}</Text>
    </NoteSheet>
  );
}
