import { Button, Checkbox, Group, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import { parsePercent } from '@tracking/domain/typed-percent';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { isVehicle } from '../../../common/location-form.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Notice } from '../../ui/notice.tsx';
import { OptionalInput } from '../../ui/optional-input.tsx';
import { replacesRate, type OfficeLocationForm } from './office-location-form.ts';
import { RateChangeFields } from './rate-change-fields.tsx';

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
      <OptionalInput form={form} name="address" label="Address" />
      <SimpleGrid cols={2}>
        <OptionalInput form={form} name="city" label="City" />
        <OptionalInput form={form} name="county" label="County" />
        <OptionalInput form={form} name="state" label="State" />
        <OptionalInput form={form} name="postalCode" label="Postal code" />
        <OptionalInput form={form} name="contactName" label="Contact" />
        <OptionalInput form={form} name="phone" label="Phone" type="tel" />
      </SimpleGrid>
      <OptionalInput form={form} name="email" label="E-mail" inputMode="email" />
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
      <RateQuestion form={form} />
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

function RateQuestion({ form }: { form: OfficeLocationForm }): ReactNode {
  const [saved, typed] = useWatch({ control: form.control, name: ['savedRate', 'useTaxRate'] });
  if (saved !== null && typed.trim() === '') {
    return (
      <Notice>Saving removes all the use-tax rates of this location, earlier ones too.</Notice>
    );
  }
  if (!replacesRate(saved, parsePercent(typed))) return null;
  return (
    <FormProvider {...form}>
      <RateChangeFields />
    </FormProvider>
  );
}
