import { zodResolver } from '@hookform/resolvers/zod';
import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ReactNode } from 'react';
import { useForm, type UseFormRegisterReturn } from 'react-hook-form';
import { Dialog } from '../../ui/dialog.tsx';
import { defaultsFormSchema, textOfDefault, type DefaultableField } from './defaults-form.ts';
import { isMoney } from './field-value.tsx';
import type { Draft } from './use-draft.ts';

const FLAG_OPTIONS = [
  { value: '', label: 'No default' },
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

interface DefaultsDialogProps {
  draft: Draft;
  fields: DefaultableField[];
  onClose: () => void;
}

/** Defaults are edited in a dialog, so the preview never shows beside values not yet applied. */
export function DefaultsDialog({ draft, fields, onClose }: DefaultsDialogProps): ReactNode {
  const { defaults } = draft.choices;
  const form = useForm({
    resolver: zodResolver(defaultsFormSchema),
    defaultValues: Object.fromEntries(
      fields.map((field) => [field, textOfDefault(field, defaults)]),
    ),
  });
  const { errors, isSubmitted } = form.formState;
  const submit = form.handleSubmit((typed) =>
    draft.setDefaults({ ...typed, useTaxPaid: defaults.useTaxPaid }, onClose),
  );

  return (
    <Dialog
      title="Defaults for missing columns"
      submitLabel="Apply defaults"
      size="lg"
      isSubmitting={draft.isChanging}
      problem={isSubmitted ? draft.problem : undefined}
      onSubmit={() => void submit()}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        Each new record gets these values. Leave blank what you do not know.
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {fields.map((field) => (
          <DefaultInput
            key={field}
            field={field}
            error={errors[field]?.message}
            registration={form.register(field)}
          />
        ))}
      </SimpleGrid>
    </Dialog>
  );
}

interface DefaultInputProps {
  field: DefaultableField;
  error: string | undefined;
  registration: UseFormRegisterReturn;
}

function DefaultInput({ field, error, registration }: DefaultInputProps): ReactNode {
  const props = { label: FIELD_LABELS[field], error, 'data-autofocus': true, ...registration };

  if (field === 'working' || field === 'isVehicle')
    return <NativeSelect data={FLAG_OPTIONS} {...props} />;
  if (field === 'purchaseDate') return <TextInput type="date" {...props} />;
  if (field === 'usefulLifeYears') return <TextInput inputMode="numeric" {...props} />;
  if (field === 'useTaxRate' || isMoney(field)) return <TextInput inputMode="decimal" {...props} />;
  return <TextInput {...props} />;
}
