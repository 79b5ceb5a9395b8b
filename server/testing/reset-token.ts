import { createResetLink } from '../src/features/auth/request-reset.ts';
import type { Person } from './person.ts';
import { server } from './server-of-this-file.ts';
import { tokenOf } from './values.ts';

/** The token of a new reset link, without the wait for its mail. */
export async function resetTokenOf({ member }: Person): Promise<string> {
  if (member.authUserId === null) throw new Error('This member has no login.');
  return tokenOf(await createResetLink(server, member.authUserId));
}
