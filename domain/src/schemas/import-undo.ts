import { z } from 'zod';
import { flag } from './fields.ts';

export const UNDO_DAYS = 30;
export const MAX_LISTED_LEFTOVERS = 1000;

/** With `again`, an import that has been undone is tried once more for what was kept or left. */
export const undoRequestSchema = z.object({ again: flag.optional() }).nullish();

/** Why a record that the import created is kept. */
const keptReason = z.enum([
  'scanned',
  'serviced',
  'signedFor',
  'changed',
  'taxPaid',
  'inUse',
  'filed',
  'hasFiles',
  'hasTasks',
  'hasRevenue',
  'mergedInto',
]);
export type KeptReason = z.output<typeof keptReason>;

/** Why a value that the import changed is left as it is. */
const leftReason = z.enum([
  'changed',
  'taxPaid',
  'taken',
  'deleted',
  'conflict',
  'holdsAssets',
  'hasFiles',
  'accountDeactivated',
]);
export type LeftReason = z.output<typeof leftReason>;

const leftoverSchema = z.object({
  recordType: z.enum(['asset', 'location', 'account', 'category']),
  recordId: z.guid(),
  name: z.string(),
  /** Null, like its label, for a whole record that is kept. */
  field: z.string().nullable(),
  fieldLabel: z.string().nullable(),
  reason: z.union([keptReason, leftReason]),
});
export type Leftover = z.output<typeof leftoverSchema>;

const countsByType = z.object({ asset: z.int(), location: z.int(), account: z.int() });

export const undoPreviewSchema = z.object({
  removed: countsByType.extend({ category: z.int() }),
  /** The records that get at least one earlier value back. */
  restored: countsByType,
  keptRecordCount: z.int(),
  leftFieldCount: z.int(),
  /** The first 1,000 kept records and left fields. */
  leftovers: z.array(leftoverSchema),
  /** Of a revenue import: the months that are taken back, and those imported again since. */
  months: z.object({ undone: z.array(z.string()), kept: z.array(z.string()) }).optional(),
  /** The imports made after this one that have not been undone. */
  laterImportCount: z.int(),
});
export type UndoPreview = z.output<typeof undoPreviewSchema>;
