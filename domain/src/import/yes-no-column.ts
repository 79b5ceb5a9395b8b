import { plainlyTyped, storableText } from '../text.ts';
import { textOf } from './cell.ts';
import { meansUnknown, UNANSWERED, type CellReader, type Column, type Reading } from './column.ts';
import type { ColumnField } from './column-fields.ts';
import { disposalReasonIn } from './disposal-cell.ts';

const TICKS = ['x', '✓', '✔', '☑'];
// With the words that Excel saves for TRUE and FALSE in other languages.
const YES = 'yes y true t 1 on ja j oui sí si sì sim wahr vrai verdadero vero waar'.split(' ');
const NO = 'no n false f 0 off nein nee non não falsch faux falso onwaar ✗ ✘ ☐'.split(' ');

const WORDS_OF: Partial<Record<ColumnField, { yes: string[]; no: string[] }>> = {
  working: {
    yes: ['working', 'operational', 'ok', 'in service'],
    no: ['not working', 'non-working', 'broken', 'down', 'out of order', 'out of service'],
  },
  useTaxPaid: { yes: ['paid'], no: ['unpaid', 'not paid'] },
  active: { yes: ['active', 'open'], no: ['deactivated', 'inactive', 'not active', 'closed'] },
};

/** Under these a company writes its own words, such as "In stock" or "Needs repair". */
const STATUS_HEADER = /status|condition/i;
const MOST_STATUSES = 12;
const LONGEST_QUOTE = 60;

export function yesNoReader(column: Column): CellReader {
  const ownWords = WORDS_OF[column.field] ?? { yes: [], no: [] };
  const yes = new Set([...YES, ...TICKS, ...ownWords.yes]);
  const no = new Set([...NO, ...ownWords.no]);
  const words = [...new Set(column.cells.map((cell) => textOf(cell).toLowerCase()))];
  // Beside another way to say yes, an x may be a cross that says no.
  if (words.some((word) => word !== 'x' && yes.has(word))) yes.delete('x');

  const marksOnlyYes =
    words.some((word) => TICKS.includes(word) && yes.has(word)) &&
    !words.some((word) => no.has(word));
  const whenEmpty = marksOnlyYes && words.includes('') ? askAboutEmptyCells(column) : null;

  const otherWords = words.filter((word) => !meansUnknown(word) && !yes.has(word) && !no.has(word));
  const statuses = askAboutStatuses(column, otherWords);

  return (cell) => {
    const word = textOf(cell).toLowerCase();
    if (word === '') return whenEmpty;
    if (meansUnknown(word)) return null;
    if (yes.has(word)) return { value: true };
    if (no.has(word)) return { value: false };
    return statuses.get(word) ?? { problem: 'Give yes or no.' };
  };
}

function askAboutEmptyCells(column: Column): Reading {
  const answer = column.ask('empty', {
    message: `Some rows are ticked under "${column.label}". What does an empty cell mean?`,
    options: [
      { value: 'no', label: 'No' },
      { value: 'nothing', label: 'Nothing: it was not filled in' },
    ],
  });
  if (answer === null) return UNANSWERED;
  return answer === 'no' ? { value: false } : null;
}

function askAboutStatuses(column: Column, words: string[]): Map<string, Reading> {
  const statuses = new Map<string, Reading>();
  const isStatusColumn = column.field === 'working' && STATUS_HEADER.test(column.header);
  if (!isStatusColumn || words.length > MOST_STATUSES) return statuses;

  for (const word of words) statuses.set(word, askIfWorking(column, word));
  return statuses;
}

function askIfWorking(column: Column, word: string): Reading {
  // Either answer would bring a machine that was sold back into the books.
  if (disposalReasonIn(word)) {
    return { problem: 'This asset is gone. Give its disposal date, and empty this cell.' };
  }
  const quoted = storableText(plainlyTyped(word).slice(0, LONGEST_QUOTE));
  const answer = column.ask(`status ${quoted}`, {
    message: `Some rows say "${quoted}". Do those machines work?`,
    options: [
      { value: 'yes', label: 'Working' },
      { value: 'no', label: 'Non-working' },
    ],
  });
  return answer === null ? UNANSWERED : { value: answer === 'yes' };
}
