import { failureOf } from '../../../common/api-failure.ts';

/** These pages have no form fields to show errors beside, so field errors become one message. */
export function errorMessageOf(error: Error | null): string | undefined {
  if (error === null) return undefined;
  const { message, fields = {} } = failureOf(error);
  return Object.values(fields).join(' ') || message;
}
