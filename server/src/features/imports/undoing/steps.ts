import type { CreatedType } from './fingerprints.ts';
import type { EditedType } from './record-values.ts';

export type Step = { recordsPerWrite: number } & (
  { action: 'remove'; recordType: CreatedType } | { action: 'restore'; recordType: EditedType }
);

/**
 * Each step frees what the next ones need: a code or a name to give back, an empty location to
 * remove, an active account for its locations. Accounts and locations are restored one by one.
 */
export const STEPS: Step[] = [
  { action: 'remove', recordType: 'asset', recordsPerWrite: 500 },
  { action: 'restore', recordType: 'asset', recordsPerWrite: 250 },
  { action: 'remove', recordType: 'location', recordsPerWrite: 250 },
  { action: 'remove', recordType: 'account', recordsPerWrite: 250 },
  { action: 'restore', recordType: 'account', recordsPerWrite: 50 },
  { action: 'restore', recordType: 'location', recordsPerWrite: 50 },
  { action: 'remove', recordType: 'category', recordsPerWrite: 250 },
];
