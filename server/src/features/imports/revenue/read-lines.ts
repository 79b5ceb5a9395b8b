import { textOf, type Cell } from '@tracking/domain/import/cell';
import type { CellReader, Reading } from '@tracking/domain/import/column';
import { readerOf } from '@tracking/domain/import/field-rules';
import { FIELD_LABELS, type RevenueField } from '@tracking/domain/import/fields';
import { withYear } from '@tracking/domain/import/sales-readers';
import { monthOf, type Month } from '@tracking/domain/month';
import { storableText } from '@tracking/domain/text';
import { yearOf } from '@tracking/domain/time';
import type { FileRow } from '../reading/file-rows.ts';
import type { OpenList, ReadOptions } from '../reading/open-list.ts';
import { MENTIONS_TOTAL } from '../reading/total-label.ts';
import type { SalesLine } from './sales-line.ts';

/** A name one column further right is as deep as one indented by this many spaces. */
const DEPTH_OF_A_COLUMN = 4;
const LONGEST_NAME = 200;
const EARLIEST_YEAR = 2000;

/** A column of amounts. With no month of its own, each row's cell gives one. */
export interface AmountColumn {
  index: number;
  month: Month | null;
}

type ReadField = (record: FileRow) => { cell: Cell; reading: Reading };

/** Reads each row's cells. Which rows are totals or headings is decided afterwards. */
export function readLines(
  list: OpenList,
  options: ReadOptions,
  columns: AmountColumn[],
): SalesLine[] {
  const { table, fields } = list;
  const { headers, records } = table;
  const hasMonthColumns = fields.includes('monthCents');
  const totalIndex = hasMonthColumns ? fields.indexOf('amountCents') : -1;
  const hasDates = !hasMonthColumns && fields.includes('soldIn');
  const nameColumns = nameColumnsOf(list);

  const nameIndexOf = ({ cells }: FileRow): number => nameColumns.find((at) => cells[at]) ?? -1;
  const readName = fieldReader(list, options, 'accountName', nameIndexOf);
  const readNumber = fieldReader(list, options, 'customerNumber');
  const readSoldIn = hasDates ? fieldReader(list, options, 'soldIn') : null;
  const readAmount = amountReader(list, options, columns);

  return records.map((record) => {
    const column = Math.max(nameColumns.indexOf(nameIndexOf(record)), 0);
    const depth = column * DEPTH_OF_A_COLUMN + (record.indent ?? 0);
    const role = record.isNoRecord ? 'other' : 'sale';
    const line: SalesLine = { record, role, name: '', depth, amounts: [], errors: {} };
    if (record.problem) line.errors.row = { cell: '', message: record.problem };

    line.name = valueOf(line, 'accountName', readName) ?? '';
    line.customerNumber = valueOf(line, 'customerNumber', readNumber);
    if (readSoldIn) line.soldIn = valueOf(line, 'soldIn', readSoldIn);
    if (readSoldIn) checkDate(line, yearOf(options.today) + 1);

    for (const { index, month } of columns) {
      const cell = record.cells[index] ?? '';
      const reading = readAmount(cell);
      if (reading === null) continue;
      if ('value' in reading) {
        const cents = Number(reading.value);
        line.amounts.push({ month: line.soldIn ? monthOf(line.soldIn) : month, cents });
      } else {
        const place = hasMonthColumns ? `Under ${storableText(headers[index] ?? '')}: ` : '';
        addError(line, 'amountCents', cell, place + reading.problem);
      }
    }
    const rowTotal = readAmount(record.cells[totalIndex] ?? '');
    if (rowTotal && 'value' in rowTotal) line.rowTotalCents = Number(rowTotal.value);

    if (line.name === '' && line.soldIn === undefined) line.name = labelInOtherColumn(line);
    return line;
  });
}

/** A report may indent its names by putting them in further columns that have no header. */
function nameColumnsOf({ table: { headers }, fields }: OpenList): number[] {
  const first = fields.indexOf('accountName');
  if (first === -1) return [];
  const columns = [first];
  if (headers[first] !== '') return columns;
  for (let next = first + 1; headers[next] === '' && !fields[next]; next++) columns.push(next);
  return columns;
}

function fieldReader(
  list: OpenList,
  options: ReadOptions,
  field: RevenueField,
  indexOf: (record: FileRow) => number = () => list.fields.indexOf(field),
): ReadField {
  const { table, fields } = list;
  const position = fields.indexOf(field);
  const yearIndex = field === 'soldIn' ? fields.indexOf('salesYear') : -1;
  function cellOf(record: FileRow): Cell {
    const cell = record.cells[indexOf(record)] ?? '';
    return yearIndex === -1 ? cell : withYear(cell, record.cells[yearIndex] ?? '');
  }

  const read = columnReader(list, options, field, position, table.records.map(cellOf));
  // Names and dates repeat from row to row, and are slow to read.
  const known = new Map<Cell, Reading>();
  return (record) => {
    const cell = cellOf(record);
    if (!known.has(cell)) known.set(cell, read(cell));
    return { cell, reading: known.get(cell) ?? null };
  };
}

/** One format holds for all the columns of amounts, so it is asked for at most once. */
function amountReader(list: OpenList, options: ReadOptions, columns: AmountColumn[]): CellReader {
  const valid = list.table.records.filter(({ problem }) => !problem);
  const cells = valid.flatMap((record) => columns.map(({ index }) => record.cells[index] ?? ''));
  return columnReader(list, options, 'amountCents', columns[0]?.index ?? -1, cells);
}

function columnReader(
  { table, questions }: OpenList,
  options: ReadOptions,
  field: RevenueField,
  position: number,
  cells: Cell[],
): CellReader {
  const { today, currency } = options;
  const names = { field, label: FIELD_LABELS[field], header: table.headers[position] ?? '' };
  const ask = questions.about(field, position);
  return readerOf(options, { ...names, cells, today, currency, ask });
}

function valueOf(line: SalesLine, field: RevenueField, read: ReadField): string | undefined {
  const { cell, reading } = read(line.record);
  if (reading && 'value' in reading) return String(reading.value);
  if (reading) addError(line, field, cell, reading.problem);
  return undefined;
}

function checkDate(line: SalesLine, latestYear: number): void {
  if (line.soldIn === undefined) {
    addError(line, 'soldIn', '', 'Fill this in.');
  } else if (yearOf(line.soldIn) < EARLIEST_YEAR || yearOf(line.soldIn) > latestYear) {
    addError(line, 'soldIn', line.soldIn, `Give a year from ${EARLIEST_YEAR} to ${latestYear}.`);
    line.soldIn = undefined;
  }
}

function addError(line: SalesLine, field: RevenueField, cell: Cell, message: string): void {
  line.errors[field] ??= { cell: storableText(textOf(cell)), message };
}

/** A heading or a total is often in a report's first column, whatever that column holds. */
function labelInOtherColumn({ record }: SalesLine): string {
  const filled = record.cells.filter((cell) => cell !== '');
  const [first] = filled;
  if (typeof first !== 'string' || !/\p{L}/u.test(first)) return '';
  const isOwnWords = filled.length === 1 || MENTIONS_TOTAL.test(first);
  return isOwnWords ? storableText(first.slice(0, LONGEST_NAME)) : '';
}
