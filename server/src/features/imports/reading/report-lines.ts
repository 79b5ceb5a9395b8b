import { textOf } from '@tracking/domain/import/cell';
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

/** Marks a report's own words: a footer, a title repeated on each page, and notes under its total. */
export function markReportLines({ headers, titles, records }: Table): void {
  const titleTexts = new Set(titles.map(onlyTextOf));
  const lastFull = records.findLastIndex((record) => onlyTextOf(record) === null);
  const endsInTotal = records[lastFull]?.cells.some((cell) => GRAND_TOTAL.test(textOf(cell)));

  for (const [index, record] of records.entries()) {
    const text = onlyTextOf(record);
    if (text === null || record.problem) continue;
    const isRepeatedTitle = headers.length > 1 && titleTexts.has(text);
    const isUnderTotal = endsInTotal && records[lastFull]?.problem && index > lastFull;
    const isFooter = FOOTER_WORDS.some((words) => words.test(text.slice(0, LONGEST_FOOTER)));
    if (isRepeatedTitle || isUnderTotal || isFooter) {
      markAsNoRecord(record, 'This row looks like a title or a footer of the report.');
    }
  }
}

/** Null for a row that fills several cells. */
function onlyTextOf({ cells }: FileRow): string | null {
  const first = cells.findIndex((cell) => cell !== '');
  const last = cells.findLastIndex((cell) => cell !== '');
  return first === last ? textOf(cells[first] ?? '') : null;
}
