import { Button } from '@mantine/core';
import { pointOf } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { placeName } from '../../ui/place-name.ts';
import { PinQuestion } from './pin-question.tsx';

/** Brings back the pin that was last moved or removed. Nothing where there is none. */
export function UndoPinButton({ location }: { location: NamedLocation }): ReactNode {
  // Keeps the version that the user saw, so the undo cannot revert someone's newer change.
  const [askedAbout, setAskedAbout] = useState<NamedLocation | null>(null);
  const hasEarlierPin = Boolean(location.lastPinChange?.earlierPin) && !location.isVehicle;

  return (
    <>
      {hasEarlierPin && (
        <Button
          variant="default"
          size="xs"
          aria-haspopup="dialog"
          onClick={() => setAskedAbout(location)}
        >
          Undo the {pointOf(location) ? 'move' : 'removal'}…
        </Button>
      )}
      {askedAbout && <UndoQuestion location={askedAbout} onClose={() => setAskedAbout(null)} />}
    </>
  );
}

interface UndoQuestionProps {
  location: NamedLocation;
  onClose: () => void;
}

function UndoQuestion({ location, onClose }: UndoQuestionProps): ReactNode {
  const save = useSave(onClose);

  async function undo(api: Api): Promise<string> {
    await api.post('/locations/:id/pin/undo', {
      id: location.id,
      data: { version: location.version },
    });
    return `Put back the earlier pin of ${placeName(location)}`;
  }

  return (
    <PinQuestion
      title={`Put back the earlier pin of ${placeName(location)}?`}
      submitLabel="Put it back"
      locationId={location.id}
      pin={location.lastPinChange?.earlierPin ?? null}
      note="The change log keeps each pin that the location has had."
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={() => save.run(undo)}
      onClose={onClose}
    />
  );
}
