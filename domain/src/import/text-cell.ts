import { nameKey } from '../text.ts';
import { isDateCell, isNumberCell, textOf, type Cell } from './cell.ts';
import { isPlaceholder, meansUnknown, type CellReader, type Reading } from './column.ts';

const SCIENTIFIC = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
/** From 16 digits on, a spreadsheet stores zeros in place of the last ones. */
const SMALLEST_CUT_NUMBER = 1e15;
/** What Excel saves to CSV for a code such as 01-02. */
const DAY_AND_MONTH = /^\d\d?-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
const REMEDY = 'Format the column as text and enter it again.';
const MADE_A_DATE = { problem: `A spreadsheet has turned this into a date. ${REMEDY}` };

export function readText(cell: Cell): Reading {
  if (isPlaceholder(textOf(cell))) return null;
  if (isDateCell(cell)) return MADE_A_DATE;
  return { value: textOf(cell) };
}

/** A note may well be a date, which a name or a code never is. */
export function readFreeText(cell: Cell): Reading {
  return readText(textOf(cell));
}

/** "N/A" may be one of the choices. */
export function choiceReader(options: string[]): CellReader {
  const keys = new Set(options.map(nameKey));
  return (cell) => (keys.has(nameKey(textOf(cell))) ? { value: textOf(cell) } : readFreeText(cell));
}

/** A code, a serial or a customer number, of which every digit counts. */
export function readIdentifier(cell: Cell): Reading {
  if (meansUnknown(textOf(cell))) return null;
  const isCutNumber = isNumberCell(cell) && cell.value >= SMALLEST_CUT_NUMBER;
  if (isCutNumber || SCIENTIFIC.test(textOf(cell))) {
    return { problem: `A spreadsheet has shortened this number and lost digits. ${REMEDY}` };
  }
  return DAY_AND_MONTH.test(textOf(cell)) ? MADE_A_DATE : readText(cell);
}
