import { Readable } from 'node:stream';
import type { ImportKind } from '@tracking/domain/import/fields';
import { findHeader, likeliestFirst, TOP_ROWS } from '@tracking/domain/import/find-header';
import { unprotectCell } from '@tracking/domain/spreadsheet-text';
import Papa from 'papaparse';
import { errors, type ApiError } from '../../../errors.ts';
import { decodeText } from './decode-text.ts';
import { FileRows, ROWS_OF_A_SHEET, tooManyRows, type FileRow } from './file-rows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\r?\n/i;
const CONTENT = /[^\s,;|]/;
const SAMPLE_LENGTH = 64 * 1024;
const LONGEST_ROW = 5_000_000;
// How other programs keep Excel from dropping the zeros of ="000420".
const TEXT_FORMULA = /^="([^"]*)"$/;

export async function readTextFile(
  file: Uint8Array,
  encoding: string,
  kind: ImportKind,
): Promise<{ rows: FileRow[]; delimiter: string }> {
  const [firstPiece = ''] = decodeText(file, encoding);
  const [delimiterLine = '', namedDelimiter] = DELIMITER_LINE.exec(firstPiece) ?? [];
  // Excel shows no row for its `sep=` line, so it is not counted.
  const readPieces = (): IteratorObject<string> =>
    decodeText(file, encoding).map((piece, index) =>
      index === 0 ? piece.slice(delimiterLine.length) : piece,
    );

  if (!readPieces().some((piece) => CONTENT.test(piece))) return { rows: [], delimiter: ',' };
  const delimiter = namedDelimiter ?? delimiterOf(sampleOf(readPieces()), kind);

  return { rows: await splitIntoRows(readPieces(), delimiter), delimiter };
}

function sampleOf(pieces: Iterable<string>): string {
  let sample = '';
  for (const piece of pieces) {
    sample += piece;
    if (sample.length >= SAMPLE_LENGTH) break;
  }
  return sample.slice(0, SAMPLE_LENGTH);
}

/**
 * Picks the delimiter that gives the best header row. Picking the most frequent one would be misled
 * by decimal commas.
 */
function delimiterOf(sample: string, kind: ImportKind): string {
  const trials = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, TOP_ROWS).map((cells) => ({ cells: cells.map(cellText) }));
    const header = findHeader(rows, kind);
    return header ? { delimiter, header } : [];
  });
  trials.sort((a, b) => likeliestFirst(a.header, b.header));
  return trials[0]?.delimiter ?? ',';
}

function splitIntoRows(pieces: Iterable<string>, delimiter: string): Promise<FileRow[]> {
  const text = Readable.from(pieces);
  const found = new FileRows();
  let row = 0;
  let lengthSinceRow = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step: ({ data, errors: quoteErrors }) => {
        row += 1;
        lengthSinceRow = 0;
        if (row > ROWS_OF_A_SHEET) throw tooManyRows();
        if (quoteErrors.length > 0) throw unclosedQuote(row);
        found.add(row, data.map(cellText), indentOf(data));
      },
      complete: () => resolve(found.rows),
      error: (error) => {
        text.destroy();
        reject(error);
      },
    });
    // The parser would hold all that follows an open quote, and read it again with each piece.
    text.on('data', (piece: string) => {
      lengthSinceRow += piece.length;
      if (lengthSinceRow > LONGEST_ROW) text.destroy(unclosedQuote(row + 1));
    });
  });
}

function unclosedQuote(row: number): ApiError {
  return errors.invalid({
    file: `Row ${row} has a cell that starts with a quote (") and does not end with one, so the rows after it cannot be told apart. Close or remove the quote.`,
  });
}

function indentOf(cells: string[]): number {
  const first = cells.find((cell) => cell.trim() !== '') ?? '';
  return first.length - first.trimStart().length;
}

function cellText(cell: string): string {
  const text = cell.trim().replaceAll('\r\n', '\n');
  return (TEXT_FORMULA.exec(text)?.[1] ?? unprotectCell(text)).trim();
}
