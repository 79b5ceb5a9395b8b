import { Radio, Stack, TextInput } from '@mantine/core';
import { calendarDate } from '@tracking/domain/schemas/fields';
import { RATE_QUESTION_ID } from '@tracking/domain/schemas/import-choices';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
import { RATE_CHANGE_EFFECTS } from '../locations/rate-change-words.ts';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

/** Asks whether the use-tax rates that a file changes are corrections, or start on a date. */
export function RateChoices({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  const today = useToday();
  const question = [...upload.questions, ...upload.answeredQuestions].find(
    ({ id }) => id === RATE_QUESTION_ID,
  );
  if (!question) return null;

  const answer = choices.answers[RATE_QUESTION_ID];
  function choose(value: string): void {
    const ratesFrom = choices.ratesFrom ?? today;
    change({ answers: { ...choices.answers, [RATE_QUESTION_ID]: value }, ratesFrom });
  }

  return (
    <Topic title="Changed rates" needsAnswer={answer === undefined}>
      <Radio.Group label={question.message} value={answer ?? null} onChange={choose}>
        <Stack gap="sm" mt="xs">
          {question.options.map(({ value, label }) => (
            <Radio
              key={value}
              value={value}
              label={label}
              description={RATE_CHANGE_EFFECTS[value]}
            />
          ))}
        </Stack>
      </Radio.Group>
      {answer === 'new' && <StartDate draft={draft} />}
    </Topic>
  );
}

function StartDate({ draft }: { draft: Draft }): ReactNode {
  const today = useToday();
  // While a date is being typed, the field passes through values that are no date.
  const [typed, setTyped] = useState<string | null>(null);

  function type(date: string): void {
    const isUsable = calendarDate.safeParse(date).success;
    setTyped(isUsable ? null : date);
    if (isUsable) draft.change({ ratesFrom: date });
  }

  return (
    <TextInput
      type="date"
      label="Starts on"
      mt="md"
      maw={320}
      value={typed ?? draft.choices.ratesFrom ?? today}
      onChange={({ target }) => type(target.value)}
      onBlur={() => setTyped(null)}
    />
  );
}
