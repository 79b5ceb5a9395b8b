import type { Ask } from '@tracking/domain/import/column';
import { nameKey } from '@tracking/domain/text';
import { isGroupOneAccount } from '../reading/customer-groups.ts';
import type { GroupEnds } from './find-totals.ts';
import type { SalesLine } from './sales-line.ts';

/** As in "Birch Markets:North Store", and not in "Cafe 7:30". */
const BETWEEN_PARENT_AND_CHILD = /(?<!\d):|:(?!\d)/;

/** Gives each sale the customer of its heading, and each sub-customer its parent. */
export function nameCustomers(
  lines: SalesLine[],
  groupEnds: GroupEnds,
  hasDates: boolean,
  ask: Ask,
): void {
  let outermost: { name: string; end: number } | undefined;
  let headings: { name: string; end: number | undefined }[] = [];

  for (const [position, line] of lines.entries()) {
    if (outermost && position > outermost.end) outermost = undefined;
    while ((headings.at(-1)?.end ?? position) < position) headings.pop();
    const end = groupEnds.get(line);
    if (end !== undefined) outermost ??= { name: line.name, end };
    if (line.role !== 'sale') continue;

    if (isHeading(line, hasDates, end !== undefined)) {
      line.role = 'other';
      // One with no total under it lasts until the next.
      if (headings.at(-1)?.end === undefined) headings = headings.slice(0, -1);
      headings.push({ name: line.name, end });
      continue;
    }

    const heading = headings.at(-1)?.name ?? '';
    if (hasDates && line.name === '' && !line.customerNumber) line.name = heading;
    // Invoices that name their own customers may be grouped by something else, such as a product.
    const isInGroup = !hasDates || heading === '' || nameKey(line.name) === nameKey(heading);
    const [topName = ''] = (outermost && isInGroup ? outermost.name : line.name)
      .split(BETWEEN_PARENT_AND_CHILD)
      .map((part) => part.trim());
    if (topName !== '' && topName !== line.name) line.parentName = topName;
  }

  const parentName = lines.find((line) => line.parentName)?.parentName;
  if (parentName === undefined || isGroupOneAccount(parentName, ask)) return;
  for (const line of lines) line.parentName = undefined;
}

function isHeading(line: SalesLine, hasDates: boolean, headsGroup: boolean): boolean {
  const hasNoAmount = line.amounts.length === 0 && !line.errors.amountCents && !line.errors.row;
  return hasNoAmount && (hasDates ? line.soldIn === undefined : headsGroup);
}
