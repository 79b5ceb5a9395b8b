import type { FastifyBaseLogger } from 'fastify';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Transaction } from 'kysely';
import { fromKysely, type PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';
import type { DB } from '../db/tables.ts';
import { deriveKey } from '../keys.ts';
import type { Mail, Mailer } from '../services.ts';
import { failedDelivery, noteDelivery, type Delivery } from './invite-delivery.ts';

const QUEUE = 'mail';

// After the first few, a retry each hour for a week, which is as long as an invite lasts.
const RETRIES = { retryLimit: 180, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600 };

// A mail whose process died in mid-send is sent again once it has been silent for this long.
const HEARTBEAT_SECONDS = 20;

export const MAIL_QUEUE_OPTIONS = { ...RETRIES, heartbeatSeconds: HEARTBEAT_SECONDS };

const WORKERS = {
  localConcurrency: 4,
  // Each worker sends one mail at a time, so that a failure repeats no other mail.
  batchSize: 1,
  pollingIntervalSeconds: 1,
  // No pause while more are waiting, or a reset link would wait behind them at four a second.
  burstWhenBatchFull: true,
};

interface MailJob {
  sealed: string;
  inviteTokenHash?: string;
}

export interface MailQueue {
  start(): Promise<void>;
  /** The mail goes out only if the transaction commits. An invite is told how its mail fares. */
  add(transaction: Transaction<DB>, mail: Mail, inviteTokenHash?: string): Promise<void>;
}

/** Waiting mail is encrypted, or a database dump would give away the invite links in it. */
export function createMailQueue(
  db: Database,
  jobs: PgBoss,
  mailer: Mailer,
  secret: string,
  log: FastifyBaseLogger,
): MailQueue {
  const key = deriveKey(secret, 'queued mail');

  async function send(sealed: string): Promise<Delivery> {
    let mail: Mail | undefined;
    try {
      mail = (await jwtDecrypt<{ mail: Mail }>(sealed, key)).payload.mail;
      await mailer.send(mail);
      return { mailStatus: 'sent', mailProblem: null };
    } catch (error) {
      log.warn({ to: mail?.to, reason: String(error) }, 'A mail could not be sent.');
      return failedDelivery(error);
    }
  }

  async function run({ sealed, inviteTokenHash }: MailJob): Promise<void> {
    const delivery = await send(sealed);
    if (inviteTokenHash !== undefined) await noteDelivery(db, inviteTokenHash, delivery);
    // pg-boss retries only a job that throws, so a refused mail ends here.
    if (delivery.mailStatus === 'waiting') throw new Error('The mail is to be tried again.');
  }

  return {
    async start() {
      await jobs.createQueue(QUEUE, MAIL_QUEUE_OPTIONS);
      await jobs.work<MailJob>(QUEUE, WORKERS, async (batch) => {
        for (const job of batch) await run(job.data);
      });
    },

    async add(transaction, mail, inviteTokenHash) {
      const sealed = await new EncryptJWT({ mail })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key);
      const job: MailJob = { sealed, inviteTokenHash };
      await jobs.send(QUEUE, job, { db: fromKysely(transaction.withoutPlugins()) });
    },
  };
}
