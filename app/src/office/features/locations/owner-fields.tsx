import { Group, Radio } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { RecordSelect } from '../../ui/record-select.tsx';
import type { DeskLocationForm } from './desk-location-form.ts';

/** Whose a new location is. That never changes afterwards. */
export function OwnerFields({ form }: { form: DeskLocationForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'accountId' });
  const isStorage = field.value === null;

  return (
    <>
      <Radio.Group
        label="Kind"
        value={isStorage ? 'storage' : 'customer'}
        onChange={(kind) => field.onChange(kind === 'storage' ? null : '')}
      >
        <Group gap="xl" mt="xs">
          <Radio value="customer" label="Customer site" data-autofocus />
          <Radio value="storage" label="Storage or vehicle" />
        </Group>
      </Radio.Group>
      {!isStorage && (
        <RecordSelect<Account>
          label="Account"
          source={{
            label: 'Account',
            path: '/accounts',
            params: { active: true },
            detailOf: (account) => account.customerNumber,
          }}
          describe={(account) => account.name}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
