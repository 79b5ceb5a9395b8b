import { Group, Radio } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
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
