import type { LeftReason } from '@tracking/domain/schemas/import-undo';
import type { Values } from './record-values.ts';

/** What an undo does with a record that the import changed. */
export interface EditDecision<Of = Values> {
  recordId: string;
  current: Of;
  /** The earlier values that come back. */
  restored: Partial<Of>;
  /** The values that stay as they are now, each with its reason. */
  left: Map<string, LeftReason>;
}

/** Leaves these values as they are now, if they were going to be restored. */
export function leave<Of>(decision: EditDecision<Of>, fields: string[], reason: LeftReason): void {
  const restored: Values = decision.restored;
  for (const field of fields) {
    if (!(field in restored)) continue;
    delete restored[field];
    decision.left.set(field, reason);
  }
}

export function restoresAnything({ restored }: EditDecision): boolean {
  return Object.keys(restored).length > 0;
}
