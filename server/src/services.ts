import type { Readable } from 'node:stream';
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
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects with a `MailRefusal` when trying again will not help. */
  send(mail: Mail): Promise<void>;
}

/** Photos and documents. A key is a relative path that the server makes. */
export interface FileStore {
  /** Stores all of it or nothing. A file that is already there is never changed. */
  add(key: string, content: Uint8Array | Readable): Promise<void>;
  has(key: string): Promise<boolean>;
  /** Null when there is no such file. */
  open(key: string): Promise<{ bytes: number; content: Readable } | null>;
  remove(key: string): Promise<void>;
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

export interface FileServices extends Services {
  files: FileStore;
}
