import { z } from 'zod';
import { FIELDS_OF } from '../import/fields.ts';
import { calendarDate, flag, id, text, wholeNumber } from './fields.ts';

const importField = z.enum(Object.values(FIELDS_OF).flat());
export const columnField = z.union(
  [importField, z.templateLiteral(['extra.', z.guid()])],
  'Give the name of a field, or `extra.` and the id of an extra field.',
);

export const holdReason = z.enum(
  [
    'fieldMove',
    'fieldMark',
    'disposed',
    'newSticker',
    'leadingZeros',
    'otherAddress',
    'scannedSince',
    'conflict',
    'removed',
  ],
  "Give a reason from the preview's holds.",
);
export type HoldReason = z.output<typeof holdReason>;

/** The spreadsheet's own. */
const rowNumbers = z
  .array(wholeNumber(1, 10_000_000), 'Give a list of row numbers.')
  .max(10_000, 'Give at most 10,000 rows.');

export const MAX_PLACE_MATCHES = 1000;

/** In a revenue file, a name with no `accountId` is ignored. */
const placeMatchSchema = z.object({
  key: text(500),
  accountId: id.optional(),
  locationId: id.optional(),
  /** In place of an id: another name in the file that means the same new account. */
  accountName: text(200).min(1, 'Give a name.').optional(),
});

/** Asked when a file changes a location's use-tax rate. The answer is `correction` or `new`. */
export const RATE_QUESTION_ID = 'useTaxRate:change';

/** What the user has decided about a file. A change gives a new preview. */
export const importChoicesSchema = z.object({
  /** Of a workbook. Null takes the first that holds a list. */
  sheet: text(200).nullable().default(null),
  /** As the spreadsheet numbers it. Null looks for it among the first rows. */
  headerRow: wholeNumber(1, 2 ** 20)
    .nullable()
    .default(null),
  /** The field of each column, by position. Null matches them by their headers. */
  columns: z.array(columnField.nullable()).max(500).nullable().default(null),
  /** The chosen option's value, by the question's id. */
  answers: z.record(text(100), text(100)).default({}),
  /** For fields that the file has no column for, in the API's own units. */
  defaults: z.partialRecord(importField, z.union([text(200), z.number(), flag])).default({}),
  addNew: flag.default(true),
  updateExisting: flag.default(false),
  /** Whether an empty cell empties that field of an existing record. */
  clearEmpty: flag.default(false),
  /** Whether an account that is found by its number, or matched, takes the file's name. */
  renameAccounts: flag.default(false),
  /** Whether an asset whose location changes has moved, or was never there. Null is `moved`. */
  locationChange: z
    .enum(['moved', 'corrected'], 'Choose moved or corrected.')
    .nullable()
    .default(null),
  /** The day of the moves whose rows give no later install date. Null is today. */
  movedOn: calendarDate.nullable().default(null),
  /** The day on which changed use-tax rates start, if they are no correction. Null is today. */
  ratesFrom: calendarDate.nullish(),
  skipRows: rowNumbers.default([]),
  /** Rows that would be held back are stored if their reasons, or they themselves, are listed. */
  letThrough: z.array(holdReason, 'Give a list of reasons.').max(20).default([]),
  letThroughRows: rowNumbers.default([]),
  /** Creates the `unknownPlaces` that `placeMatches` does not settle. */
  createPlaces: flag.default(false),
  placeMatches: z.array(placeMatchSchema).max(MAX_PLACE_MATCHES).default([]),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

/** With the choices of the preview that was shown, no other preview can be committed. */
export const importCommitSchema = z.object({ choices: importChoicesSchema.optional() }).nullish();
