import { Button, Checkbox, Group, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { isVehicle } from '../../../common/location-form.ts';
import { useIdentity } from '../../store/use-identity.ts';
import type { OfficeLocationForm } from './office-location-form.ts';

export function LocationFields({ form }: { form: OfficeLocationForm }): ReactNode {
  const { member } = useIdentity();
  const { control, register, resetField, setValue, setFocus } = form;
  const { errors } = useFormState({ control });
  const isStorage = useWatch({ control, name: 'accountId' }) === null;
  const hasNoPin = useWatch({ control, compute: isVehicle });
  const isPinBlank = useWatch({ control, name: 'pin' }) === '';

  function removePin(): void {
    setValue('pin', '', { shouldDirty: true, shouldValidate: true });
    setFocus('pin');
  }

  return (
    <>
      <TextInput
        label="Location name"
        autoComplete="off"
        data-autofocus
        error={errors.name?.message}
        {...register('name')}
      />
      {isStorage && (
        <Checkbox
          label="This is a vehicle"
          description="A vehicle has no pin: its assets are in place wherever they are scanned."
          // Clear the pin: an invalid one in a hidden field would block the save.
          {...register('isVehicle', { onChange: () => resetField('pin') })}
        />
      )}
      <TextInput
        label="Address"
        placeholder="Optional"
        autoComplete="off"
        error={errors.address?.message}
        {...register('address')}
      />
      <SimpleGrid cols={2}>
        <TextInput
          label="City"
          placeholder="Optional"
          autoComplete="off"
          error={errors.city?.message}
          {...register('city')}
        />
        <TextInput
          label="County"
          placeholder="Optional"
          autoComplete="off"
          error={errors.county?.message}
          {...register('county')}
        />
        <TextInput
          label="State"
          placeholder="Optional"
          autoComplete="off"
          error={errors.state?.message}
          {...register('state')}
        />
        <TextInput
          label="Postal code"
          placeholder="Optional"
          autoComplete="off"
          error={errors.postalCode?.message}
          {...register('postalCode')}
        />
        <TextInput
          label="Contact"
          placeholder="Optional"
          autoComplete="off"
          error={errors.contactName?.message}
          {...register('contactName')}
        />
        <TextInput
          label="Phone"
          placeholder="Optional"
          autoComplete="off"
          type="tel"
          error={errors.phone?.message}
          {...register('phone')}
        />
      </SimpleGrid>
      {!hasNoPin && (
        <TextInput
          label="Pin"
          description="Paste it from any map, or let the first good scan set it."
          placeholder="Latitude, longitude"
          autoComplete="off"
          error={errors.pin?.message}
          rightSectionWidth={96}
          rightSection={
            !isPinBlank && (
              <Button variant="subtle" size="compact-xs" onClick={removePin}>
                Remove pin
              </Button>
            )
          }
          {...register('pin')}
        />
      )}
      <Group grow align="flex-start">
        <TextInput
          label="Route"
          placeholder="Optional"
          error={errors.route?.message}
          {...register('route')}
        />
        {can(member, 'administer') && (
          <TextInput
            label="Use-tax rate (%)"
            placeholder="Not set"
            inputMode="decimal"
            autoComplete="off"
            error={errors.useTaxRate?.message}
            {...register('useTaxRate')}
          />
        )}
      </Group>
      <Textarea
        label="Notes for whoever visits"
        placeholder="Optional"
        rows={3}
        error={errors.notes?.message}
        {...register('notes')}
      />
    </>
  );
}
