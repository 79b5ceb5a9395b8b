import type { ColumnField, ListFields } from '@tracking/domain/import/column-fields';
import { TOP_ROWS } from '@tracking/domain/import/find-header';
import { matchHeaders } from '@tracking/domain/import/match-headers';
import type { Import } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { CalendarDate } from '@tracking/domain/time';
import { errors, type ApiError } from '../../../errors.ts';
import { checkColumns, checkDefaults, type Defaults } from './check-choices.ts';
import { describeColumns, describeTopRows } from './describe-file.ts';
import { layoutKeyOf, rememberedColumns, rememberedHeaderRow, type Layout } from './layout.ts';
import { emptyColumnsOf, leftOutColumnsOf } from './left-out-columns.ts';
import { Questions } from './questions.ts';
import { readFile } from './read-file.ts';
import { tableOf, type Table } from './table.ts';

type ReadingChoices = Pick<
  ImportChoices,
  'sheet' | 'headerRow' | 'columns' | 'answers' | 'defaults'
>;

export interface ReadOptions extends ListFields {
  encoding: string;
  choices: ReadingChoices;
  /** For a new file: one of these takes the place of the choices, if it has the file's headers. */
  layouts: Layout[];
  today: CalendarDate;
  currency: string;
}

export interface ListDescription extends Pick<
  Import,
  | 'sheets'
  | 'sheet'
  | 'headerRow'
  | 'topRows'
  | 'columns'
  | 'leftOutColumns'
  | 'isRemembered'
  | 'questions'
  | 'answeredQuestions'
> {
  /** Those that it was read by, with what was remembered or assumed. */
  choices: ReadingChoices;
  layout: Layout;
}

export interface OpenList {
  table: Table;
  /** Of each column. */
  fields: (ColumnField | null)[];
  defaults: Defaults;
  questions: Questions;
  /** Call it once the rows have raised all their questions. */
  describe: () => ListDescription;
}

/** Finds the table in a CSV, TSV or xlsx file, and the field of each of its columns. */
export async function openList(file: Uint8Array, options: ReadOptions): Promise<OpenList> {
  const { kind, encoding, layouts, extraFields } = options;
  const choices = { ...options.choices };
  const content = await readFile(file, { kind, encoding, sheet: choices.sheet });
  const { sheets, sheet, rows } = content;
  const topRows = describeTopRows(rows.slice(0, TOP_ROWS));
  choices.headerRow ??= rememberedHeaderRow(rows, layouts);
  const table = tableOf(content, kind, choices.headerRow);
  if (!table) throw nothingToRead(choices.sheet);
  const { headers, headerRow } = table;

  const key = layoutKeyOf(headerRow);
  const remembered = layouts.find((layout) => layout.key === key);
  const emptyColumns = emptyColumnsOf(table);
  const matched = matchHeaders(headers, kind, { extraFields, emptyColumns });
  if (remembered) {
    choices.columns = rememberedColumns(remembered, options, matched, emptyColumns);
    choices.defaults = remembered.defaults;
  }
  const fields = choices.columns ?? matched;
  checkColumns(fields, headers.length, options);
  const defaults = checkDefaults(choices.defaults, fields, kind);

  const sheetIndex = sheet === null ? 0 : sheets.indexOf(sheet);
  const questions = new Questions(sheetIndex, choices.answers, remembered?.answers);

  const describe = (): ListDescription => ({
    sheets,
    sheet,
    headerRow: headerRow.row,
    topRows,
    columns: describeColumns(table, fields),
    leftOutColumns: leftOutColumnsOf(table, fields, options),
    isRemembered: remembered !== undefined,
    questions: questions.open,
    answeredQuestions: questions.answered,
    choices: { ...choices, answers: questions.answers },
    layout: {
      key,
      isHeaderChosen: choices.headerRow !== null,
      columns: choices.columns,
      emptyColumns,
      defaults: choices.defaults,
      answers: questions.toRemember,
    },
  });
  return { table, fields, defaults, questions, describe };
}

function nothingToRead(chosenSheet: string | null): ApiError {
  return chosenSheet === null
    ? errors.invalid({ file: 'This is empty. Choose a file that holds a list.' })
    : errors.invalid({
        sheet: `The sheet "${chosenSheet}" is empty. Choose one that holds a list.`,
      });
}
