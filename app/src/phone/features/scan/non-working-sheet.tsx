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
import { Text } from '../../ui/text.tsx';

const noteSchema = z.object({ note: newScanSchema.shape.note });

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
  const { confirm } = useDevice();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const submit = form.handleSubmit(({ note }) => onSave(note));

  async function cancel(): Promise<void> {
    if (!form.getValues('note')) return onCancel();
    const isAgreed = await confirm({
      title: 'Discard your note?',
      message: `${assetName} will stay marked as working.`,
      confirmLabel: 'Discard',
    });
    if (isAgreed) onCancel();
  }

  return (
    <Sheet title="Mark non-working" onCancel={() => void cancel()}>
      <Screen
        scrolls
        footer={<Button label="Save as non-working" large onPress={() => void submit()} />}
      >
        {failure}
        <Text variant="title">{assetName}</Text>
        <FormField control={form.control} name="note" label="What is wrong? (optional)" multiline />
      </Screen>
    </Sheet>
  );
}
