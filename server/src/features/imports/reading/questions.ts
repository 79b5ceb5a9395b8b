import type { Ask } from '@tracking/domain/import/column';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { Question } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';

type Answers = ImportChoices['answers'];

/** These are about how a kind of file is written. The others are about some rows of one file. */
const REMEMBERED_TOPICS = ['format', 'scale', 'currency', 'empty', 'groups', 'credits', 'notSales'];

/** The questions that a file raises, sorted by whether they have an answer. */
export class Questions {
  readonly open: Question[] = [];
  readonly answered: Question[] = [];
  /** The user's, with those that were remembered or assumed. */
  readonly answers: Answers;
  /** Those to remember for the next file, by field and topic. */
  readonly toRemember: Answers;
  private readonly sheetIndex: number;

  constructor(sheetIndex: number, answers: Answers, remembered: Answers = {}) {
    this.sheetIndex = sheetIndex;
    this.answers = { ...answers };
    this.toRemember = { ...remembered };
  }

  /** An id names the column's position, so an answer never passes to another column or sheet. */
  about(field: ColumnField, column?: number): Ask {
    const position = column === undefined ? this.sheetIndex : `${this.sheetIndex}:${column}`;
    return (topic, { assumed, ...question }) => {
      const subject = `${field}:${topic}`;
      const id = `${subject}:${position}`;
      const answer = [this.answers[id], this.toRemember[subject], assumed].find((given) =>
        question.options.some(({ value }) => value === given),
      );
      if (answer === undefined) {
        this.open.push({ id, field, ...question });
        return null;
      }

      this.answered.push({ id, field, ...question });
      this.answers[id] = answer;
      if (REMEMBERED_TOPICS.includes(topic)) this.toRemember[subject] = answer;
      return answer;
    };
  }
}
