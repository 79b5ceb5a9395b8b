import { SimpleGrid, Textarea, TextInput, Title } from '@mantine/core';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import type { AssetValues } from '../../../common/asset-form.ts';
import type { RecordForm } from '../../../common/use-record-form.ts';
import { OptionalInput } from '../../ui/optional-input.tsx';
import { ExtraInputs } from '../extra-fields/extra-inputs.tsx';

interface DetailFieldsProps {
  form: RecordForm<AssetValues, AssetWithStatus>['form'];
  extraFields: ExtraField[];
}

export function DetailFields({ form, extraFields }: DetailFieldsProps): ReactNode {
  const { errors } = form.formState;

  return (
    <>
      <Title order={3} mt="sm">
        More details
      </Title>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <OptionalInput form={form} name="make" label="Make" />
        <OptionalInput form={form} name="model" label="Model" />
        <TextInput
          type="date"
          label="Warranty end"
          error={errors.warrantyEndsOn?.message}
          {...form.register('warrantyEndsOn', {
            setValueAs: (date: string | null) => date || null,
          })}
        />
      </SimpleGrid>
      <ExtraInputs form={form} fields={extraFields} />
      <Textarea
        label="Notes"
        placeholder="Optional"
        rows={2}
        error={errors.notes?.message}
        {...form.register('notes')}
      />
    </>
  );
}
