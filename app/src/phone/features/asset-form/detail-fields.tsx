import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AssetControl } from '../../../common/asset-form.ts';
import { DateField } from '../../ui/date-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { ExtraFields } from '../forms/extra-fields.tsx';

interface DetailFieldsProps {
  control: AssetControl;
  extraFields: ExtraField[];
}

/** Last on the form, so that tagging a machine never has to scroll past them. */
export function DetailFields({ control, extraFields }: DetailFieldsProps): ReactNode {
  const warranty = useController({ control, name: 'warrantyEndsOn' });

  return (
    <>
      <Text variant="strong" role="heading">
        More details
      </Text>
      <FormField control={control} name="make" label="Make" placeholder="Optional" />
      <FormField
        control={control}
        name="model"
        label="Model"
        placeholder="Optional"
        autoCorrect={false}
      />
      <DateField
        label="Warranty end"
        value={warranty.field.value}
        error={warranty.fieldState.error?.message}
        onChange={warranty.field.onChange}
        onClear={() => warranty.field.onChange(null)}
      />
      <ExtraFields control={control} fields={extraFields} />
      <FormField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
    </>
  );
}
