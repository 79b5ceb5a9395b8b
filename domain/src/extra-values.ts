import { z } from 'zod';
import type { ExtraChanges, ExtraField, ExtraValues } from './schemas/extra-field.ts';
import { calendarDate, optionalText } from './schemas/fields.ts';
import { nameKey } from './text.ts';

// A spreadsheet keeps 15 digits of a number.
const LARGEST_NUMBER = 1e15;
const TOO_LARGE = 'This number is too large.';

const SCHEMAS = {
  text: optionalText(2000),
  number: z.number('Enter a number.').gt(-LARGEST_NUMBER, TOO_LARGE).lt(LARGEST_NUMBER, TOO_LARGE),
  date: calendarDate,
};

/** The rule for one field's value, for the API, the forms and the import. Blank becomes null. */
export function extraValueSchema({
  type,
  options,
}: Pick<ExtraField, 'type' | 'options'>): z.ZodType<string | number | null> {
  const schema = type === 'choice' ? choiceOf(options) : SCHEMAS[type];
  return z.preprocess((given) => (given === '' ? null : given), schema.nullable());
}

/** For values that were read earlier: their field may be gone, or have lost a choice. */
export function createExtraValueCheck(
  fields: ExtraField[],
): (id: string, value: unknown) => boolean {
  const schemas = new Map(fields.map((field) => [field.id, extraValueSchema(field)]));
  return (id, value) => schemas.get(id)?.safeParse(value).success ?? false;
}

/** Takes a choice in any case or spacing, and gives it as the list spells it. */
function choiceOf(options: string[]): z.ZodType<string> {
  const message = 'Choose one from the list.';
  return z
    .string(message)
    .transform((given) => options.find((option) => nameKey(option) === nameKey(given)) ?? given)
    .refine((choice) => options.includes(choice), message);
}

export function extraValuesAfter(before: ExtraValues, changes: ExtraChanges = {}): ExtraValues {
  const after: ExtraValues = {};
  for (const [id, value] of Object.entries({ ...before, ...changes })) {
    if (value !== null) after[id] = value;
  }
  return after;
}

/** How an extra field is named among a record's own, in refusals and in the change log. */
export function extraFieldPath(id: string): `extra.${string}` {
  return `extra.${id}`;
}

/** Null for one of a record's own fields. */
export function extraFieldIdIn(path: string): string | null {
  return path.startsWith('extra.') ? path.slice('extra.'.length) : null;
}
