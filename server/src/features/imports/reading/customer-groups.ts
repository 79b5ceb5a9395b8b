import { isNumberCell, textOf, type Cell } from '@tracking/domain/import/cell';
import type { Ask } from '@tracking/domain/import/column';
import { parseAmount, type DecimalMark } from '@tracking/domain/import/number-text';
import { nameKey, storableText } from '@tracking/domain/text';
import { markAsNoRecord, textAt, type FileRow } from './file-rows.ts';
import type { Table, UsedColumn } from './table.ts';
import { ROUNDING_PER_ROW } from './total-label.ts';

const TOTAL_OF = /^total (?:for |- )?(.+?)(?: with sub(?:s|-?customers))?$/;
const LONGEST_NAME = 200;

/** A customer's row, the rows of its sub-customers, and the row "Total" with its name. */
interface Group {
  name: string;
  head: FileRow;
  parts: FileRow[];
  total: FileRow;
}

interface Columns {
  name: number;
  figure: number;
}

/** In an accounting report, gives a customer its total, and marks the rows that it is made of. */
export function markCustomerGroups(
  { headers, records }: Table,
  used: UsedColumn[],
  ask: Ask,
): void {
  const name = used.find(({ field }) => field === 'accountName')?.index;
  if (name === undefined) return;
  const revenue = used.find(({ field }) => field === 'annualRevenueCents')?.index;
  const columns = { name, figure: revenue ?? headers.length - 1 };
  const valid = records.filter(({ problem }) => !problem);
  const byPoint = findGroups(valid, columns, '.');
  const byComma = findGroups(valid, columns, ',');
  const groups = byComma.length > byPoint.length ? byComma : byPoint;
  if (!groups[0]) return;

  const isOneAccount = isGroupOneAccount(groups[0].name, ask);
  for (const group of groups) {
    markAsNoRecord(group.total, `This row is the total of "${group.name}".`);
    if (isOneAccount) {
      countAsOne(group, revenue);
    } else if (!hasFigure(group.head, revenue)) {
      markAsNoRecord(group.head, 'This row only heads a group.');
    }
  }
}

/** Gives "birch markets" for "total for birch markets". */
export function groupKeyOfTotal(key: string): string | undefined {
  return TOTAL_OF.exec(key)?.[1];
}

export function isGroupOneAccount(name: string, ask: Ask): boolean {
  const answer = ask('groups', {
    title: 'Sub-customers',
    message: `"${name}" has rows under it that add up to a total. What is such a group?`,
    options: [
      { value: 'one', label: 'One account, with the total' },
      { value: 'each', label: 'An account for each row under it' },
    ],
    assumed: 'one',
  });
  return answer === 'one';
}

/** A group inside another comes first. */
function findGroups(records: FileRow[], columns: Columns, mark: DecimalMark): Group[] {
  const groups: Group[] = [];
  // The rows that are in no group so far, each with the sum of those before it.
  const ungrouped: { record: FileRow; sumBefore: number }[] = [];
  const positionByName = new Map<string, number>();
  let sum = 0;

  for (const record of records) {
    const key = nameKey(nameOf(record, columns));
    const amount = amountOf(record.cells[columns.figure] ?? '', mark);
    const start = positionByName.get(groupKeyOfTotal(key) ?? '') ?? ungrouped.length;
    const head = ungrouped[start];
    if (head && isTotalOf(amount, sum - head.sumBefore, ungrouped.length - start)) {
      const parts = ungrouped.splice(start + 1).map((part) => part.record);
      for (const part of parts) positionByName.delete(nameKey(nameOf(part, columns)));
      groups.push({ name: nameOf(head.record, columns), head: head.record, parts, total: record });
    } else {
      if (key !== '') positionByName.set(key, ungrouped.length);
      ungrouped.push({ record, sumBefore: sum });
      sum += amount ?? 0;
    }
  }
  return groups;
}

function isTotalOf(amount: number | null, sumOfRows: number, rowCount: number): boolean {
  if (amount === null || rowCount < 2) return false;
  return Math.abs(amount - sumOfRows) <= rowCount * ROUNDING_PER_ROW;
}

function nameOf(record: FileRow, columns: Columns): string {
  return storableText(textAt(record, columns.name).slice(0, LONGEST_NAME));
}

/** Credits count too, so this is not read as revenue, which cannot be negative. */
function amountOf(cell: Cell, mark: DecimalMark): number | null {
  return isNumberCell(cell) ? cell.value : parseAmount(textOf(cell), mark);
}

function countAsOne({ name, head, parts, total }: Group, revenue: number | undefined): void {
  for (const part of parts) {
    markAsNoRecord(part, `This row is counted in "${name}", in row ${head.row}.`);
  }
  if (revenue === undefined) return;
  while (head.cells.length < revenue) head.cells.push('');
  head.cells[revenue] = total.cells[revenue] ?? '';
}

function hasFigure({ cells }: FileRow, revenue: number | undefined): boolean {
  return revenue !== undefined && (cells[revenue] ?? '') !== '';
}
