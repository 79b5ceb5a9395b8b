import { z } from 'zod';

export type ErrorSummary = {
  type: string;
  message: string;
  stack: string;
  code?: string | number;
  cause?: string;
};

// pg-boss reports a worker's error as a plain object.
const errorLikeSchema = z.object({
  name: z.string().catch('Error'),
  message: z.string(),
  stack: z.string().catch(''),
  code: z.union([z.string(), z.number()]).optional().catch(undefined),
  cause: z.object({ message: z.string() }).optional().catch(undefined),
});

/** Leaves out all other fields. Those of pg can hold a whole row, or the connection's password. */
export function describeError(thrown: unknown): ErrorSummary {
  const { data: error } = errorLikeSchema.safeParse(thrown);
  if (error === undefined) return { type: typeof thrown, message: String(thrown), stack: '' };

  const { name, message, stack, code, cause } = error;
  return { type: name, message, stack, code, cause: cause?.message };
}
