import type { Point } from '@tracking/domain/distance';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isVehicle, type LocationControl } from '../../../common/location-form.ts';
import { SwitchField } from '../../ui/switch-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { PinChoice } from './pin-choice.tsx';
import { PinField } from './pin-field.tsx';

interface LocationFieldsProps {
  control: LocationControl;
  /** Where the tag was scanned that this location is being added for. */
  scannedPoint?: Point | null;
}

export function LocationFields({ control, scannedPoint }: LocationFieldsProps): ReactNode {
  const isStorage = useWatch({ control, name: 'accountId' }) === null;
  const hasNoPin = useWatch({ control, compute: isVehicle });

  return (
    <>
      <FormField control={control} name="name" label="Location name" />
      {isStorage && <SwitchField control={control} name="isVehicle" label="This is a vehicle" />}
      {!hasNoPin && scannedPoint && <PinChoice control={control} scannedPoint={scannedPoint} />}
      {!hasNoPin && !scannedPoint && <PinField control={control} />}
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
