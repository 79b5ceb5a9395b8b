import { Group, NativeSelect, Radio } from '@mantine/core';
import type { Question } from '@tracking/domain/schemas/import';
import { RATE_QUESTION_ID } from '@tracking/domain/schemas/import-choices';
import type { ReactNode } from 'react';
import { Topic } from './topic.tsx';
import { allQuestionsOf, isAboutNames, titleOf } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

const MOST_RADIOS = 6;
const USE_TAX_OPTIONS = [
  { value: 'true', label: 'Yes, already paid' },
  { value: 'false', label: 'No, still owed' },
];

/** Asks about ambiguous columns. An answered question stays, so the answer can be changed. */
export function FormatQuestions({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices } = draft;
  // Those about rates and names are shown in topics of their own.
  const questions = allQuestionsOf(upload).filter(
    (question) => question.id !== RATE_QUESTION_ID && !isAboutNames(question),
  );
  questions.sort((one, other) => one.id.localeCompare(other.id));

  return questions.map((question) => (
    <Topic
      key={question.id}
      title={titleOf(upload, question)}
      needsAnswer={choices.answers[question.id] === undefined}
    >
      <FileQuestion draft={draft} question={question} />
    </Topic>
  ));
}

export function FileQuestion({ draft, question }: { draft: Draft; question: Question }): ReactNode {
  const { answers } = draft.choices;
  return (
    <Answers
      message={question.message}
      options={question.options}
      answer={answers[question.id]}
      onAnswer={(answer) => draft.change({ answers: { ...answers, [question.id]: answer } })}
    />
  );
}

export function UseTaxQuestion({ draft }: { draft: Draft }): ReactNode {
  const { defaults, updateExisting } = draft.choices;
  return (
    <Topic title="Use tax" needsAnswer={defaults.useTaxPaid === undefined}>
      <Answers
        message={`Was use tax already paid on ${updateExisting ? 'the new' : 'these'} assets?`}
        options={USE_TAX_OPTIONS}
        answer={defaults.useTaxPaid?.toString()}
        onAnswer={(answer) => draft.setDefaults({ ...defaults, useTaxPaid: answer === 'true' })}
      />
    </Topic>
  );
}

interface AnswersProps extends Pick<Question, 'message' | 'options'> {
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

function Answers({ message, options, answer, onAnswer }: AnswersProps): ReactNode {
  if (options.length > MOST_RADIOS) {
    return (
      <NativeSelect
        label={message}
        styles={{ wrapper: { maxWidth: 200 } }}
        data={[{ value: '', label: 'Choose', disabled: true }, ...options]}
        value={answer ?? ''}
        onChange={({ target }) => onAnswer(target.value)}
      />
    );
  }
  return (
    <Radio.Group label={message} value={answer ?? null} onChange={onAnswer}>
      <Group gap="lg" mt="xs">
        {options.map(({ value, label }) => (
          <Radio key={value} value={value} label={label} />
        ))}
      </Group>
    </Radio.Group>
  );
}
