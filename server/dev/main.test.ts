import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { server } from '../testing/server-of-this-file.ts';
import { urlWith } from '../testing/values.ts';
import { COMPANY } from './demo/data/company.ts';
import { seedDemoCompany } from './demo/seed-demo-company.ts';
import { isListening } from './ports.ts';

/** Time to seed and to start two bundlers on a slow machine. */
const PATIENT = { timeout: 300_000, interval: 250 };

const takenPort = new URL(server.url).port;

async function threeFreePorts() {
  const listeners = Array.from({ length: 3 }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => (listener.address() as AddressInfo).port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}

/** Starts what `npm run dev` does, with settings that are right but for those given. */
async function startDev(settings: NodeJS.ProcessEnv = {}) {
  const ports = await threeFreePorts();
  const [PORT, OFFICE_PORT, PREVIEW_PORT] = ports.map(String);
  const DATABASE_URL = server.config.databaseUrl;
  const env = { ...process.env, DATABASE_URL, PORT, OFFICE_PORT, PREVIEW_PORT, ...settings };
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'main.ts')], { env });

  let output = '';
  child.stdout.on('data', (text) => (output += String(text)));
  child.stderr.on('data', (text) => (output += String(text)));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    await exitCode;
  }
  onTestFinished(() => stop('SIGTERM'));
  return { ports, output: () => output.trim(), exitCode, stop };
}

test.each([
  ['a taken API port', { PORT: takenPort }, /^Port \d+ is taken: .* set PORT .*$/],
  ['a taken office port', { OFFICE_PORT: takenPort }, /^Port .* set OFFICE_PORT .*$/],
  ['a taken preview port', { PREVIEW_PORT: takenPort }, /^Port .* set PREVIEW_PORT .*$/],
  [
    'no PostgreSQL',
    { DATABASE_URL: urlWith(server.config.databaseUrl, 'host', import.meta.dirname) },
    /^Can't reach PostgreSQL.*$/,
  ],
  [
    'a refused login',
    { DATABASE_URL: urlWith(server.config.databaseUrl, 'user', 'no_such_role') },
    /^PostgreSQL refused the login.*$/,
  ],
])('%s ends the command with one sentence', async (_situation, settings, sentence) => {
  const dev = await startDev(settings);

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toMatch(sentence);
});

test('a demo company cut short by Ctrl-C is replaced by a whole one', PATIENT, async () => {
  const dev = await startDev();
  const anyScan = server.db.selectFrom('scans').select('id').limit(1);
  await expect.poll(() => anyScan.execute(), PATIENT).toHaveLength(1);
  await dev.stop('SIGINT');

  await seedDemoCompany(server.db, server.config, server.clock.now());

  const companies = await server.db.selectFrom('companies').selectAll().execute();
  // The target return is the last thing that seeding sets.
  expect(companies).toMatchObject([COMPANY]);
});

test('stopping the command closes all three ports', PATIENT, async () => {
  const dev = await startDev();
  await expect.poll(dev.output, PATIENT).toContain('Ctrl-C stops everything');
  expect(await Promise.all(dev.ports.map(isListening))).toEqual([true, true, true]);

  await dev.stop('SIGTERM');

  expect(await Promise.all(dev.ports.map(isListening))).toEqual([false, false, false]);
});
