import { setTimeout } from 'node:timers/promises';
import { isDatabaseOutage } from '../db/outage.ts';

const RETRY_MS = 1000;

/** Repeats `work` until the database is back, so that an outage uses up none of a job's retries. */
export async function retryDuringOutage<Result>(
  stop: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (stop.aborted || !isDatabaseOutage(error)) throw error;
      await setTimeout(RETRY_MS);
    }
  }
}
