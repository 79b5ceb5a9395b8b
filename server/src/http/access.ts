import { can, type Action } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Grants } from '@tracking/domain/schemas/member';
import type { FastifyRequest } from 'fastify';
import { errors } from '../errors.ts';
import type { Api } from './api.ts';

export interface Caller extends Identity {
  sessionId: string;
}

/** Who may call a route: anyone, any member, or members allowed that action. */
export type Access = 'public' | 'member' | Action;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Checks each request before its body is read. */
export function guardRoutes(api: Api, findCaller: (token: string) => Promise<Caller | null>): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public' || request.is404) return;

    const token = bearerTokenOf(request);
    const caller = token === undefined ? null : await findCaller(token);
    if (caller === null) throw errors.signedOut();
    request.caller = caller;
    if (access !== 'member') requirePermission(caller.member, access);
  });
}

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

/** A route that says nothing is for administrators. */
export function accessOf(config: { access?: Access }): Access {
  return config.access ?? 'administer';
}

export function requirePermission(member: Grants, action: Action): void {
  if (!can(member, action)) throw errors.forbidden();
}
