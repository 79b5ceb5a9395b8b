import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../services.ts';
import { SetupError } from '../startup/setup-error.ts';

export const UNFINISHED = '.unfinished';
export const BACKED_UP_FILES = 'files';
// Until then, another process may still be writing the file.
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** Keeps each file at its key's path under the folder. */
export function createFolderStore(folder: string): FileStore {
  async function has(key: string): Promise<boolean> {
    return (await fs.stat(path.join(folder, key)).catch(nullIfAbsent)) !== null;
  }

  return {
    has,

    async add(key, content) {
      if (await has(key)) return;
      const file = path.join(folder, key);
      const unfinished = path.join(folder, UNFINISHED, randomUUID());
      await makeFolder(path.dirname(file));
      await makeFolder(path.dirname(unfinished));
      await clearAbandoned(path.dirname(unfinished));
      try {
        await fs.writeFile(unfinished, content, { mode: 0o600, flush: true });
        await fs.rename(unfinished, file);
      } finally {
        await fs.rm(unfinished, { force: true });
      }
      await flushFolder(path.dirname(file));
    },

    async open(key) {
      const file = await fs.open(path.join(folder, key)).catch(nullIfAbsent);
      if (file === null) return null;
      const { size } = await file.stat();
      return { bytes: size, content: file.createReadStream() };
    },

    remove: (key) => fs.rm(path.join(folder, key), { force: true }),
  };
}

/** The copies in a folder of dumps. */
export function createBackupStore(backupFolder: string): FileStore {
  return createFolderStore(path.join(backupFolder, BACKED_UP_FILES));
}

export async function prepareFilesFolder(folder: string): Promise<void> {
  try {
    await makeFolder(folder);
    await fs.access(folder, fs.constants.R_OK | fs.constants.W_OK);
  } catch {
    throw new SetupError(
      `Set FILES_DIR to a folder that this user can write to, which ${folder} is not.`,
    );
  }
}

/** Removes what a process left when it was killed in mid-write. */
async function clearAbandoned(unfinished: string): Promise<void> {
  for (const name of await fs.readdir(unfinished)) {
    const file = path.join(unfinished, name);
    const stats = await fs.stat(file).catch(nullIfAbsent);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
      await fs.rm(file, { force: true });
    }
  }
}

async function makeFolder(folder: string): Promise<void> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
}

/** Or a power cut could undo the rename after the database has recorded the file. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
