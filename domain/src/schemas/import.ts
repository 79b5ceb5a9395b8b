import { z } from 'zod';
import { FIELDS_OF, IMPORT_KINDS } from '../import/fields.ts';
import { extraFieldSchema } from './extra-field.ts';
import { flag, id, text } from './fields.ts';
import { pageQuery } from './page.ts';

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** By the names that `TextDecoder` knows. */
export const ENCODINGS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Excel on Windows, Western',
  'windows-1250': 'Excel on Windows, Central European',
  'windows-1251': 'Excel on Windows, Cyrillic',
  macintosh: 'Older Excel on a Mac',
  'utf-16le': 'Excel, "Unicode Text"',
  shift_jis: 'Excel on Windows, Japanese',
  gbk: 'Excel on Windows, Chinese',
};

export const importKind = z.enum(IMPORT_KINDS, 'Choose assets, accounts or locations.');
export const importUploadSchema = z.object({
  kind: importKind,
  encoding: text(50)
    .toLowerCase()
    .pipe(z.enum(Object.keys(ENCODINGS), `Choose one of ${Object.keys(ENCODINGS).join(', ')}.`))
    .default('utf-8'),
});

const importField = z.enum(Object.values(FIELDS_OF).flat());
const columnField = z.union(
  [importField, z.templateLiteral(['extra.', z.guid()])],
  'Give the name of a field, or `extra.` and the id of an extra field.',
);

/** What the user has decided about a file. A change gives a new preview. */
export const importChoicesSchema = z.object({
  /** Of a workbook. Null takes the first that holds a list. */
  sheet: text(200).nullable().default(null),
  /** The field of each column, by position. Null matches them by their headers. */
  columns: z.array(columnField.nullable()).max(500).nullable().default(null),
  /** The chosen option's value, by the question's id. */
  answers: z.record(text(100), text(100)).default({}),
  /** For fields that the file has no column for, in the API's own units. */
  defaults: z.partialRecord(importField, z.union([text(200), z.number(), flag])).default({}),
  updateExisting: flag.default(false),
  /** Creates the `unknownPlaces` that `placeMatches` does not settle. */
  createPlaces: flag.default(false),
  placeMatches: z
    .array(z.object({ key: text(500), accountId: id.optional(), locationId: id.optional() }))
    .max(1000)
    .default([]),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

/** With the choices of the preview that was shown, no other preview can be committed. */
export const importCommitSchema = z.object({ choices: importChoicesSchema.optional() }).nullish();

const importColumnSchema = z.object({
  header: z.string(),
  /** Null for a column that is not used. */
  field: columnField.nullable(),
  examples: z.array(z.string()),
});
export type ImportColumn = z.output<typeof importColumnSchema>;

const questionSchema = z.object({
  id: z.string(),
  field: columnField,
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

export const importSchema = z.object({
  id: z.guid(),
  kind: importKind,
  fileName: z.string(),
  createdAt: z.iso.datetime(),
  state: z.enum(['preview', 'running', 'done', 'failed']),
  /** Why it failed, fit to show. Committing again goes on from where it stopped. */
  failure: z.string().nullable(),
  choices: importChoicesSchema,
  sheets: z.array(z.string()),
  /** The one that was read. Null for a text file. */
  sheet: z.string().nullable(),
  columns: z.array(importColumnSchema),
  /** Those that a column could hold when the file was previewed. */
  extraFields: z.array(extraFieldSchema),
  /** Those still open. Nothing can be committed while there are any. */
  questions: z.array(questionSchema),
  answeredQuestions: z.array(questionSchema),
  /** The first 200, whether or not the choices settle them. */
  unknownPlaces: z.array(unknownPlaceSchema),
  unknownPlaceCount: z.int(),
  /** New, updated and unchanged rows together. */
  validRows: z.int(),
  updatedRows: z.int(),
  unchangedRows: z.int(),
  rejectedRows: z.int(),
  committedRows: z.int(),
  /** The first 1,000. `row` is the spreadsheet's own row number. */
  errors: z.array(z.object({ row: z.int(), field: z.string(), message: z.string() })),
});
export type Import = z.output<typeof importSchema>;

const rowOutcome = z.enum(['new', 'updated', 'unchanged', 'rejected']);
export type RowOutcome = z.output<typeof rowOutcome>;

const rowValues = z.partialRecord(
  columnField,
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

export const importRowSchema = z.object({
  row: z.int(),
  outcome: rowOutcome,
  /** As they will be stored. */
  values: rowValues,
  /** Of the fields that an update changes. */
  oldValues: rowValues,
  /** By field, each with the cell as the file has it. */
  errors: z.record(z.string(), z.object({ cell: z.string(), message: z.string() })),
});
export type ImportRow = z.output<typeof importRowSchema>;

export const importRowQuerySchema = pageQuery.extend({ outcome: rowOutcome.optional() });
export type ImportRowQuery = z.output<typeof importRowQuerySchema>;
