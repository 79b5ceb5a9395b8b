import { z } from 'zod';
import { looksBlank, storableText } from '../text.ts';

export const id = z.guid('This is not a valid id.').toLowerCase();

export const version = wholeNumber(1, 2 ** 31 - 1);

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2026-03-01T12:00:00Z.' })
  .transform((time) => new Date(time).toISOString())
  .refine((time) => time >= '1970', 'This time is out of range.');

export const calendarDate = z.iso
  .date('Give a real date, as YYYY-MM-DD.')
  .refine((date) => date >= '1900', 'Give a date from 1900 on.');

export const flag = z.boolean('Give true or false.');

/** A flag as an address holds it. */
export const queryFlag = z.stringbool('Give true or false.');

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);

export function numberBetween(min: number, max: number): z.ZodNumber {
  return z.number(`Enter a number from ${min} to ${max}.`).min(min).max(max);
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z.int(`Enter a whole number from ${min} to ${max}.`).min(min).max(max);
}

export function cents(max: number): z.ZodInt {
  return z
    .int('Enter an amount in whole cents.')
    .min(0, 'The amount cannot be negative.')
    .max(max, 'This amount is too large.');
}

export function text(maxLength: number): z.ZodString {
  return z
    .string('Fill this in.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((value) => value === storableText(value), 'This holds a character we cannot store.');
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength)
    .min(1, 'Fill this in.')
    .refine((value) => !looksBlank(value), 'Fill this in.');
}

/** Blank text is stored as null. */
export function optionalText(maxLength: number): z.ZodType<string | null, string | null> {
  return text(maxLength)
    .transform((value) => (value === '' ? null : value))
    .nullable();
}

// Not one strict address: customer lists hold several in a cell, with names between them.
export const contactEmail = optionalText(254).refine(
  (given) => given === null || /\S@\S/.test(given),
  'Enter an e-mail address.',
);

export const bothCoordinatesOrNone = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lat'], error: 'Give both latitude and longitude, or neither.' },
);

export const idParams = z.object({ id });

export const chosenIdSchema = z.object({
  id: id
    .optional()
    .describe('An id of your making. Sending it again gives a 409, and never a second record.'),
  version: version
    .optional()
    .describe('Marks the body as a copy of an existing record, so that its `id` is ignored.'),
});
export type ChosenId = z.output<typeof chosenIdSchema>;
