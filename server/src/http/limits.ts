import type { ServerOptions } from 'node:http';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

export interface Rate {
  max: number;
  /** In milliseconds. */
  timeWindow: number;
}

export interface Limits {
  callsPerSession: Rate;
  publicPostsPerAddress: Rate;
  invitesPerCompany: Rate;
  headersMs: number;
  wholeRequestMs: number;
  /** A request that takes this long is logged. */
  slowMs: number;
}

export const LIMITS: Limits = {
  // A script that waits even a millisecond for each answer stays under it.
  callsPerSession: { max: 60_000, timeWindow: MINUTE },
  // After a restore, all the phones of a depot sign in at once.
  publicPostsPerAddress: { max: 1000, timeWindow: MINUTE },
  invitesPerCompany: { max: 1000, timeWindow: 60 * MINUTE },
  headersMs: 30 * SECOND,
  // The largest import takes this long at 1.4 Mbit/s.
  wholeRequestMs: 5 * MINUTE,
  slowMs: SECOND,
};

/** Fastify's options for how long a request may take to arrive. Its answer may take longer. */
export function arrivalTimeouts(limits: Limits): { requestTimeout: number; http: ServerOptions } {
  return {
    requestTimeout: limits.wholeRequestMs,
    http: { headersTimeout: limits.headersMs, connectionsCheckingInterval: SECOND },
  };
}
