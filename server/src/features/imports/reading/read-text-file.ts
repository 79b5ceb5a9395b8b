import type { ImportKind } from '@tracking/domain/import/fields';
import { findHeader, likeliestFirst } from '@tracking/domain/import/find-header';
import { ENCODINGS } from '@tracking/domain/schemas/import';
import { unprotectCell } from '@tracking/domain/spreadsheet-text';
import Papa from 'papaparse';
import { errors, type ApiError } from '../../../errors.ts';
import {
  FileRows,
  ROWS_OF_A_SHEET,
  tooManyColumns,
  tooManyRows,
  type FileRow,
} from './file-rows.ts';
import { markShiftedRows } from './shifted-rows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\r?\n/i;
const CONTENT = /[^\s,;|]/;
const ENDLESS_LINE = /(?:^|\n)[^\n]{1000000}/;
const MOST_SHARED_TEXTS = 1000;
const SAMPLE_LENGTH = 64 * 1024;
// How other programs keep Excel from dropping the zeros of ="000420".
const TEXT_FORMULA = /^="([^"]*)"$/;

export function readTextFile(file: Uint8Array, encoding: string, kind: ImportKind): FileRow[] {
  // Replacing CRLF too would copy most files. Its CR is trimmed off the row's last cell.
  const wholeText = decode(file, encoding).replace(/\r(?!\n)/g, '\n');
  // Excel shows no row for its `sep=` line, so it is not counted.
  const [delimiterLine = '', namedDelimiter] = DELIMITER_LINE.exec(wholeText) ?? [];
  const text = wholeText.slice(delimiterLine.length);
  if (!CONTENT.test(text)) return [];
  // Splitting such a line into cells could take more memory than the server has.
  if (ENDLESS_LINE.test(text)) throw tooManyColumns();
  const delimiter = namedDelimiter ?? delimiterOf(text, kind);

  const rows = splitIntoRows(text, delimiter);
  const header = findHeader(rows, kind);
  if (header) markShiftedRows(rows.slice(header.index), delimiter);
  return rows;
}

function decode(file: Uint8Array, encoding: string): string {
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw wrongEncoding(encoding);
  }
  // UTF-16 passes as most other encodings, with a NUL beside every letter.
  if (/\0.\0/.test(text.slice(0, SAMPLE_LENGTH))) throw wrongEncoding(encoding);
  return text;
}

function wrongEncoding(encoding: string): ApiError {
  const name = ENCODINGS[encoding] ?? encoding;
  return errors.invalid({
    encoding: `This file is not saved as ${name}. Choose how it was saved.`,
  });
}

/** The one that gives the best header. Counting marks would be misled by decimal commas. */
function delimiterOf(text: string, kind: ImportKind): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const trials = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const rows = data.map((cells) => ({ cells: cells.map(cellText) }));
    const header = findHeader(rows, kind);
    return header ? { delimiter, header } : [];
  });
  trials.sort((a, b) => likeliestFirst(a.header, b.header));
  return trials[0]?.delimiter ?? ',';
}

function splitIntoRows(text: string, delimiter: string): FileRow[] {
  const found = new FileRows();
  const shared = sharedTexts();
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step: ({ data, errors: quoteErrors }) => {
      row += 1;
      if (row > ROWS_OF_A_SHEET) throw tooManyRows();
      if (quoteErrors.length > 0) {
        throw errors.invalid({
          file: `Row ${row} has a cell that starts with a quote (") and does not end with one, so the rows after it cannot be told apart. Close or remove the quote.`,
        });
      }
      found.add({ row, cells: data.map(cellText).map(shared) });
    },
  });
  return found.rows;
}

/** Most columns repeat a few texts, which need to be in memory only once. */
function sharedTexts(): (text: string, column: number) => string {
  const columns: Map<string, string>[] = [];
  return (text, column) => {
    const texts = (columns[column] ??= new Map<string, string>());
    const known = texts.get(text);
    if (known === undefined && texts.size < MOST_SHARED_TEXTS) texts.set(text, text);
    return known ?? text;
  };
}

function cellText(cell: string): string {
  const text = cell.trim().replaceAll('\r\n', '\n');
  return (TEXT_FORMULA.exec(text)?.[1] ?? unprotectCell(text)).trim();
}
