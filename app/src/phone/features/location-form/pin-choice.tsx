import type { Point } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { LocationValues } from '../../../common/location-form.ts';
import type { RecordForm } from '../../../common/use-record-form.ts';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { PinField } from './pin-field.tsx';

type Choice = 'scanned' | 'elsewhere';

const CHOICES: { value: Choice; label: string }[] = [
  { value: 'scanned', label: 'Where it was scanned' },
  { value: 'elsewhere', label: 'Somewhere else' },
];

interface PinChoiceProps {
  form: RecordForm<LocationValues, NamedLocation>['form'];
  scannedPoint: Point;
}

/** The form may be filled in miles from the machine, so the scan's position is offered first. */
export function PinChoice({ form, scannedPoint }: PinChoiceProps): ReactNode {
  const { control, resetField } = form;
  const lat = useController({ control, name: 'lat' }).field;
  const lng = useController({ control, name: 'lng' }).field;
  const isAtScan = lat.value === scannedPoint.lat && lng.value === scannedPoint.lng;
  const [choice, setChoice] = useState<Choice>(isAtScan ? 'scanned' : 'elsewhere');

  function choose(next: Choice): void {
    if (next === choice) return;
    setChoice(next);
    // Reset the field, since it would describe a changed value as the phone's position.
    resetField('lat', { defaultValue: next === 'scanned' ? scannedPoint.lat : null });
    resetField('lng', { defaultValue: next === 'scanned' ? scannedPoint.lng : null });
  }

  return (
    <>
      <RadioGroup
        label="The machine's site is"
        choices={CHOICES}
        value={choice}
        onChange={choose}
      />
      {choice === 'elsewhere' && <PinField control={control} />}
    </>
  );
}
