import type { Question } from '../schemas/import.ts';
import type { CalendarDate } from '../time.ts';
import type { Cell } from './cell.ts';
import type { ColumnField } from './column-fields.ts';

/**
 * Puts a question to the user. Gives the value of the option they chose. Until they have, it gives
 * the `assumed` one, or null.
 */
export type Ask = (
  topic: string,
  question: Pick<Question, 'title' | 'message' | 'options'> & { assumed?: string },
) => string | null;

/** A column of a file, with everything needed to choose its format. */
export interface Column {
  field: ColumnField;
  /** The field's name, for questions. */
  label: string;
  header: string;
  cells: Cell[];
  today: CalendarDate;
  currency: string;
  ask: Ask;
}

/** Null for a cell that gives no value. */
export type Reading = { value: string | number | boolean } | { problem: string } | null;

export type CellReader = (cell: Cell) => Reading;

export const UNANSWERED = {
  problem: 'This can be read in more than one way. Answer the question about its column.',
};

const PLACEHOLDER = /^(?:|[-–—]+|n\/a|n\.a\.?|null|\(null\)|\(blank\)|\\N)$/i;
const NOT_KNOWN = /^(?:\?+|na|none|unknown|tbd|tba)$/i;

/** An empty cell, or what people and databases write in place of any missing value. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Also the words that could be a name or a note, but never a figure, a date or a serial. */
export function meansUnknown(text: string): boolean {
  return isPlaceholder(text) || NOT_KNOWN.test(text);
}
