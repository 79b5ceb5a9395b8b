import type { FastifyReply } from 'fastify';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { queueLongWork } from '../../http/read-report.ts';
import { requesterOf } from '../../http/requester.ts';
import type { Services } from '../../services.ts';
import { sendFile, type Chunks, type NamedFile } from './send-file.ts';
import { spool } from './spool.ts';

/** A file up to this size is whole before it is sent, so that a failure gets an error reply. */
export const MOST_HELD_BYTES = 1024 * 1024;

/**
 * Sends a file whose every query sees the records of one moment. What the client has yet to take
 * waits on disk, so that a slow one holds no connection and no place in the queue.
 */
export async function sendSnapshot(
  services: Pick<Services, 'db'>,
  reply: FastifyReply,
  file: NamedFile,
  write: (db: Database) => Promise<Chunks>,
): Promise<FastifyReply> {
  const requester = requesterOf(reply);
  let isSending = false;

  async function writeFile(db: Database): Promise<void> {
    const chunks = await write(db);
    const { start, isWhole } = await takeStart(chunks, requester.signal);
    const rest = isWhole ? null : await spool(chunks, requester.signal);

    isSending = true;
    sendFile(reply, file, rest ? join(start, rest.chunks) : start);
    await rest?.written;
  }

  try {
    await queueLongWork(requester, () => readSnapshot(services.db, writeFile, requester.signal));
  } catch (error) {
    // Fastify itself cuts and logs a download that breaks after it began.
    if (!isSending) throw error;
  }
  return reply;
}

async function takeStart(
  chunks: Chunks,
  signal: AbortSignal,
): Promise<{ start: Buffer[]; isWhole: boolean }> {
  const start: Buffer[] = [];
  let heldBytes = 0;
  while (heldBytes < MOST_HELD_BYTES) {
    signal.throwIfAborted();
    const next = await chunks.next();
    if (next.done) return { start, isWhole: true };

    const chunk = Buffer.from(next.value);
    start.push(chunk);
    heldBytes += chunk.length;
  }
  return { start, isWhole: false };
}

async function* join(start: Buffer[], rest: Chunks): Chunks {
  yield* start;
  yield* rest;
}
