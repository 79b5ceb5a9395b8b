import type { Ask } from '@tracking/domain/import/column';
import { countOf } from '@tracking/domain/text';
import { markAsNoRecord, type FileRow } from './file-rows.ts';
import type { UsedColumn } from './table.ts';
import { ROUNDING_PER_ROW, totalLabelOf } from './total-label.ts';

const PROBLEM = 'This row looks like a total of other rows.';

interface Sum {
  cents: number;
  rowCount: number;
}

interface DoubtfulRow {
  record: FileRow;
  label: string;
}

/** Marks totals and subtotals, and asks about the rows that could be either a total or a record. */
export function markTotals(records: FileRow[], columns: UsedColumn[], ask: Ask): void {
  const revenue = columns.find(({ field }) => field === 'annualRevenueCents');
  const doubtful: DoubtfulRow[] = [];
  const all: Sum = { cents: 0, rowCount: 0 };
  let group: Sum = { cents: 0, rowCount: 0 };

  for (const record of records.filter(({ problem }) => !problem)) {
    const label = totalLabelOf(record, columns);
    const cents = centsOf(record, revenue);
    const isSum = addsUp(cents, group) || addsUp(cents, all);

    if (label?.likelihood === 'sure') {
      record.problem = PROBLEM;
      group = { cents: 0, rowCount: 0 };
    } else if (label && (label.likelihood === 'doubtful' || isSum)) {
      doubtful.push({ record, label: label.text });
      group = { cents: 0, rowCount: 0 };
    } else {
      for (const sum of [group, all]) {
        sum.cents += cents;
        sum.rowCount += 1;
      }
    }
  }

  if (areRecords(doubtful, ask)) return;
  for (const { record } of doubtful) markAsNoRecord(record, PROBLEM);
}

function centsOf(record: FileRow, column: UsedColumn | undefined): number {
  const reading = column?.read(record.cells[column.index] ?? '');
  return reading && 'value' in reading ? Number(reading.value) : 0;
}

function addsUp(cents: number, sum: Sum): boolean {
  return cents > 0 && Math.abs(cents - sum.cents) <= sum.rowCount * ROUNDING_PER_ROW * 100;
}

function areRecords([first, ...others]: DoubtfulRow[], ask: Ask): boolean {
  if (!first) return false;
  const andOthers = others.length > 0 ? `, and so may ${countOf(others.length, 'more row')}` : '';
  const answer = ask('totals', {
    message: `Row ${first.record.row}, "${first.label}", may be a total of the rows above it${andOthers}. What does such a row hold?`,
    options: [
      { value: 'total', label: 'A total: leave it out' },
      { value: 'record', label: 'A record to import' },
    ],
  });
  return answer === 'record';
}
