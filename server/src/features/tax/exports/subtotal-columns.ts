import { JURISDICTION_LEVELS, LEVEL_LABELS } from '@tracking/domain/jurisdictions';
import type { SubtotalName } from '@tracking/domain/schemas/jurisdiction';
import { text, type Column } from '../../exports/columns.ts';

/** The rows of any one level add up to the total, so the first column is the one to filter by. */
export const SUBTOTAL_NAME: Column<SubtotalName>[] = [
  text('Subtotal of', ({ level }) => LEVEL_LABELS[level]),
  ...JURISDICTION_LEVELS.map((part, depth) =>
    text<SubtotalName>(LEVEL_LABELS[part], (subtotal) => {
      const isBelowSubtotal = depth > JURISDICTION_LEVELS.indexOf(subtotal.level);
      return isBelowSubtotal ? null : (subtotal[part] ?? `No ${part}`);
    }),
  ),
];
