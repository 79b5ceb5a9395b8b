import pLimit, { type LimitFunction } from 'p-limit';
import type { Requester } from './requester.ts';

type FairQueue = <Result>(requester: Requester, work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs `total` pieces of work at once. A company has only `perCompany` of them running or in the
 * common line, so however many it asks for, another company waits behind no more than those.
 * Work whose requester has left is never started.
 */
export function createFairQueue(limits: { total: number; perCompany: number }): FairQueue {
  const commonLine = pLimit(limits.total);
  const companyLines = new Map<string, LimitFunction>();

  return ({ companyId, signal }, work) => {
    const companyLine = companyLines.get(companyId) ?? pLimit(limits.perCompany);
    companyLines.set(companyId, companyLine);

    return companyLine(() => {
      signal.throwIfAborted();
      return commonLine(async () => {
        signal.throwIfAborted();
        try {
          return await work();
        } catch (error) {
          // Libraries wrap the reason in errors of their own, which would be logged as faults.
          throw signal.aborted ? signal.reason : error;
        }
      });
    });
  };
}
