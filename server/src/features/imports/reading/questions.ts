import type { Ask } from '@tracking/domain/import/column';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportChoices, Question } from '@tracking/domain/schemas/import';

/** The questions that a file raises, sorted by whether the user has answered them. */
export class Questions {
  readonly open: Question[] = [];
  readonly answered: Question[] = [];
  private readonly answers: ImportChoices['answers'];

  constructor(answers: ImportChoices['answers']) {
    this.answers = answers;
  }

  /** An id names the column's position, so an answer never passes to another column or sheet. */
  about(field: ColumnField, position: string): Ask {
    return (topic, { message, options }) => {
      const id = `${field}:${topic}:${position}`;
      const chosen = options.find(({ value }) => value === this.answers[id]);
      const list = chosen ? this.answered : this.open;
      list.push({ id, field, message, options });
      return chosen?.value ?? null;
    };
  }
}
