import { RATE_QUESTION_ID } from '@tracking/domain/schemas/import-choices';
import type { Question } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import type { CalendarDate } from '@tracking/domain/time';
import type { ImportContext } from './context.ts';
import type { DecidedRow } from './decision.ts';

const OPTIONS = [
  { value: 'new', label: 'A new rate from a date' },
  { value: 'correction', label: 'A correction' },
];

interface Questions {
  questions: Question[];
  answeredQuestions: Question[];
}

/** A location's first rate needs no question, and neither does clearing one. */
export function replacesRate({ outcome, oldValues, values }: DecidedRow): boolean {
  const hadRate = typeof oldValues?.useTaxRate === 'number';
  return outcome === 'updated' && hadRate && typeof values.useTaxRate === 'number';
}

/** Adds the question of what a changed rate means, if the file changes any. */
export function withRateQuestion(
  { questions, answeredQuestions }: Questions,
  answers: ImportContext['choices']['answers'],
  replacedRateCount: number,
): Questions {
  if (replacedRateCount === 0) return { questions, answeredQuestions };
  const question: Question = {
    id: RATE_QUESTION_ID,
    field: 'useTaxRate',
    message: `The file changes the rate of ${countOf(replacedRateCount, 'location')}. What kind of change is it?`,
    options: OPTIONS,
  };
  const isAnswered = OPTIONS.some(({ value }) => value === answers[RATE_QUESTION_ID]);
  return isAnswered
    ? { questions, answeredQuestions: [...answeredQuestions, question] }
    : { questions: [...questions, question], answeredQuestions };
}

/** Undefined when the file's rates correct those in force. */
export function startOfNewRates({ choices, today }: ImportContext): CalendarDate | undefined {
  if (choices.answers[RATE_QUESTION_ID] !== 'new') return undefined;
  return choices.ratesFrom ?? today;
}
