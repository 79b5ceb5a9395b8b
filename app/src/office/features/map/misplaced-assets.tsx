import type { Pin, Sighting } from '@tracking/domain/schemas/map';
import { countOf } from '@tracking/domain/text';
import { useMemo, type ReactNode } from 'react';
import { ClusteredMarkers } from './clustered-markers.tsx';
import { Lines } from './leaflet/lines.ts';
import classes from './marks.module.css';

interface MisplacedAssetsProps {
  sightings: Sighting[];
  /** Only the assets of these locations are shown. */
  pins: Pin[];
  onChoose: (asset: Sighting) => void;
}

export function MisplacedAssets({ sightings, pins, onChoose }: MisplacedAssetsProps): ReactNode {
  const lines = useMemo(() => pairWithPins(sightings, pins), [sightings, pins]);
  const shown = useMemo(() => lines.map(([, sighting]) => sighting), [lines]);

  return (
    <>
      <Lines lines={lines} className={classes.line} />
      <ClusteredMarkers
        items={shown}
        level={0}
        nameOf={assetName}
        buttonOf={sightingButton}
        onChoose={onChoose}
      />
    </>
  );
}

function pairWithPins(sightings: Sighting[], pins: Pin[]): [Pin, Sighting][] {
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  const pairs: [Pin, Sighting][] = [];
  for (const sighting of sightings) {
    const pin = pinsById.get(sighting.locationId);
    if (pin) pairs.push([pin, sighting]);
  }
  return pairs;
}

function assetName({ name, code }: Sighting): string {
  return `${name} ${code}`;
}

function sightingButton(assets: Sighting[]): ReactNode {
  const only = assets.length === 1 ? assets[0] : undefined;
  const label = `${only ? assetName(only) : countOf(assets.length, 'asset')} seen here`;
  return <button type="button" aria-label={label} title={label} className={classes.sighting} />;
}
