import type { Session } from '@tracking/domain/schemas/auth';
import { callApi, type Reply } from './call-api.ts';
import { PASSWORD, tokenOf } from './values.ts';

/** Tries to accept an invite as Nia, and gives the reply whatever its status. */
export function accept(
  link: string,
  answers: { password?: string; leaveOtherCompany?: boolean } = {},
): Promise<Reply<Session>> {
  const body = { token: tokenOf(link), name: 'Nia', password: PASSWORD, ...answers };
  return callApi('POST', '/auth/accept', { body });
}
