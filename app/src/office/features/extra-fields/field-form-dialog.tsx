import { zodResolver } from '@hookform/resolvers/zod';
import { Checkbox, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { newExtraFieldSchema, type ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { OWNER_NAMES, TYPE_NAMES } from './field-words.ts';

interface FieldFormDialogProps {
  /** Null for a new field. */
  field: ExtraField | null;
  onClose: () => void;
}

const { shape } = newExtraFieldSchema;

const schema = z.object({
  recordType: shape.recordType,
  name: shape.name,
  type: shape.type,
  options: z.string(),
  forEveryone: z.boolean(),
});
type Values = z.output<typeof schema>;

export function FieldFormDialog({ field, onClose }: FieldFormDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(field) });
  const { errors, isSubmitting } = form.formState;
  const isChoice = useWatch({ control: form.control, name: 'type' }) === 'choice';

  async function save(values: Values): Promise<void> {
    const data = { ...values, options: isChoice ? linesOf(values.options) : [] };
    try {
      if (field === null) await api.post('/fields', { data });
      else
        await api.put('/fields/:id', { id: field.id, data: { ...data, version: field.version } });
      await announceSaved(`${field ? 'Saved' : 'Added'} ${values.name}`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <Dialog
      title={field ? `Edit ${field.name}` : 'New extra field'}
      submitLabel={field ? 'Save' : 'Add field'}
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        autoComplete="off"
        data-autofocus
        error={errors.name?.message}
        {...form.register('name')}
      />
      {field === null && (
        <SimpleGrid cols={2}>
          <NativeSelect
            label="For"
            data={choicesOf(OWNER_NAMES)}
            {...form.register('recordType')}
          />
          <NativeSelect label="Type" data={choicesOf(TYPE_NAMES)} {...form.register('type')} />
        </SimpleGrid>
      )}
      {isChoice && (
        <Textarea
          label="Choices"
          description="One on each line."
          rows={5}
          error={errors.options?.message}
          {...form.register('options')}
        />
      )}
      <Checkbox
        label="Show to everyone"
        description="Otherwise only those who may see costs get it."
        {...form.register('forEveryone')}
      />
    </Dialog>
  );
}

function valuesOf(field: ExtraField | null): Values {
  return {
    recordType: field?.recordType ?? 'asset',
    name: field?.name ?? '',
    type: field?.type ?? 'text',
    options: field?.options.join('\n') ?? '',
    forEveryone: field?.forEveryone ?? false,
  };
}

function linesOf(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

function choicesOf(names: Record<string, string>): { value: string; label: string }[] {
  return Object.entries(names).map(([value, label]) => ({ value, label }));
}
