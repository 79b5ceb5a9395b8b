import type { Point } from '@tracking/domain/distance';
import { can } from '@tracking/domain/permissions';
import type { Pin, Sighting } from '@tracking/domain/schemas/map';
import { useMemo, useState, type ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { ChosenAsset } from './chosen-asset.tsx';
import { ChosenLocation } from './chosen-location.tsx';
import { useMap } from './leaflet/leaflet-map.tsx';
import { FitBounds, useViewport, viewportOf } from './leaflet/viewport.ts';
import { LocationPins } from './location-pins.tsx';
import { mapViewSchema, NOTHING_CHOSEN, type MapView } from './map-view.ts';
import { MisplacedAssets } from './misplaced-assets.tsx';
import { NoPins } from './no-pins.tsx';
import { PinEditor, type PinDraft } from './pin-editor.tsx';
import { pinsWith } from './pins.ts';

export function MapContents({
  pins,
  sightings,
}: {
  pins: Pin[];
  sightings: Sighting[];
}): ReactNode {
  const map = useMap();
  const { member } = useIdentity();
  const { view, replace } = useUrlState(mapViewSchema);
  useViewport(view.at, (at) => replace({ at }));

  const [draft, setDraft] = useState<PinDraft | null>(null);
  const shownPins = useMemo(() => pinsWith(view.status, pins), [view.status, pins]);
  const needsFrame = view.at === undefined;
  const canMovePins = can(member, 'editLocations');

  function choose(record: Pick<MapView, 'locationId' | 'assetId'>): void {
    replace({ ...NOTHING_CHOSEN, ...record, at: viewportOf(map) });
  }

  function editPin(locationId: string, point: Point | null): void {
    choose(NOTHING_CHOSEN);
    setDraft({ locationId, point });
  }

  function subject(): ReactNode {
    const shared = { needsFrame, onClose: () => choose(NOTHING_CHOSEN) };
    if (view.assetId)
      return <ChosenAsset key={view.assetId} id={view.assetId} pins={pins} {...shared} />;
    if (view.locationId) {
      const onEditPin = canMovePins ? editPin : undefined;
      return (
        <ChosenLocation
          key={view.locationId}
          id={view.locationId}
          onEditPin={onEditPin}
          {...shared}
        />
      );
    }
    if (shownPins.length === 0) return !draft && <NoPins status={view.status} />;
    return needsFrame && <FitBounds points={shownPins} />;
  }

  return (
    <>
      <LocationPins
        pins={shownPins}
        onChoose={(pin) => choose({ locationId: pin.id })}
        onDrag={canMovePins ? editPin : undefined}
      />
      <MisplacedAssets
        sightings={sightings}
        pins={shownPins}
        onChoose={(asset) => choose({ assetId: asset.id })}
      />
      {draft && (
        <PinEditor
          key={draft.locationId}
          draft={draft}
          onChange={setDraft}
          onClose={() => setDraft(null)}
        />
      )}
      {subject()}
    </>
  );
}
