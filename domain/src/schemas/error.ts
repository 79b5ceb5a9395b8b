import { z } from 'zod';

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.output<typeof errorSchema>;

/** A message for each field that is wrong, by the field's name. */
export type FieldErrors = Record<string, string>;
