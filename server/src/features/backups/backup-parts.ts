import type { Database } from '../../db/database.ts';
import type { Clock, FileStore, Mailer } from '../../services.ts';
import type { Config } from '../../startup/config.ts';

export interface Dumper {
  /** Writes the database into a file that exists, and leaves its mode as it is. */
  dump(file: string): Promise<void>;
  /** Throws unless the dump can be read to its end, and these programs can load it into this server. */
  verify(file: string): Promise<void>;
}

export interface SecondSite {
  /** Sends those of the backup folder's named files that the site lacks. */
  copy(names: string[]): Promise<void>;
  /** Sends those of the backup folder's photos and documents that the site lacks. */
  copyFiles(): Promise<void>;
  list(): Promise<string[]>;
  /** Spares a file that is still in the backup folder. */
  remove(names: string[]): Promise<void>;
}

/** What a backup is handed. */
export interface BackupParts {
  db: Database;
  clock: Clock;
  config: Config;
  dumper: Dumper;
  files: FileStore;
  /** Their copies, in the backup folder. */
  backedUpFiles: FileStore;
  /** Null when no target is set. */
  secondSite: SecondSite | null;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  log: { info(message: string): void; error(message: string): void };
  /** How often to look for a loss of access while a copy or a mail is under way. */
  lookEveryMs?: number;
}
