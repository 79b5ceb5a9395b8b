import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isVehicle, type LocationControl } from '../../../common/location-form.ts';
import { SwitchField } from '../../ui/switch-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { PinField } from './pin-field.tsx';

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
      <FormField
        control={control}
        name="address"
        label="Address"
        placeholder="Optional"
        autoCapitalize="words"
      />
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
