import compress from '@fastify/compress';
import type { ExportFormat } from '@tracking/domain/schemas/export';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { unique } from '../../../testing/values.ts';
import { text } from './columns.ts';
import { rowsByIds } from './rows.ts';
import { sendFile } from './send-file.ts';
import { writeListing } from './write-table.ts';

/** Serves a long table whose last batch fails, but only once the client has the reply's start. */
async function startFailingDownload(format: ExportFormat, encoding: string): Promise<Response> {
  const replyHasStarted = Promise.withResolvers<void>();
  const allIds = [...Array.from({ length: 50_000 }, () => unique('BR')), 'last'];
  const rows = rowsByIds(allIds, async (ids) => {
    if (!ids.includes('last')) return ids.map((id) => ({ id }));
    await replyHasStarted.promise;
    throw new Error('The database went away.');
  });
  const table = { columns: [text<{ id: string }>('Code', (row) => row.id)], rows };

  const server = Fastify({ forceCloseConnections: true });
  onTestFinished(() => server.close());
  await server.register(compress);
  const file = { title: 'Assets', fileName: 'assets', format, timeZone: 'UTC' };
  server.get('/', (_, reply) => sendFile(reply, file, writeListing(table, file)));

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const response = await fetch(url, { headers: { 'Accept-Encoding': encoding } });
  replyHasStarted.resolve();
  return response;
}

test.each([
  ['csv', 'identity'],
  ['csv', 'gzip'],
  ['xlsx', 'gzip'],
] as const)(
  'a failure part-way through a %s file (%s) fails the download',
  async (format, encoding) => {
    const response = await startFailingDownload(format, encoding);

    expect(response.status).toBe(200);
    await expect(response.arrayBuffer()).rejects.toThrow();
  },
);
