import {
  formatDistance,
  isGoodFix,
  metersBetween,
  pointOf,
  type DistanceUnit,
  type Point,
} from '@tracking/domain/distance';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import type { LocationControl } from '../../../common/location-form.ts';
import { useDevice } from '../../device/device-context.ts';
import type { Fix } from '../../device/device.ts';
import { usePosition } from '../../hooks/use-position.ts';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { isFresh } from '../../store/fixes.ts';
import { Button } from '../../ui/button.tsx';
import { Field } from '../../ui/field.tsx';
import { LocationNotice } from '../scanner/scanner-notices.tsx';

/** Every light at a location is measured from its pin, so only a good, fresh fix may set it. */
export function PinField({ control }: { control: LocationControl }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const { clock, announce } = useDevice();
  const position = usePosition();
  const { fix } = position;
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const [problem, setProblem] = useState<string>();
  const pin = pointOf({ lat: lat.field.value, lng: lng.field.value });
  const { defaultValues: saved } = useFormState({ control });
  const oldPin = pointOf({ lat: saved?.lat ?? null, lng: saved?.lng ?? null });
  const isChanged = lat.fieldState.isDirty || lng.fieldState.isDirty;

  function takePosition(): void {
    if (position.mockedFix !== null) {
      setProblem('A made-up position cannot set a pin.');
    } else if (fix === null || !isFresh(fix, clock.now())) {
      setProblem('The phone has no position yet. Try again in a moment.');
    } else if (!isGoodFix(fix.accuracyM)) {
      setProblem('Your position is not exact enough. Try again near a window or outside.');
    } else {
      setProblem(undefined);
      lat.field.onChange(fix.lat);
      lng.field.onChange(fix.lng);
      announce('Pin set');
    }
  }

  function removePin(): void {
    setProblem(undefined);
    lat.field.onChange(null);
    lng.field.onChange(null);
    announce('Pin removed');
  }

  return (
    <>
      <Field
        label="Pin"
        hint={
          isChanged
            ? describeChange(oldPin, pin, distanceUnit)
            : describePin(pin, fix, distanceUnit)
        }
        error={problem ?? lat.fieldState.error?.message}
      >
        <Button
          label="Use my position"
          icon={LocateFixed}
          variant="secondary"
          onPress={takePosition}
        />
        {pin && <Button label="Remove the pin" variant="plain" onPress={removePin} />}
      </Field>
      <LocationNotice position={position} />
    </>
  );
}

function describePin(pin: Point | null, fix: Fix | null, unit: DistanceUnit): string {
  if (pin === null) return 'No pin yet. Without one, the first scan here sets it.';
  if (fix === null) return 'This location has a pin.';
  return `The pin is ${formatDistance(metersBetween(fix, pin), unit)} from you.`;
}

function describeChange(oldPin: Point | null, pin: Point | null, unit: DistanceUnit): string {
  if (pin === null)
    return 'Saving removes the pin. Its assets are unconfirmed until it has one again.';
  if (oldPin === null) return 'Set to your position.';
  return `Saving moves the pin ${formatDistance(metersBetween(oldPin, pin), unit)}, to your position.`;
}
