import { Radio, Stack, TextInput } from '@mantine/core';
import { calendarDate } from '@tracking/domain/schemas/fields';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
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
  // While a date is being typed, the field passes through values that are no day of a move.
  const [typed, setTyped] = useState<string | null>(null);
  const hasOwnDates = !isColumnMissing(draft.upload, 'installedOn');

  function type(date: string): void {
    const isUsable = calendarDate.safeParse(date).success && date <= today;
    setTyped(isUsable ? null : date);
    if (isUsable) draft.change({ movedOn: date });
  }

  return (
    <TextInput
      type="date"
      label="Moved on"
      description={hasOwnDates ? 'A row with a new install date moves on that day.' : undefined}
      mt="md"
      maw={320}
      max={today}
      value={typed ?? draft.choices.movedOn ?? today}
      error={typed !== null && typed > today ? 'The date cannot be in the future.' : undefined}
      onChange={({ target }) => type(target.value)}
      onBlur={() => setTyped(null)}
    />
  );
}
