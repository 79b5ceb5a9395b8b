import { z } from 'zod';
import { extraFieldSchema } from './extra-field.ts';
import { columnField, holdReason, importChoicesSchema } from './import-choices.ts';
import { revenuePreviewSchema } from './import-revenue.ts';
import { importKind } from './import-upload.ts';
import { pageQuery } from './page.ts';

const importColumnSchema = z.object({
  header: z.string(),
  /** Null for a column that is not used. */
  field: columnField.nullable(),
  examples: z.array(z.string()),
});
export type ImportColumn = z.output<typeof importColumnSchema>;

/** With the name and the type of an extra field that would hold it. */
const leftOutColumnSchema = extraFieldSchema
  .pick({ name: true, type: true })
  .extend({ position: z.int() });
export type LeftOutColumn = z.output<typeof leftOutColumnSchema>;

const questionSchema = z.object({
  id: z.string(),
  field: columnField,
  /** What it is about, where that is not the field. */
  title: z.string().optional(),
  message: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type Question = z.output<typeof questionSchema>;

const unknownPlaceSchema = z.object({
  key: z.string(),
  /** Which of the two the company lacks. A match names a record of that kind. */
  missing: z.enum(['account', 'location']),
  accountName: z.string().nullable(),
  locationName: z.string().nullable(),
  rowCount: z.int(),
});
export type UnknownPlace = z.output<typeof unknownPlaceSchema>;

/** An unknown account or location whose name is much like another. */
const lookAlikeNameSchema = z.object({
  /** For `placeMatches`. */
  key: z.string(),
  row: z.int(),
  name: z.string(),
  similarName: z.string(),
  recordType: z.enum(['account', 'location']),
  /** The similar record. Both are null when its name is in the file, and not the company's. */
  accountId: z.guid().nullable(),
  locationId: z.guid().nullable(),
});
export type LookAlikeName = z.output<typeof lookAlikeNameSchema>;

const rowMessages = z.array(z.object({ row: z.int(), field: z.string(), message: z.string() }));

export const importSchema = z.object({
  id: z.guid(),
  kind: importKind,
  fileName: z.string(),
  createdAt: z.iso.datetime(),
  state: z.enum(['preview', 'running', 'done', 'failed', 'undoing', 'undoFailed', 'undone']),
  /** Why it failed, fit to show. Committing or undoing again goes on from where it stopped. */
  failure: z.string().nullable(),
  choices: importChoicesSchema,
  sheets: z.array(z.string()),
  /** The one that was read. Null for a text file. */
  sheet: z.string().nullable(),
  /** The one that was taken, and the first rows of the file, to choose another from. */
  headerRow: z.int(),
  topRows: z.array(z.object({ row: z.int(), text: z.string() })),
  columns: z.array(importColumnSchema),
  /** The unused columns that hold something, other than those that our exports work out. */
  leftOutColumns: z.array(leftOutColumnSchema),
  /** Whether the choices are those of an earlier file with the same headers. */
  isRemembered: z.boolean(),
  /** Those that a column could hold when the file was previewed. */
  extraFields: z.array(extraFieldSchema),
  /** Those still open. Nothing can be committed while there are any. */
  questions: z.array(questionSchema),
  answeredQuestions: z.array(questionSchema),
  /** The first 200, whether or not the choices settle them. */
  unknownPlaces: z.array(unknownPlaceSchema),
  unknownPlaceCount: z.int(),
  /** The first 200. */
  lookAlikes: z.array(lookAlikeNameSchema),
  lookAlikeCount: z.int(),
  /** Each reason to hold rows back, with its first 200 rows, whether or not they are let through. */
  holds: z.array(z.object({ reason: holdReason, rowCount: z.int(), rows: z.array(z.int()) })),
  /** The first 200. They keep no row from being stored. */
  warnings: rowMessages,
  warningCount: z.int(),
  /** The rows that give an existing asset another location. */
  moveCount: z.int(),
  /** The rows that `renameAccounts` concerns. */
  otherNameCount: z.int(),
  /** Only of a revenue file. */
  revenue: revenuePreviewSchema.optional(),
  /** Set for a list of accounts that looks like monthly sales, which belong in a revenue import. */
  looksLikeRevenue: z.boolean().optional(),
  /** New, updated and unchanged rows together. */
  validRows: z.int(),
  updatedRows: z.int(),
  unchangedRows: z.int(),
  heldRows: z.int(),
  skippedRows: z.int(),
  rejectedRows: z.int(),
  committedRows: z.int(),
  /** Null for an import that has not begun, or that an earlier release stored. */
  undoableUntil: z.iso.datetime().nullable(),
  /** What undoing it has done so far. */
  removedRecords: z.int(),
  restoredRecords: z.int(),
  /** The first 1,000. `row` is the spreadsheet's own row number. */
  errors: rowMessages,
});
export type Import = z.output<typeof importSchema>;

const rowOutcome = z.enum(['new', 'updated', 'unchanged', 'held', 'skipped', 'rejected']);
export type RowOutcome = z.output<typeof rowOutcome>;

const rowValues = z.partialRecord(
  columnField,
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

const holdSchema = z.object({ reason: holdReason, message: z.string() });
export type Hold = z.output<typeof holdSchema>;

export const importRowSchema = z.object({
  row: z.int(),
  outcome: rowOutcome,
  /** As they will be stored. */
  values: rowValues,
  /** Of the fields that an update changes. */
  oldValues: rowValues,
  /** By field, each with the cell as the file has it. */
  errors: z.record(z.string(), z.object({ cell: z.string(), message: z.string() })),
  /** By field. */
  warnings: z.record(z.string(), z.string()),
  /** Why it is held back, or would be if it were not let through. */
  holds: z.array(holdSchema),
  /** What the row does not do, though its cells say so. */
  note: z.string().nullable(),
  /** The day of its move, if that was before today. */
  movedOn: z.iso.date().nullable(),
  /** In a list of accounts, the key by which `placeMatches` can match an unknown one. */
  placeKey: z.string().nullable(),
});
export type ImportRow = z.output<typeof importRowSchema>;

export const importRowQuerySchema = pageQuery.extend({ outcome: rowOutcome.optional() });
export type ImportRowQuery = z.output<typeof importRowQuerySchema>;
