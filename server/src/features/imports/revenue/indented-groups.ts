import { sumOf, type GroupEnds, type SalesLine } from './sales-line.ts';

const LEAST_INDENT = 2;

/** A line and those indented under it. */
interface IndentedGroup {
  head: SalesLine;
  /** The sum of the lines under it. */
  partsCents: number;
  /** The position of its last line. Undefined while it has none under it. */
  end?: number;
}

/** With no total under them, a customer's row may itself be the sum of those indented under it. */
export function findIndentedGroups(lines: SalesLine[], groupEnds: GroupEnds): void {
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
