import type { Point } from '@tracking/domain/distance';
import type { Pin } from '@tracking/domain/schemas/map';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { StatusShape } from '../../ui/light.tsx';
import { ClusteredMarkers } from './clustered-markers.tsx';
import classes from './marks.module.css';
import { placeName, worstStatusOf } from './pins.ts';

interface LocationPinsProps {
  pins: Pin[];
  onChoose: (pin: Pin) => void;
  onDrag?: (locationId: string, point: Point) => void;
}

export function LocationPins({ pins, ...handlers }: LocationPinsProps): ReactNode {
  return (
    <ClusteredMarkers
      items={pins}
      level={1}
      nameOf={placeName}
      buttonOf={pinButton}
      {...handlers}
    />
  );
}

function pinButton(pins: Pin[]): ReactNode {
  const only = pins.length === 1 ? pins[0] : undefined;
  const status = worstStatusOf(pins);
  const name = only ? placeName(only) : countOf(pins.length, 'location');
  const label = `${name}: ${status ?? 'no assets'}`;

  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={classes.pin}
      data-status={status}
    >
      {status && <StatusShape status={status} />}
      {!only && <span>{pins.length.toLocaleString()}</span>}
    </button>
  );
}
