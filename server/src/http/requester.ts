import type { FastifyReply } from 'fastify';
import { errors } from '../errors.ts';

/** Who is waiting for a piece of work. */
export interface Requester {
  companyId: string;
  /** Aborted once nobody is there to take the result. */
  signal: AbortSignal;
}

/** Fastify's own `request.signal` will not do: it aborts as soon as a body has been read. */
export function requesterOf({ raw, request }: FastifyReply): Requester {
  const leaving = new AbortController();
  const leave = (): void => leaving.abort(errors.clientLeft());
  if (raw.closed) leave();
  else raw.once('close', leave);
  return { companyId: request.caller.company.id, signal: leaving.signal };
}
