import type { Point } from '@tracking/domain/distance';
import type { Pin } from '@tracking/domain/schemas/map';
import type { Status } from '@tracking/domain/schemas/tracking';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { StatusShape } from '../../ui/light.tsx';
import { placeName } from '../../ui/place-name.ts';
import { ClusteredMarkers } from './clustered-markers.tsx';
import classes from './marks.module.css';
import { pinsWith, shortNameOf, worstFirst } from './pins.ts';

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
  const [worst] = worstFirst(pins);
  const status = worst?.status ?? undefined;
  const worstCount = pinsWith(status, pins).length;
  const label = labelOf(pins, status, worstCount);

  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={classes.pin}
      data-status={status}
    >
      {status && <StatusShape status={status} />}
      <span className={classes.name}>
        <span>{worst && shortNameOf(worst)}</span>
        {pins.length > 1 && <small>and {(pins.length - 1).toLocaleString()} more</small>}
      </span>
    </button>
  );
}

function labelOf(pins: Pin[], status: Status | undefined, worstCount: number): string {
  const only = pins.length === 1 ? pins[0] : undefined;
  const name = only ? placeName(only) : countOf(pins.length, 'location');
  if (status === undefined) return `${name}: no assets`;
  return only ? `${name}: ${status}` : `${name}: ${worstCount.toLocaleString()} ${status}`;
}
