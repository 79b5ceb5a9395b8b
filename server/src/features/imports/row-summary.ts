import type { Import } from '@tracking/domain/schemas/import';
import type { DecidedRow } from './deciding/decision.ts';

/** How many entries each of a preview's lists has at most. */
export const MAX_LISTED = 200;

/** What the rows together ask the user to look at or to choose. */
export type RowSummary = Pick<
  Import,
  'holds' | 'warnings' | 'warningCount' | 'moveCount' | 'otherNameCount'
>;

export function emptySummary(): RowSummary {
  return { holds: [], warnings: [], warningCount: 0, moveCount: 0, otherNameCount: 0 };
}

export function addToSummary(summary: RowSummary, decided: DecidedRow): void {
  const { row, outcome, holds = [], warnings = {} } = decided;
  if (decided.isMove && outcome === 'updated') summary.moveCount += 1;
  if (decided.hasOtherName) summary.otherNameCount += 1;

  for (const [field, message] of Object.entries(warnings)) {
    summary.warningCount += 1;
    if (summary.warnings.length < MAX_LISTED) summary.warnings.push({ row, field, message });
  }

  for (const { reason } of holds) {
    let group = summary.holds.find((candidate) => candidate.reason === reason);
    if (!group) {
      group = { reason, rowCount: 0, rows: [] };
      summary.holds.push(group);
    }
    group.rowCount += 1;
    if (group.rows.length < MAX_LISTED) group.rows.push(row);
  }
}
