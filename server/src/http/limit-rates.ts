import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { errors, type ApiError } from '../errors.ts';
import { bearerTokenOf } from './access.ts';
import type { Api } from './api.ts';
import type { Limits, Rate } from './limits.ts';
import { networkOf } from './network-of.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Calls count towards the company's allowance of invite mail. */
    mailsInvite?: true;
  }
}

/** Call it before `guardRoutes`, so that a refusal costs the database nothing. */
export function limitCalls(api: Api, limits: Limits): void {
  const countForSession = counter(api, limits.callsPerSession, errors.tooManyCalls, (request) =>
    // The token is not checked yet, and may be of any length.
    hash('sha256', bearerTokenOf(request) ?? ''),
  );
  const countForAddress = counter(
    api,
    limits.publicPostsPerAddress,
    errors.tooManyCalls,
    ({ ip }) => networkOf(ip),
  );

  api.addHook('onRequest', async (request) => {
    const isPublic = request.routeOptions.config.access === 'public';
    if (isPublic && request.method === 'POST') await countForAddress(request);
    if (!isPublic && bearerTokenOf(request) !== undefined) await countForSession(request);
  });
}

export function limitInviteMail(api: Api, limits: Limits): void {
  const countForCompany = counter(
    api,
    limits.invitesPerCompany,
    errors.tooManyInvites,
    ({ caller }) => caller.company.id,
  );

  api.addHook('preHandler', async (request) => {
    if (request.routeOptions.config.mailsInvite) await countForCompany(request);
  });
}

/** Counts in this process's memory, and throws the refusal once a key is past its rate. */
function counter(
  api: Api,
  rate: Rate,
  refusal: (waitSeconds: number) => ApiError,
  keyGenerator: (request: FastifyRequest) => string,
): (request: FastifyRequest) => Promise<void> {
  const count = api.createRateLimit({ ...rate, keyGenerator });
  return async (request) => {
    const use = await count(request);
    // `isAllowed` means only that the key is on an allow list.
    if (!use.isAllowed && use.isExceeded) throw refusal(use.ttlInSeconds);
  };
}
