import { email } from '@tracking/domain/schemas/auth';
import { SIGN_IN_LINK, type SignInDetails } from '@tracking/domain/sign-in-link';
import { z } from 'zod';

// Anyone can make a code, so nothing is let in that could make one server look like another.
const PLAIN_ORIGIN = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?$/i;

const paramsSchema = z.object({ server: z.string().regex(PLAIN_ORIGIN), email });

/** Null unless these are the parameters of a link from the back office. */
export function detailsOfParams(params: unknown): SignInDetails | null {
  const { data } = paramsSchema.safeParse(params);
  return data ? { serverUrl: data.server, email: data.email } : null;
}

export function detailsOfCode(code: string): SignInDetails | null {
  if (!code.startsWith(`${SIGN_IN_LINK}?`)) return null;
  const params = new URLSearchParams(code.slice(SIGN_IN_LINK.length));
  return detailsOfParams({ server: params.get('server'), email: params.get('email') });
}

/** The router decodes a whole link's query twice, which turns an address's + into a space. */
export function routeOfLink({ path: link }: { path: string }): string {
  return link.startsWith(SIGN_IN_LINK) ? link.replace(SIGN_IN_LINK, '/sign-in') : link;
}
