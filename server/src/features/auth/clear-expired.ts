import { addDays } from '@tracking/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { logFailures } from '../../logs/log-failures.ts';
import type { Services } from '../../services.ts';

const QUEUE = 'clear-expired';

export async function startClearExpiredJob(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  // This policy keeps at most one job waiting.
  await jobs.createQueue(QUEUE, { policy: 'short' });
  await jobs.schedule(QUEUE, '30 * * * *');
  const clear = logFailures(log, QUEUE, () => clearExpired(services));
  await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, clear);
}

/** Expired invites stay: a member has one at most, and the list of users shows it as expired. */
export async function clearExpired({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('wrongPasswords').where('expiresAt', '<=', now).execute();
  // For a day after it expires, a reset link still counts towards the limit on reset mails.
  await db.deleteFrom('passwordResets').where('expiresAt', '<', addDays(now, -1)).execute();
}
