import type { FastifyBaseLogger } from 'fastify';

/** pg-boss notes a failed job only in its own table. The error is rethrown so that it retries. */
export function logFailures(
  log: FastifyBaseLogger,
  job: string,
  work: () => Promise<void>,
): () => Promise<void> {
  return async () => {
    try {
      await work();
    } catch (error) {
      log.error({ job, err: error }, 'Job failed');
      throw error;
    }
  };
}
