import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createPrintingMailer } from './printing-mailer.ts';

async function printedFor(text: string): Promise<string> {
  const printed: string[] = [];
  const mailer = createPrintingMailer((words) => printed.push(words));
  await mailer.send({ to: 'ada@example.com', subject: 'Hello', text });
  return printed.join('\n');
}

test('a short mail is printed whole', async () => {
  expect(await printedFor('Open this link.')).toContain('Open this link.');
});

test('a long mail is kept in a file, which the terminal names', async () => {
  const text = 'A brewer is overdue.\n'.repeat(70);

  const [heading, file = ''] = (await printedFor(text)).split('\n  Read it in ');

  expect(heading).toBe('Mail to ada@example.com: Hello');
  expect(await readFile(file, 'utf8')).toBe(text);
  await rm(path.dirname(file), { recursive: true });
});
