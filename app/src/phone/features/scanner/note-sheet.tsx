import { zodResolver } from '@hookform/resolvers/zod';
import { newScanSchema } from '@tracking/domain/schemas/scan';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { PhotosField } from '../photos/photos-field.tsx';
import type { DraftPhotos } from '../photos/use-draft-photos.ts';

const noteSchema = z.object({ note: newScanSchema.shape.note });

interface NoteSheetProps {
  title: string;
  fieldLabel: string;
  saveLabel: string;
  /** What follows from cancelling once something has been typed. */
  discardMessage: string;
  initialNote?: string;
  /** For a scan that takes photos too. */
  photos?: DraftPhotos;
  onSave: (note: string | null) => void;
  onCancel: () => void;
  /** Goes above the field. */
  children: ReactNode;
}

/** Takes the note of a scan. */
export function NoteSheet({
  title,
  fieldLabel,
  saveLabel,
  discardMessage,
  initialNote = '',
  photos,
  onSave,
  onCancel,
  children,
}: NoteSheetProps): ReactNode {
  const { confirm } = useDevice();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: initialNote } });
  const submit = form.handleSubmit(({ note }) => onSave(note));

  async function cancel(): Promise<void> {
    const hasPhotos = photos !== undefined && photos.taken.length > 0;
    if (form.getValues('note') === initialNote && !hasPhotos) return onCancel();
    const isAgreed = await confirm({
      title: hasPhotos ? 'Discard your report and its photos?' : 'Discard your note?',
      message: discardMessage,
      confirmLabel: 'Discard',
    });
    if (isAgreed) onCancel();
  }

  return (
    <Sheet title={title} onCancel={() => void cancel()}>
      <Screen scrolls footer={<Button label={saveLabel} large onPress={() => void submit()} />}>
        {children}
        <FormField control={form.control} name="note" label={fieldLabel} multiline />
        {photos && <PhotosField photos={photos} />}
      </Screen>
    </Sheet>
  );
}
