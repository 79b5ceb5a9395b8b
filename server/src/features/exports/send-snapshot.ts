import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { sendFile, type Chunks, type NamedFile } from './send-file.ts';
import type { ExportContext } from './table.ts';

// A snapshot holds a connection for seconds, so only two run at once. That leaves the pool to
// scans.
const limitConcurrency = pLimit(2);

/**
 * For figures that must agree: every query of `write` sees the records of one moment. The file is
 * sent only once it is whole, so that a slow client holds no connection.
 */
export async function sendSnapshot(
  reply: FastifyReply,
  context: ExportContext,
  file: NamedFile,
  write: (snapshot: ExportContext) => Promise<Chunks>,
): Promise<FastifyReply> {
  const snapshot = context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');

  const written = await limitConcurrency(() =>
    snapshot.execute(async (db) => {
      const chunks = await write({ ...context, db });
      return Array.fromAsync(chunks, (chunk) => Buffer.from(chunk));
    }),
  );
  return sendFile(reply, file, written);
}
