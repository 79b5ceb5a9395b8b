import { protectCell } from '@tracking/domain/spreadsheet-text';
import Papa from 'papaparse';

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** Without it, Excel reads a UTF-8 file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** A line for each row. Cells are written as given, so text must have been through `protectCell`. */
export function csvLines(rows: string[][]): string {
  return rows.length === 0 ? '' : Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
}

/** A file, or the start of one, whose cells are all text. None of them can run as a formula. */
export function csvFile(rows: string[][]): string {
  return BYTE_ORDER_MARK + csvLines(rows.map((cells) => cells.map(protectCell)));
}
