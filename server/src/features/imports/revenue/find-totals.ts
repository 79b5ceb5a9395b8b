import { nameKey } from '@tracking/domain/text';
import { ROUNDING_PER_ROW, totalledKeyOf } from '../reading/customer-groups.ts';
import { KIND_OF_TOTAL, MENTIONS_TOTAL } from '../reading/total-label.ts';
import { sumOf, type SalesLine } from './sales-line.ts';

const GRAND_TOTAL = /^\W*(?:(?:grand|report|overall) )?totals?(?: (?:sales|revenue|income))?\W*$/i;
const TOTAL_AFTER_NAME = /^(.+?) (?:- )?(?:sub)?totals?:?$/;
const LEAST_INDENT = 2;

/** For each line that heads a group, the position of the group's last line. */
export type GroupEnds = Map<SalesLine, number>;

/** Marks the lines that only add up others, and finds the groups that those close. */
export function findTotals(lines: SalesLine[], hasDates: boolean): GroupEnds {
  const groupEnds: GroupEnds = new Map();
  const heads = new Map<string, { line: SalesLine; position: number; sumBefore: number }>();
  // The latest lines of one customer, such as "Birch:North" and "Birch:South".
  let run = { key: '', cents: 0 };
  let sum = 0;
  let previous: SalesLine | undefined;

  for (const [position, line] of lines.entries()) {
    if (line.role !== 'sale') continue;
    const key = nameKey(line.name);
    const totalled = totalledKeyOf(key) ?? TOTAL_AFTER_NAME.exec(key)?.[1];
    const head = totalled === undefined ? undefined : heads.get(totalled);
    const cents = sumOf(line.amounts);
    const lacksDate = hasDates && line.soldIn === undefined;

    if (GRAND_TOTAL.test(line.name)) {
      line.role = 'total';
    } else if (
      head &&
      closes(head.line, cents - (sum - head.sumBefore), position - head.position)
    ) {
      line.role = 'subtotal';
      groupEnds.set(head.line, position);
    } else if (isSubtotal(line, lacksDate) || (totalled === run.key && cents === run.cents)) {
      line.role = 'subtotal';
    } else {
      if (key !== '') heads.set(key, { line, position, sumBefore: sum });
      const topKey = key.split(':')[0]?.trim() ?? '';
      run = { key: topKey, cents: topKey === run.key ? run.cents + cents : cents };
      sum += cents;
      if (line.amounts.length > 0) previous = line;
    }
  }

  if (previous && isUnnamedTotal(previous, sum)) previous.role = 'total';
  if (!hasDates) findIndentedGroups(lines, groupEnds);
  return groupEnds;
}

/** "Total Wine" may be a customer, so it closes the customer "Wine" only if it adds up. */
function closes(head: SalesLine, differenceCents: number, lineCount: number): boolean {
  if (head.amounts.length === 0) return true;
  return Math.abs(differenceCents) <= lineCount * ROUNDING_PER_ROW * 100;
}

function isSubtotal({ name }: SalesLine, lacksDate: boolean): boolean {
  return KIND_OF_TOTAL.test(name) || (lacksDate && MENTIONS_TOTAL.test(name));
}

/** `sum` includes the line itself. */
function isUnnamedTotal(line: SalesLine, sum: number): boolean {
  const isBare = line.name === '' && !line.customerNumber && !line.soldIn;
  return isBare && sumOf(line.amounts) * 2 === sum;
}

/** A line and those indented under it. */
interface IndentedGroup {
  head: SalesLine;
  /** The sum of the lines under it. */
  partsCents: number;
  /** The position of its last line. Undefined while it has none under it. */
  end?: number;
}

/** With no total under them, a customer's row may itself be the sum of those indented under it. */
function findIndentedGroups(lines: SalesLine[], groupEnds: GroupEnds): void {
  // The outermost first.
  const open: IndentedGroup[] = [];

  /** A line at this depth ends every group that it is not indented under. */
  function closeGroupsFor(depth: number): void {
    let innermost = open.at(-1);
    while (innermost && depth < innermost.head.depth + LEAST_INDENT) {
      open.pop();
      const parent = open.at(-1);
      closeGroup(innermost, parent, groupEnds);
      innermost = parent;
    }
  }

  for (const [position, line] of lines.entries()) {
    if (line.role !== 'sale') continue;
    closeGroupsFor(line.depth);
    const parent = open.at(-1);
    if (parent) parent.end = position;
    open.push({ head: line, partsCents: 0 });
  }
  closeGroupsFor(-Infinity);
}

function closeGroup(
  { head, partsCents, end }: IndentedGroup,
  parent: IndentedGroup | undefined,
  groupEnds: GroupEnds,
): void {
  if (end !== undefined && !groupEnds.has(head)) {
    groupEnds.set(head, end);
    if (partsCents !== 0 && partsCents === sumOf(head.amounts)) head.role = 'subtotal';
  }
  if (parent === undefined) return;

  const ownCents = head.role === 'sale' ? sumOf(head.amounts) : 0;
  parent.partsCents += partsCents + ownCents;
  parent.end = end ?? parent.end;
}
