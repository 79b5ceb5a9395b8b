import { textOf } from '@tracking/domain/import/cell';
import type { Ask } from '@tracking/domain/import/column';
import { countOf } from '@tracking/domain/text';
import { markAsNoRecord, type FileRow } from './file-rows.ts';
import type { Table } from './table.ts';

const FOOTER_WORDS = [
  /\b\d\d?:\d\d\b.*\b\d{4}\b|\b\d{4}\b.*\b\d\d?:\d\d\b/,
  /^page \d+(?: (?:of|\/) \d+)?$/i,
  /^(?:report )?(?:printed|generated|exported|prepared|run)(?::| (?:on|by|at) | \d+[/.-]\d)/i,
  /\b(?:accrual|cash) basis$/i,
  /^\W*end of (?:report|list)\W*$/i,
  /^(?:source|notes?):/i,
];
const GRAND_TOTAL = /^(?:grand )?totals?:?$/i;
const LONGEST_FOOTER = 300;
const LONGEST_QUOTE = 80;

/** Marks a report's own words: a footer, a title repeated on each page, and notes under its total. */
export function markReportLines({ headers, titles, records }: Table, ask: Ask): void {
  const titleTexts = new Set(titles.map(onlyTextOf));
  const lastFull = records.findLastIndex((record) => onlyTextOf(record) === null);
  const endsInTotal = isGrandTotal(records[lastFull]);

  const lines = records.filter((record, index) => {
    const text = onlyTextOf(record);
    if (text === null || record.problem) return false;
    const isRepeatedTitle = headers.length > 1 && titleTexts.has(text);
    const isUnderTotal = endsInTotal && index > lastFull;
    const isFooter = FOOTER_WORDS.some((words) => words.test(text.slice(0, LONGEST_FOOTER)));
    return isRepeatedTitle || isUnderTotal || isFooter;
  });

  if (areRecords(lines, ask)) return;
  for (const line of lines) {
    markAsNoRecord(line, 'This row looks like a title or a footer of the report.');
  }
}

/** A customer may be called "Total", so the row must have been marked as a total already. */
function isGrandTotal(record: FileRow | undefined): boolean {
  if (record?.problem === undefined) return false;
  return record.cells.some((cell) => GRAND_TOTAL.test(textOf(cell)));
}

/** A customer may be called "Page 1". */
function areRecords([first, ...others]: FileRow[], ask: Ask): boolean {
  if (!first) return false;
  const text = onlyTextOf(first)?.slice(0, LONGEST_QUOTE).toWellFormed();
  const andOthers =
    others.length > 0
      ? `, as ${others.length === 1 ? 'does' : 'do'} ${countOf(others.length, 'more row')}`
      : '';
  const answer = ask('footers', {
    title: 'Titles and footers',
    message: `Row ${first.row}, "${text}", looks like a title or a footer${andOthers}. What does such a row hold?`,
    options: [
      { value: 'footer', label: 'A title or a footer: leave it out' },
      { value: 'record', label: 'A record to import' },
    ],
    assumed: 'footer',
  });
  return answer === 'record';
}

/** Null for a row that fills several cells. */
export function onlyTextOf({ cells }: FileRow): string | null {
  const first = cells.findIndex((cell) => cell !== '');
  const last = cells.findLastIndex((cell) => cell !== '');
  return first === last ? textOf(cells[first] ?? '') : null;
}
