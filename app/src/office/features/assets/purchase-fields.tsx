import { Checkbox, SimpleGrid, Text, TextInput, Title } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import type { AssetValues } from '../../../common/asset-form.ts';
import type { RecordForm } from '../../../common/use-record-form.ts';
import { useIdentity } from '../../store/use-identity.ts';

interface PurchaseFieldsProps {
  form: RecordForm<AssetValues, AssetWithStatus>['form'];
  today: CalendarDate;
  lifePlaceholder: string;
}

export function PurchaseFields({ form, today, lifePlaceholder }: PurchaseFieldsProps): ReactNode {
  const { member, company } = useIdentity();
  const { errors } = form.formState;

  return (
    <>
      <div>
        <Title order={3} mt="sm">
          Purchase
        </Title>
        <Text size="sm" c="dimmed">
          Leave blank what you do not know.
        </Text>
      </div>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          type="date"
          label="Purchase date"
          max={today}
          error={errors.purchaseDate?.message}
          {...form.register('purchaseDate', { setValueAs: (date: string | null) => date || null })}
        />
        <TextInput
          label={`Cost (${company.currency})`}
          placeholder="Unknown"
          inputMode="decimal"
          error={errors.costCents?.message}
          {...form.register('costCents')}
        />
        <TextInput
          label="Useful life (years)"
          placeholder={lifePlaceholder}
          inputMode="numeric"
          error={errors.usefulLifeYears?.message}
          {...form.register('usefulLifeYears')}
        />
        <TextInput
          label={`Salvage value (${company.currency})`}
          placeholder="None"
          inputMode="decimal"
          error={errors.salvageCents?.message}
          {...form.register('salvageCents')}
        />
      </SimpleGrid>
      {can(member, 'administer') && (
        <Checkbox
          label="Use tax paid"
          error={errors.useTaxPaid?.message}
          {...form.register('useTaxPaid')}
        />
      )}
    </>
  );
}
