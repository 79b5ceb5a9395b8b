import { addAbortListener } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { openNamelessFile } from '../../nameless-file.ts';
import type { Chunks } from './send-file.ts';

const READ_BYTES = 256 * 1024;
const WAIT_FOR_MORE_MS = 50;

interface Spool {
  /** The same bytes, at the reader's own pace. They fail if the writing does. */
  chunks: Chunks;
  written: Promise<void>;
}

/**
 * Writes chunks to a temporary file as fast as they are made, so that their maker never waits for
 * their reader. The file lasts until `done`.
 */
export async function spool(chunks: Chunks, done: AbortSignal): Promise<Spool> {
  const file = await openNamelessFile();
  addAbortListener(done, () => void file.close());

  const written = file.writeFile(chunks, { signal: done });
  return { chunks: readWhileWritten(file, written), written };
}

async function* readWhileWritten(file: FileHandle, written: Promise<void>): Chunks {
  const whole = written.then(() => true);
  // A reader that stops early never gets as far as awaiting it.
  whole.catch(() => {});
  let isWhole = false;
  let position = 0;

  for (;;) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(READ_BYTES), position });
    position += bytesRead;
    if (bytesRead > 0) yield buffer.subarray(0, bytesRead);
    else if (isWhole) return;
    else isWhole = await Promise.race([whole, setTimeout(WAIT_FOR_MORE_MS, false)]);
  }
}
