import type { Ask } from '@tracking/domain/import/column';
import { nameKey } from '@tracking/domain/text';
import { isGroupOneAccount } from '../reading/customer-groups.ts';
import type { GroupEnds, SalesLine } from './sales-line.ts';

/** As in "Birch Markets:North Store", and not in "Cafe 7:30". */
const BETWEEN_PARENT_AND_CHILD = /(?<!\d):|:(?!\d)/;

interface Group {
  name: string;
  /** The position of its last line. Undefined for a heading with no total under it. */
  end: number | undefined;
}

/** Gives each sale the customer of its heading, and each sub-customer its parent. */
export function nameCustomers(
  lines: SalesLine[],
  groupEnds: GroupEnds,
  hasDates: boolean,
  ask: Ask,
): void {
  let outermost: Group | undefined;
  const headings: Group[] = [];

  for (const [position, line] of lines.entries()) {
    if (hasEnded(outermost, position)) outermost = undefined;
    while (hasEnded(headings.at(-1), position)) headings.pop();
    const end = groupEnds.get(line);
    if (end !== undefined) outermost ??= { name: line.name, end };
    if (line.role !== 'sale') continue;

    if (isHeading(line, hasDates, end !== undefined)) {
      line.role = 'other';
      // One with no total under it lasts until the next.
      if (headings.at(-1)?.end === undefined) headings.pop();
      headings.push({ name: line.name, end });
      continue;
    }

    const heading = headings.at(-1)?.name ?? '';
    if (hasDates && line.name === '' && !line.customerNumber) line.name = heading;
    // Invoices that name their own customers may be grouped by something else, such as a product.
    const isInGroup = !hasDates || heading === '' || nameKey(line.name) === nameKey(heading);
    const topName = topNameOf(outermost && isInGroup ? outermost.name : line.name);
    if (topName !== '' && topName !== line.name) line.parentName = topName;
  }

  const parentName = lines.find((line) => line.parentName)?.parentName;
  if (parentName === undefined || isGroupOneAccount(parentName, ask)) return;
  for (const line of lines) line.parentName = undefined;
}

function hasEnded(group: Group | undefined, position: number): boolean {
  return group?.end !== undefined && group.end < position;
}

function topNameOf(name: string): string {
  const [topName = ''] = name.split(BETWEEN_PARENT_AND_CHILD);
  return topName.trim();
}

function isHeading(line: SalesLine, hasDates: boolean, headsGroup: boolean): boolean {
  const hasNoAmount = line.amounts.length === 0 && !line.errors.amountCents && !line.errors.row;
  return hasNoAmount && (hasDates ? line.soldIn === undefined : headsGroup);
}
