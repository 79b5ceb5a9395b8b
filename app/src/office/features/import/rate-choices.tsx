import { Radio, Stack } from '@mantine/core';
import { RATE_QUESTION_ID } from '@tracking/domain/schemas/import-choices';
import type { ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
import { RATE_CHANGE_EFFECTS } from '../locations/rate-change-words.ts';
import { DateChoice } from './date-choice.tsx';
import { Topic } from './topic.tsx';
import { allQuestionsOf } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

/** Asks whether the use-tax rates that a file changes are corrections, or start on a date. */
export function RateChoices({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  const today = useToday();
  const question = allQuestionsOf(upload).find(({ id }) => id === RATE_QUESTION_ID);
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
      {answer === 'new' && (
        <DateChoice
          label="Starts on"
          value={choices.ratesFrom ?? today}
          onChoose={(ratesFrom) => change({ ratesFrom })}
        />
      )}
    </Topic>
  );
}
