import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { blockTable } from '../testing/faults/block-table.ts';
import { runningDeployment } from '../testing/faults/deployment.ts';
import { scanOf } from '../testing/values.ts';

test("a process that hangs in mid-write loses its company's lock, and its write", async () => {
  const { server, admin, db, start } = await runningDeployment();
  const scan = scanOf({ code: 'BR-001' });
  const block = await blockTable(db, 'scans');
  const lateReply = admin.attempt('POST', '/scans', [scan]);
  await block.caughtWrite();
  server.signal('SIGSTOP');
  await block.lift();

  await start();
  const sentAgain = await admin.send([scan]);
  server.signal('SIGCONT');

  expect(sentAgain).toMatchObject([{ outcome: 'saved' }]);
  expect(await lateReply).toMatchObject({ status: 503 });
  expect(await admin.allScans()).toHaveLength(1);
});

test("a writer that hangs with a large result half read loses its company's lock too", async () => {
  const { databaseUrl, admin } = await runningDeployment();
  const hung = new pg.Client(databaseUrl).on('error', () => {});
  await hung.connect();
  onTestFinished(() => void hung.connection.stream.destroy());
  await hung.query('begin; update company_counters set change_seq = change_seq + 1');

  hung.connection.stream.pause();
  hung.query("select repeat('x', 20000000)").catch(() => {});

  expect(await admin.send([scanOf({ code: 'BR-001' })])).toMatchObject([{ outcome: 'saved' }]);
});
