import { Group, Radio } from '@mantine/core';
import { labelOf } from '@tracking/domain/import/column-fields';
import type { Question } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

const USE_TAX_OPTIONS = [
  { value: 'true', label: 'Yes, already paid' },
  { value: 'false', label: 'No, still owed' },
];

/** Asks about ambiguous columns. An answered question stays, so the answer can be changed. */
export function FormatQuestions({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  const questions = [...upload.questions, ...upload.answeredQuestions];
  questions.sort((one, other) => one.id.localeCompare(other.id));

  return questions.map(({ id, field, message, options }) => (
    <QuestionTopic
      key={id}
      title={labelOf(upload, field)}
      message={message}
      options={options}
      answer={choices.answers[id]}
      onAnswer={(answer) => change({ answers: { ...choices.answers, [id]: answer } })}
    />
  ));
}

export function UseTaxQuestion({ draft }: { draft: Draft }): ReactNode {
  const { defaults, updateExisting } = draft.choices;
  return (
    <QuestionTopic
      title="Use tax"
      message={`Was use tax already paid on ${updateExisting ? 'the new' : 'these'} assets?`}
      options={USE_TAX_OPTIONS}
      answer={defaults.useTaxPaid?.toString()}
      onAnswer={(answer) => draft.setDefaults({ ...defaults, useTaxPaid: answer === 'true' })}
    />
  );
}

interface QuestionTopicProps extends Pick<Question, 'message' | 'options'> {
  title: string;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

function QuestionTopic({
  title,
  message,
  options,
  answer,
  onAnswer,
}: QuestionTopicProps): ReactNode {
  return (
    <Topic title={title} needsAnswer={answer === undefined}>
      <Radio.Group label={message} value={answer ?? null} onChange={onAnswer}>
        <Group gap="lg" mt="xs">
          {options.map(({ value, label }) => (
            <Radio key={value} value={value} label={label} />
          ))}
        </Group>
      </Radio.Group>
    </Topic>
  );
}
