import { Group, Radio } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import type { OfficeLocationForm } from './office-location-form.ts';

/** Chooses who owns a new location. The owner cannot be changed later. */
export function OwnerFields({ form }: { form: OfficeLocationForm }): ReactNode {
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
        <RecordSelect
          label="Account"
          source={{ ...ACCOUNT_SOURCE, params: { active: true } }}
          describe={(account) => account.name}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
