import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { logFailures } from './log-failures.ts';
import { loggerOptions } from './logger-options.ts';

test('a failed job is logged by its name, and still fails', async () => {
  const lines: unknown[] = [];
  const stream = { write: (line: string) => lines.push(JSON.parse(line)) };
  const { log } = Fastify({ logger: loggerOptions({}, 'info', stream) });

  const job = logFailures(log, 'tidy-up', () => Promise.reject(new Error('Disk full')));

  await expect(job()).rejects.toThrow('Disk full');
  expect(lines).toMatchObject([{ level: 'error', job: 'tidy-up', err: { message: 'Disk full' } }]);
});
