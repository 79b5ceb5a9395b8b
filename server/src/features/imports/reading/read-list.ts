import { extraFieldIdIn } from '@tracking/domain/extra-values';
import { textOf } from '@tracking/domain/import/cell';
import type { Ask } from '@tracking/domain/import/column';
import { labelOf, type ListFields } from '@tracking/domain/import/column-fields';
import { readerOf } from '@tracking/domain/import/field-rules';
import type { ImportValues } from '@tracking/domain/import/fields';
import { matchHeaders } from '@tracking/domain/import/match-headers';
import {
  MAX_IMPORT_ROWS,
  type ImportChoices,
  type ImportColumn,
  type ImportRow,
  type Question,
} from '@tracking/domain/schemas/import';
import { storableText } from '@tracking/domain/text';
import type { CalendarDate } from '@tracking/domain/time';
import { errors, type ApiError } from '../../../errors.ts';
import { checkColumns, checkDefaults, type Defaults } from './check-choices.ts';
import { tooManyRows, type FileRow } from './file-rows.ts';
import { Questions } from './questions.ts';
import { readFile } from './read-file.ts';
import { tableOf, type UsedColumn } from './table.ts';
import { markTotals } from './total-rows.ts';

const EXAMPLE_COUNT = 3;
const LONGEST_EXAMPLE = 100;

export interface ReadOptions extends ListFields {
  encoding: string;
  choices: Pick<ImportChoices, 'sheet' | 'columns' | 'answers' | 'defaults'>;
  today: CalendarDate;
  currency: string;
}

export interface ParsedRow {
  row: number;
  /** As the file has them: one for each column, and then any that the row has too many. */
  cells: string[];
  values: ImportValues;
  /** By field. A problem with the row as a whole is under `row`. */
  errors: ImportRow['errors'];
}

export interface List {
  sheets: string[];
  /** The one that was read. Null for a text file. */
  sheet: string | null;
  columns: ImportColumn[];
  questions: Question[];
  answeredQuestions: Question[];
  rowCount: number;
  /** Like `slice`, so that a long list can be read one batch at a time. */
  readRows: (start: number, end: number) => ParsedRow[];
}

/** Turns a CSV, TSV or xlsx file into values, each checked by its field's schema. */
export async function readList(file: Uint8Array, options: ReadOptions): Promise<List> {
  const { kind, encoding, choices, today, currency } = options;
  const { sheets, sheet, rows } = await readFile(file, { kind, encoding, sheet: choices.sheet });
  const table = tableOf(rows, kind);
  if (!table) throw nothingToRead(choices.sheet);
  const { headers, headerRow, hasKnownHeader, records } = table;

  const fields = choices.columns ?? matchHeaders(headers, kind);
  checkColumns(fields, headers.length, options);
  const defaults = checkDefaults(choices.defaults, fields, kind);

  const questions = new Questions(choices.answers);
  const sheetIndex = sheet === null ? 0 : sheets.indexOf(sheet);
  const firstField = fields.find((field) => field !== null);
  if (firstField && !hasKnownHeader) {
    const ask = questions.about(firstField, `${sheetIndex}`);
    if (isRecord(headerRow, ask)) records.unshift(...rows.slice(0, rows.indexOf(headerRow) + 1));
  }
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (records.length === 0) throw errors.invalid({ file: 'This has no rows under its headers.' });

  const usedColumns = fields.flatMap((field, index) => {
    if (field === null) return [];
    const header = headers[index] ?? '';
    const cells = records.map((record) => record.cells[index] ?? '');
    const ask = questions.about(field, `${sheetIndex}:${index}`);
    const column = { field, label: labelOf(options, field), header, cells, today, currency, ask };
    return { index, field, read: readerOf(options, column) };
  });
  if (firstField) markTotals(records, usedColumns, questions.about(firstField, `${sheetIndex}`));

  return {
    sheets,
    sheet,
    columns: headers.map((header, index) => ({
      header: storableText(header),
      field: fields[index] ?? null,
      examples: examplesOf(records, index),
    })),
    questions: questions.open,
    answeredQuestions: questions.answered,
    rowCount: records.length,
    readRows: (start, end) =>
      records.slice(start, end).map((record) => readRecord(record, headers, usedColumns, defaults)),
  };
}

function nothingToRead(chosenSheet: string | null): ApiError {
  return chosenSheet === null
    ? errors.invalid({ file: 'This is empty. Choose a file that holds a list.' })
    : errors.invalid({
        sheet: `The sheet "${chosenSheet}" is empty. Choose one that holds a list.`,
      });
}

/** A list without headers would otherwise lose its first record. */
function isRecord({ row }: FileRow, ask: Ask): boolean {
  const answer = ask('header', {
    message: `Row ${row} has no header that we know. What does it hold?`,
    options: [
      { value: 'headers', label: 'The names of the columns' },
      { value: 'record', label: 'A record to import: the file has no headers' },
    ],
  });
  return answer === 'record';
}

function examplesOf(records: FileRow[], index: number): string[] {
  const examples = new Set<string>();
  for (const record of records) {
    const cell = record.cells[index];
    if (cell) examples.add(textOf(cell));
    if (examples.size === EXAMPLE_COUNT) break;
  }
  return [...examples].map((example) => storableText(example.slice(0, LONGEST_EXAMPLE)));
}

function readRecord(
  record: FileRow,
  headers: string[],
  usedColumns: UsedColumn[],
  defaults: Defaults,
): ParsedRow {
  const ownCells = record.problem ? record.cells : record.cells.slice(0, headers.length);
  const cells = ownCells.map((cell) => storableText(textOf(cell)));
  while (cells.length < headers.length) cells.push('');

  const values: Record<string, unknown> = { ...defaults };
  const extra: Record<string, unknown> = {};
  const problems: ParsedRow['errors'] = {};
  if (record.problem) problems.row = { cell: '', message: record.problem };

  for (const { index, field, read } of usedColumns) {
    const reading = read(ownCells[index] ?? '');
    if (reading === null) continue;
    const extraId = extraFieldIdIn(field);
    if ('problem' in reading)
      problems[field] = { cell: cells[index] ?? '', message: reading.problem };
    else if (extraId === null) values[field] = reading.value;
    else extra[extraId] = reading.value;
  }
  if (Object.keys(extra).length > 0) values.extra = extra;
  // Each value has passed its own field's schema, which the compiler cannot follow.
  return { row: record.row, cells, values: values as ImportValues, errors: problems };
}
