import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { queueLongWork } from '../../http/read-report.ts';
import { requesterOf } from '../../http/requester.ts';
import type { Services } from '../../services.ts';
import { sendFile, type Chunks, type NamedFile } from './send-file.ts';

/** Enough for a list of 100,000 assets. */
export const MOST_HELD_BYTES = 32 * 1024 * 1024;

/**
 * Sends a file whose every query sees the records of one moment. It is written whole before it is
 * sent, so that a slow client holds no connection. Only a file too large for that, such as a log of
 * millions of rows, is read as fast as the client takes it.
 */
export async function sendSnapshot(
  services: Pick<Services, 'db'>,
  reply: FastifyReply,
  file: NamedFile,
  write: (db: Database) => Promise<Chunks>,
): Promise<FastifyReply> {
  const requester = requesterOf(reply);

  async function writeFile(db: Database): Promise<Buffer[] | 'sent'> {
    const chunks = await write(db);
    const { start, isWhole } = await takeStart(chunks, requester.signal);
    if (isWhole) return start;

    sendFile(reply, file, join(start, chunks));
    await finished(reply.raw);
    return 'sent';
  }

  try {
    const written = await queueLongWork(requester, () =>
      readSnapshot(services.db, writeFile, requester.signal),
    );
    if (written !== 'sent') sendFile(reply, file, written);
  } catch (error) {
    // Fastify has already cut and logged a download that broke after it began.
    if (!reply.raw.headersSent) throw error;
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
