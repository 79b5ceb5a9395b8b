import type { Point } from '@tracking/domain/distance';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { LocationControl } from '../../../common/location-form.ts';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { PinField } from './pin-field.tsx';

type Choice = 'scanned' | 'elsewhere';

const CHOICES: { value: Choice; label: string }[] = [
  { value: 'scanned', label: 'Where it was scanned' },
  { value: 'elsewhere', label: 'Somewhere else' },
];

interface PinChoiceProps {
  control: LocationControl;
  scannedPoint: Point;
}

/** A tag may be finished miles from its machine, so its scan comes before the phone's position. */
export function PinChoice({ control, scannedPoint }: PinChoiceProps): ReactNode {
  const lat = useController({ control, name: 'lat' }).field;
  const lng = useController({ control, name: 'lng' }).field;
  const isAtScan = lat.value === scannedPoint.lat && lng.value === scannedPoint.lng;
  const [choice, setChoice] = useState<Choice>(isAtScan ? 'scanned' : 'elsewhere');

  function choose(next: Choice): void {
    if (next === choice) return;
    setChoice(next);
    lat.onChange(next === 'scanned' ? scannedPoint.lat : null);
    lng.onChange(next === 'scanned' ? scannedPoint.lng : null);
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
