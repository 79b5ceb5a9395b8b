import { createHash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import os from 'node:os';
import type { Readable } from 'node:stream';
import { MAX_ATTACHMENT_BYTES, type AttachmentType } from '@tracking/domain/schemas/attachment';
import { errors } from '../../errors.ts';
import { openNamelessFile } from '../../nameless-file.ts';
import { SIGNATURE_BYTES, typeOf } from './file-types.ts';

export interface SentFile {
  contentType: AttachmentType;
  sentHash: string;
  /** Can be called once. */
  read(): Promise<Buffer>;
}

/** Keeps the body on disk while `work` runs, so that slow or waiting uploads hold no memory. */
export async function withSentFile<Result>(
  body: Readable,
  work: (file: SentFile) => Promise<Result>,
): Promise<Result> {
  const spool = await openNamelessFile();
  try {
    const sentHash = await spoolBody(body, spool);
    const { buffer: start } = await spool.read(Buffer.alloc(SIGNATURE_BYTES), { position: 0 });
    return await work({ contentType: typeOf(start), sentHash, read: () => spool.readFile() });
  } finally {
    // A client that is still sending sees our error reply only if we read the rest of its body.
    body.resume();
    await spool.close();
  }
}

/** Gives the body's hash. */
async function spoolBody(body: Readable, spool: FileHandle): Promise<string> {
  const hash = createHash('sha256');
  let position = 0;
  for await (const chunk of chunksOf(body)) {
    if (position + chunk.length > MAX_ATTACHMENT_BYTES) throw errors.attachmentTooLarge();
    hash.update(chunk);
    // With an explicit position the file's cursor stays at 0, which is where `readFile` starts.
    const { bytesWritten } = await spool.write(chunk, { position });
    if (bytesWritten < chunk.length) throw new Error(`There is no room left in ${os.tmpdir()}.`);
    position += bytesWritten;
  }
  return hash.digest('hex');
}

async function* chunksOf(body: Readable): AsyncGenerator<Buffer> {
  try {
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    throw errors.uploadCut();
  }
}
