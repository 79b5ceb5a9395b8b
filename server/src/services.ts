import type { Instant } from '@tracking/domain/time';
import type { PgBoss } from 'pg-boss';
import type { Database } from './db/database.ts';
import type { MailQueue } from './jobs/mail-queue.ts';
import type { Config } from './startup/config.ts';

export interface Clock {
  now(): Instant;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a `MailRefusal` when trying again will not help. */
  send(mail: Mail): Promise<void>;
}

/** What features are handed. */
export interface Services {
  db: Database;
  clock: Clock;
  config: Config;
  /** Null when no mail server is set. */
  mailQueue: MailQueue | null;
  /** Left out by the operator's commands, which queue no background work. */
  jobs?: PgBoss;
}
