import { Radio, Stack } from '@mantine/core';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
import { DateChoice } from './date-choice.tsx';
import { Topic } from './topic.tsx';
import { isColumnMissing } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

/** The answer decides where the assets stood in the past, and so where their use tax is owed. */
export function MoveChoices({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  const { locationChange } = choices;
  if (upload.moveCount === 0 && locationChange === null) return null;

  // A day that rejects every move leaves none to count, and must still be changeable.
  const assets = upload.moveCount === 0 ? 'assets' : countOf(upload.moveCount, 'asset');

  function answer(value: string): void {
    change({ locationChange: value === 'corrected' ? 'corrected' : 'moved', movedOn: null });
  }

  return (
    <Topic title="Changed locations" needsAnswer={locationChange === null}>
      <Radio.Group
        label={`The file gives ${assets} another location. What happened?`}
        value={locationChange}
        onChange={answer}
      >
        <Stack gap="sm" mt="xs">
          <Radio
            value="moved"
            label="A move"
            description="The time before it stays with the old location."
          />
          <Radio
            value="corrected"
            label="The record was wrong all along"
            description="The new location takes over the whole stay, with its scans and use tax."
          />
        </Stack>
      </Radio.Group>
      {locationChange === 'moved' && <MoveDate draft={draft} />}
    </Topic>
  );
}

function MoveDate({ draft }: { draft: Draft }): ReactNode {
  const today = useToday();
  const hasOwnDates = !isColumnMissing(draft.upload, 'installedOn');
  return (
    <DateChoice
      label="Moved on"
      description={hasOwnDates ? 'A row with a new install date moves on that day.' : undefined}
      value={draft.choices.movedOn ?? today}
      max={today}
      onChoose={(movedOn) => draft.change({ movedOn })}
    />
  );
}
