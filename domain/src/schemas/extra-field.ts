import { z } from 'zod';
import { nameKey } from '../text.ts';
import { chosenIdSchema, flag, id, requiredText, version } from './fields.ts';

export const MAX_EXTRA_FIELDS = 50;
const MAX_OPTIONS = 200;

const recordType = z.enum(['asset', 'account'], 'Choose asset or account.');
const type = z.enum(['text', 'number', 'date', 'choice'], 'Choose text, number, date or choice.');

/** A field that an administrator has added to the company's assets or accounts. */
export const extraFieldSchema = z.object({
  id: z.guid(),
  version: z.int(),
  recordType,
  name: z.string(),
  type,
  /** Empty unless the type is `choice`. */
  options: z.array(z.string()),
  /** Otherwise it is hidden from members who may not see cost, since it may hold money. */
  forEveryone: z.boolean(),
});
export type ExtraField = z.output<typeof extraFieldSchema>;

export const extraFieldListSchema = z.object({ items: z.array(extraFieldSchema) });

const options = z
  .array(requiredText(100), 'Give a list of choices.')
  .max(MAX_OPTIONS, `Give at most ${MAX_OPTIONS} choices.`)
  .refine((given) => new Set(given.map(nameKey)).size === given.length, 'Give each choice once.');

const editableSchema = z.object({
  name: requiredText(100),
  options: options.optional(),
  forEveryone: flag.optional(),
});

export const newExtraFieldSchema = editableSchema.extend({
  ...chosenIdSchema.shape,
  recordType,
  type,
});
export type NewExtraField = z.output<typeof newExtraFieldSchema>;

export const extraFieldEditSchema = editableSchema.partial().extend({ version });
export type ExtraFieldEdit = z.output<typeof extraFieldEditSchema>;

const extraValue = z.union([z.string(), z.number()], 'Give text or a number.');

/** By the field's id. An empty field has no entry. */
export const extraValuesSchema = z.record(z.string(), extraValue);
export type ExtraValues = z.output<typeof extraValuesSchema>;

/** By the field's id. Null or '' empties a field, and one that is left out keeps its value. */
export const extraChangesSchema = z.record(
  id,
  extraValue.nullable(),
  "Give each value under its field's id.",
);
export type ExtraChanges = z.output<typeof extraChangesSchema>;
