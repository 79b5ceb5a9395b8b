import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { AssetControl } from '../../../common/asset-form.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import { DateField } from '../../ui/date-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';

interface PurchaseFieldsProps {
  control: AssetControl;
  today: CalendarDate;
  lifePlaceholder: string;
}

export function PurchaseFields({
  control,
  today,
  lifePlaceholder,
}: PurchaseFieldsProps): ReactNode {
  const currency = useSessionState(({ company }) => company.currency);
  const date = useController({ control, name: 'purchaseDate' });

  return (
    <>
      <View>
        <Text variant="strong" role="heading">
          Purchase
        </Text>
        <Text variant="small" muted>
          Leave blank what you do not know.
        </Text>
      </View>
      <DateField
        label="Purchase date"
        value={date.field.value}
        max={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
        onClear={() => date.field.onChange(null)}
      />
      <FormField
        control={control}
        name="costCents"
        label={`Cost (${currency})`}
        placeholder="Unknown"
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="usefulLifeYears"
        label="Useful life (years)"
        placeholder={lifePlaceholder}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="salvageCents"
        label={`Salvage value (${currency})`}
        placeholder="None"
        inputMode="decimal"
      />
    </>
  );
}
