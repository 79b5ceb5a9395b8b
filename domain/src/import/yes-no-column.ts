import { textOf } from './cell.ts';
import { meansUnknown, UNANSWERED, type CellReader, type Column, type Reading } from './column.ts';
import type { ColumnField } from './column-fields.ts';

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

  return (cell) => {
    const word = textOf(cell).toLowerCase();
    if (word === '') return whenEmpty;
    if (meansUnknown(word)) return null;
    if (yes.has(word)) return { value: true };
    return no.has(word) ? { value: false } : { problem: 'Give yes or no.' };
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
