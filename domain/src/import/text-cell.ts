import { textOf, type Cell } from './cell.ts';
import { meansUnknown, type Reading } from './column.ts';

const SCIENTIFIC = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
/** From 16 digits on, a spreadsheet stores zeros in place of the last ones. */
const SMALLEST_CUT_NUMBER = 1e15;
const REMEDY = 'Format the column as text and enter it again.';

export function readText(cell: Cell): Reading {
  if (cell === '') return null;
  if (typeof cell !== 'string' && cell.type === 'date') {
    return { problem: `A spreadsheet has turned this into a date. ${REMEDY}` };
  }
  return { value: textOf(cell) };
}

/** A code, a serial or a customer number, of which every digit counts. */
export function readIdentifier(cell: Cell): Reading {
  const isCutNumber =
    typeof cell !== 'string' && cell.type === 'number' && cell.value >= SMALLEST_CUT_NUMBER;
  if (isCutNumber || SCIENTIFIC.test(textOf(cell))) {
    return { problem: `A spreadsheet has shortened this number and lost digits. ${REMEDY}` };
  }
  return readText(cell);
}

/** "N/A" counts as empty, or two accounts that both say it would be matched as one. */
export function readCustomerNumber(cell: Cell): Reading {
  return meansUnknown(textOf(cell)) ? null : readIdentifier(cell);
}
