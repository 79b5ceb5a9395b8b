import { randomUUID } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** A temporary file. Without a name, nobody else can open it, and a crash leaves nothing behind. */
export async function openNamelessFile(): Promise<FileHandle> {
  const name = path.join(os.tmpdir(), `tracking-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  await fs.rm(name);
  return file;
}
