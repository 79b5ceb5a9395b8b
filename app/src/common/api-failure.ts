import { errorSchema, type ErrorBody } from '@tracking/domain/schemas/error';
import { isAxiosError } from 'axios';

/** Why a call failed, in the shape of the API's own errors. */
export function failureOf(error: unknown): ErrorBody {
  if (!isAxiosError(error)) {
    return { code: 'unexpected', message: 'Something went wrong. Try again.' };
  }
  // No reply, or one from a proxy or a Wi-Fi sign-in page, has no body of ours.
  const body = errorSchema.safeParse(error.response?.data);
  if (body.success) return body.data;
  return {
    code: 'unreachable',
    message: "Can't reach the server. Check the connection and retry.",
  };
}
