import { openDatabase } from '../../db/database.ts';
import type { FileStore } from '../../services.ts';
import { SetupError } from '../../startup/setup-error.ts';
import { copyFiles, type CopyResult } from '../attachments/copy-files.ts';

interface RestoreFilesParts {
  databaseUrl: string;
  /** The files beside the dump. */
  backedUpFiles: FileStore;
  files: FileStore;
}

/** Brings back the photos and documents that the restored database names. */
export async function restoreFiles(parts: RestoreFilesParts): Promise<CopyResult> {
  await using db = await openDatabase(parts.databaseUrl);
  try {
    return await copyFiles(db, parts.backedUpFiles, parts.files);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new SetupError(
      `The database is restored, but its files are not (${reason}): copy what is in the folder "files" beside the dump into FILES_DIR, then start the server.`,
    );
  }
}
