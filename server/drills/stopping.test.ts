import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { blockTable } from '../testing/faults/block-table.ts';
import { runningDeployment } from '../testing/faults/deployment.ts';
import { previewList } from '../testing/imports.ts';
import type { Person } from '../testing/person.ts';
import { scanOf } from '../testing/values.ts';

/** Unlike `fetch`, this never closes its connection, and reads a reply only when asked to. */
async function callAndStay(person: Person, url: string, body?: unknown) {
  const request = http.request(url, {
    method: body === undefined ? 'GET' : 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${person.token}`, 'Content-Type': 'application/json' },
  });
  const [response] = await once(request.end(JSON.stringify(body)), 'response');
  return response as http.IncomingMessage;
}

/** A server that has been sent SIGTERM while a scan is half stored. */
async function stoppingInMidScan(command?: string) {
  const { server, admin, db } = await runningDeployment(command);
  const block = await blockTable(db, 'scans');
  const reply = callAndStay(admin, `${server.url}/api/scans`, [scanOf({ code: 'BR-001' })]);
  await block.caughtWrite();
  server.signal('SIGTERM');
  await expect.poll(() => server.log()).toContain('Stopping');
  return { server, block, reply: reply.then(text) };
}

test.each(['node server/src/main.ts', 'npm start'])(
  'SIGTERM to `%s` finishes the request under way',
  async (command) => {
    const { server, block, reply } = await stoppingInMidScan(command);

    await block.lift();

    expect(await reply).toContain('"outcome":"saved"');
    expect(await server.exitCode).toBe(0);
  },
);

test('a second SIGTERM does not cut that request short', async () => {
  const { server, block, reply } = await stoppingInMidScan();

  server.signal('SIGTERM');
  await block.lift();

  expect(await reply).toContain('"outcome":"saved"');
});

test('a connection that is kept alive after that request is not waited for', async () => {
  const { server, block, reply } = await stoppingInMidScan();

  await block.lift();
  await reply;

  expect(await server.exitCode).toBe(0);
  expect(server.log()).not.toContain('Cutting');
});

test('an idle connection is not waited for', async () => {
  const { server, admin } = await runningDeployment();
  await text(await callAndStay(admin, `${server.url}/api/me`));

  server.signal('SIGTERM');

  expect(await server.exitCode).toBe(0);
  expect(server.log()).not.toContain('Cutting');
});

test('a stalled download is cut, in a way that its client can tell', async () => {
  const { server, admin } = await runningDeployment();
  // Their names are too long, so they come back as a file larger than the sockets can hold.
  const rows = Array.from({ length: 20_000 }, (_, index) => `BR-${index},${'x'.repeat(1000)}`);
  const { id } = await previewList(admin, 'assets', ['Code,Name', ...rows]);
  const download = await callAndStay(admin, `${server.url}/api/import/${id}/rejected`);

  server.signal('SIGTERM');

  expect(await server.exitCode).toBe(0);
  expect(server.log()).toContain('Cutting');
  await expect(text(download)).rejects.toThrow('aborted');
});
