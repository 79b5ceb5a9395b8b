import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import {
  formatDistance,
  metersBetween,
  pointOf,
  withoutZeroPoint,
  type Point,
} from '@tracking/domain/distance';
import { parsePin } from '@tracking/domain/pin-text';
import Move from 'lucide-react/icons/move';
import { useEffect, useState, type ReactNode, type SyntheticEvent } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { AskBeforeLeaving } from '../../ui/ask-before-leaving.tsx';
import { BusyButton } from '../../ui/busy-button.tsx';
import { placeName } from '../../ui/place-name.ts';
import { Problem } from '../../ui/problem.tsx';
import { PinEffects, usePinPreview } from '../locations/pin-preview.tsx';
import { CAN_BE_UNDONE } from '../locations/pin-question.tsx';
import { useMap, useMapClick } from './leaflet/leaflet-map.tsx';
import { Marker } from './leaflet/marker.tsx';
import { MapCard, NotLoaded } from './map-card.tsx';
import classes from './marks.module.css';

/** How far down the map the card reaches, with room for a pin below it. */
const CARD_HEIGHT_PX = 340;
const STALE = 'Someone else changed this location. Check the distance, and save again.';

export interface PinDraft {
  locationId: string;
  /** Null until a spot is chosen. */
  point: Point | null;
}

interface PinEditorProps {
  draft: PinDraft;
  onChange: (draft: PinDraft) => void;
  onClose: () => void;
}

/** A pin that is not saved yet, and the question whether to save it. */
export function PinEditor({
  draft: { locationId, point },
  onChange,
  onClose,
}: PinEditorProps): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const map = useMap();
  const { data: location, error, refetch } = useApiQuery('/locations/:id', { id: locationId });
  const save = useSave(onClose);
  // Keep showing the typed text until the pin is moved some other way.
  const [typed, setTyped] = useState<{ text: string; point: Point | null }>({
    text: '',
    point: null,
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const oldPin = location ? pointOf(location) : null;
  const movesM = oldPin && point && metersBetween(oldPin, point);
  const needsPreview = movesM !== null && movesM > 0;
  const preview = usePinPreview(locationId, point, needsPreview && !save.isPending);

  const [start] = useState(point);
  useEffect(() => {
    if (start) map.panInside(start, { paddingTopLeft: [0, CARD_HEIGHT_PX] });
  }, [map, start]);

  function moveTo(to: Point | null): void {
    onChange({ locationId, point: to && pointOf(withoutZeroPoint(to)) });
  }
  useMapClick(moveTo);

  function type(text: string): void {
    const parsed = parsePin(text);
    setTyped({ text, point: parsed });
    onChange({ locationId, point: parsed });
    if (parsed) map.panTo(parsed);
  }

  if (!location) return <NotLoaded thing="location" error={error} onClose={onClose} />;
  const { version } = location;
  const hasChanges = point === null ? typed.text !== '' : movesM !== 0;

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    setWasSubmitted(true);
    if (point === null) return;
    if (needsPreview && !preview.isSuccess) {
      void preview.refetch();
      return;
    }
    save.run(async (api) => {
      try {
        await api.put('/locations/:id', { id: locationId, data: { ...point, version } });
        return 'Pin saved';
      } catch (failure) {
        // The next try must start from the location as it is now.
        void refetch();
        throw failure;
      }
    });
  }

  return (
    <MapCard title={`${oldPin ? 'Move' : 'Place'} the pin of ${placeName(location)}?`}>
      {point && (
        <Marker point={point} level={2} onDrag={moveTo}>
          <div role="img" aria-label="New pin" className={classes.draft}>
            <Move size={16} />
          </div>
        </Marker>
      )}
      <Stack component="form" gap="sm" onSubmit={submit}>
        <Text size="sm" c="dimmed">
          {point ? 'Drag the blue pin, click the map' : 'Click the map'} or paste coordinates. Its
          assets will be measured from there. {oldPin && CAN_BE_UNDONE}
        </Text>
        <TextInput
          label="Latitude, longitude"
          autoFocus={point === null}
          autoComplete="off"
          value={point && point !== typed.point ? coordinatesOf(point) : typed.text}
          error={wasSubmitted && !point && 'Click the map, or type two numbers: 47.6062, -122.3321'}
          onChange={({ target }) => type(target.value)}
        />
        <Text component="div" size="sm" aria-live="polite">
          {preview.data && <PinEffects preview={preview.data} />}
        </Text>
        <Problem message={preview.error ? failureOf(preview.error).message : undefined} />
        <Problem message={save.failure?.code === 'stale_edit' ? STALE : save.failure?.message} />
        <Group gap="sm">
          <Text size="sm" flex={1}>
            {movesM !== null && `Moves ${formatDistance(movesM, distanceUnit)}`}
          </Text>
          <Button variant="default" size="xs" onClick={onClose}>
            Cancel
          </Button>
          <BusyButton
            type="submit"
            size="xs"
            autoFocus={point !== null}
            loading={save.isPending || preview.isLoading}
          >
            {preview.error ? 'Retry' : 'Save pin'}
          </BusyButton>
        </Group>
      </Stack>
      {hasChanges && <AskBeforeLeaving />}
    </MapCard>
  );
}

function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
