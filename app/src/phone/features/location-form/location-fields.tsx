import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isVehicle, type LocationControl } from '../../../common/location-form.ts';
import { SwitchField } from '../../ui/switch-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { ContactFields } from '../forms/contact-fields.tsx';
import { PinField } from './pin-field.tsx';

const OPTIONAL_NAME = { placeholder: 'Optional', autoCapitalize: 'words' } as const;

interface LocationFieldsProps {
  control: LocationControl;
  /** Shown in place of the usual field for the pin. */
  pinField?: ReactNode;
}

export function LocationFields({ control, pinField }: LocationFieldsProps): ReactNode {
  const isStorage = useWatch({ control, name: 'accountId' }) === null;
  const hasNoPin = useWatch({ control, compute: isVehicle });

  return (
    <>
      <FormField control={control} name="name" label="Location name" />
      {isStorage && <SwitchField control={control} name="isVehicle" label="This is a vehicle" />}
      {!hasNoPin && (pinField ?? <PinField control={control} />)}
      <FormField control={control} name="address" label="Address" {...OPTIONAL_NAME} />
      <FormField control={control} name="city" label="City" {...OPTIONAL_NAME} />
      <FormField control={control} name="county" label="County" {...OPTIONAL_NAME} />
      <FormField control={control} name="state" label="State" {...OPTIONAL_NAME} />
      <FormField
        control={control}
        name="postalCode"
        label="Postal code"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ContactFields control={control} />
      <FormField control={control} name="route" label="Route" placeholder="Optional" />
      <FormField
        control={control}
        name="notes"
        label="Notes for whoever visits"
        placeholder="Optional"
        multiline
      />
    </>
  );
}
