import { nameKey } from '@tracking/domain/text';
import { groupKeyOfTotal } from '../reading/customer-groups.ts';
import { KIND_OF_TOTAL, MENTIONS_TOTAL, ROUNDING_PER_ROW } from '../reading/total-label.ts';
import { findIndentedGroups } from './indented-groups.ts';
import { sumOf, type GroupEnds, type SalesLine } from './sales-line.ts';

const GRAND_TOTAL = /^\W*(?:(?:grand|report|overall) )?totals?(?: (?:sales|revenue|income))?\W*$/i;
const TOTAL_AFTER_NAME = /^(.+?) (?:- )?(?:sub)?totals?:?$/;

/** Marks the lines that only add up others, and finds the groups that those close. */
export function findTotals(lines: SalesLine[], hasDates: boolean): GroupEnds {
  const groupEnds: GroupEnds = new Map();
  const heads = new Map<string, { line: SalesLine; position: number; sumBefore: number }>();
  // The latest lines of one customer, such as "Birch:North" and "Birch:South".
  let sameParent = { key: '', cents: 0 };
  let sum = 0;
  let previous: SalesLine | undefined;

  for (const [position, line] of lines.entries()) {
    if (line.role !== 'sale') continue;
    const key = nameKey(line.name);
    const groupKey = groupKeyOfTotal(key) ?? TOTAL_AFTER_NAME.exec(key)?.[1];
    const head = groupKey === undefined ? undefined : heads.get(groupKey);
    const cents = sumOf(line.amounts);
    const lacksDate = hasDates && line.soldIn === undefined;

    const closesGroup =
      head && closes(head.line, cents - (sum - head.sumBefore), position - head.position);
    const addsUpSiblings = groupKey === sameParent.key && cents === sameParent.cents;

    if (GRAND_TOTAL.test(line.name)) {
      line.role = 'total';
    } else if (closesGroup) {
      line.role = 'subtotal';
      groupEnds.set(head.line, position);
    } else if (isSubtotal(line, lacksDate) || addsUpSiblings) {
      line.role = 'subtotal';
    } else {
      if (key !== '') heads.set(key, { line, position, sumBefore: sum });
      const parentKey = key.split(':')[0]?.trim() ?? '';
      if (parentKey !== sameParent.key) sameParent = { key: parentKey, cents: 0 };
      sameParent.cents += cents;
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
