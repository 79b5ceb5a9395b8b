import { z } from 'zod';

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `not_found`: the record that took the place of a merged account or location. */
  mergedIntoId: z.guid().optional(),
});
export type ErrorBody = z.output<typeof errorSchema>;

/** A message for each field that is wrong, by the field's name. */
export type FieldErrors = Record<string, string>;
