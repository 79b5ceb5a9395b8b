import { failureOf } from '../../../common/api-failure.ts';

/** A file or a choice has no form field to show its error at, so the field's words stand alone. */
export function refusalOf(error: Error | null): string | undefined {
  if (error === null) return undefined;
  const { message, fields = {} } = failureOf(error);
  return Object.values(fields).join(' ') || message;
}
