import type { Ask } from '@tracking/domain/import/column';
import { labelOf, type ColumnField, type ListFields } from '@tracking/domain/import/column-fields';
import { readerOf } from '@tracking/domain/import/field-rules';
import { MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import-upload';
import type { CalendarDate } from '@tracking/domain/time';
import { errors } from '../../../errors.ts';
import { markCustomerGroups } from './customer-groups.ts';
import { fillDittoMarks } from './ditto-marks.ts';
import { checkExpandedSize, tooManyRows, type FileRow } from './file-rows.ts';
import { markGoneAssets } from './gone-assets.ts';
import type { Questions } from './questions.ts';
import { markReportLines } from './report-lines.ts';
import type { Table, UsedColumn } from './table.ts';
import { markTotals } from './total-rows.ts';

/** Marks the table's rows that are no records, and gives a reader for each column that is used. */
export function prepareRecords(
  table: Table,
  fields: (ColumnField | null)[],
  questions: Questions,
  list: ListFields & { today: CalendarDate; currency: string },
): UsedColumn[] {
  const { headers, headerRow, titles, records } = table;
  const { kind, today, currency } = list;
  const firstField = fields.find((field) => field !== null);
  const askAboutRows = firstField && questions.about(firstField);

  if (askAboutRows && !table.isHeaderSure && isRecord(headerRow, askAboutRows)) {
    records.unshift(...titles.splice(0), headerRow);
  }
  fillAndCheckSize(table);
  if (!askAboutRows) return [];

  const used = fields.flatMap((field, index) => {
    if (field === null) return [];
    const names = { field, label: labelOf(list, field), header: headers[index] ?? '' };
    const cells = records.map((record) => record.cells[index] ?? '');
    const ask = questions.about(field, index);
    return { index, field, read: readerOf(list, { ...names, cells, today, currency, ask }) };
  });

  if (kind === 'accounts') markCustomerGroups(table, used, askAboutRows);
  markTotals(records, used, askAboutRows);
  markReportLines(table, askAboutRows);
  if (kind === 'assets') markGoneAssets(table, used, askAboutRows);
  return used;
}

/** Fills in the ditto marks, and refuses a table that has no rows, or holds too much. */
export function fillAndCheckSize({ headers, records }: Table): void {
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (records.length === 0) throw errors.invalid({ file: 'This has no rows under its headers.' });
  fillDittoMarks(records);
  checkExpandedSize(records, headers.length);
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
