import type { FastifyBaseLogger } from 'fastify';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Transaction } from 'kysely';
import { fromKysely, type PgBoss } from 'pg-boss';
import type { DB } from '../db/tables.ts';
import { deriveKey } from '../keys.ts';
import type { Mail, Mailer } from '../services.ts';

const QUEUE = 'mail';

// After the first few, a retry each hour for a week, which is as long as an invite lasts.
const RETRIES = { retryLimit: 180, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600 };

// A mail whose process died in mid-send is sent again once it has been silent for this long.
const HEARTBEAT_SECONDS = 20;

// Each worker sends one mail at a time, so that a failure repeats no other mail.
const WORKERS = { localConcurrency: 4, batchSize: 1, pollingIntervalSeconds: 1 };

export interface MailQueue {
  start(): Promise<void>;
  /** The mail goes out only if the transaction commits. */
  add(transaction: Transaction<DB>, mail: Mail): Promise<void>;
}

/** Waiting mail is encrypted, or a database dump would give away the invite links in it. */
export function createMailQueue(
  jobs: PgBoss,
  mailer: Mailer,
  secret: string,
  log: FastifyBaseLogger,
): MailQueue {
  const key = deriveKey(secret, 'queued mail');

  async function send(sealed: string): Promise<void> {
    let mail: Mail | undefined;
    try {
      mail = (await jwtDecrypt<{ mail: Mail }>(sealed, key)).payload.mail;
      await mailer.send(mail);
    } catch (error) {
      // pg-boss notes the failure only in its own table, where no administrator looks.
      log.warn({ to: mail?.to, reason: String(error) }, 'A mail could not be sent.');
      throw error;
    }
  }

  return {
    async start() {
      await jobs.createQueue(QUEUE, { ...RETRIES, heartbeatSeconds: HEARTBEAT_SECONDS });
      await jobs.work<{ sealed: string }>(QUEUE, WORKERS, async (batch) => {
        for (const job of batch) await send(job.data.sealed);
      });
    },

    async add(transaction, mail) {
      const sealed = await new EncryptJWT({ mail })
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key);
      await jobs.send(QUEUE, { sealed }, { db: fromKysely(transaction.withoutPlugins()) });
    },
  };
}
