import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Mailer } from '../src/services.ts';

/** Enough for an invite or a reset link, which people come to the terminal for. */
const MOST_LINES_PRINTED = 30;

/** A long mail, such as the weekly digest, goes to a file, or it would bury the greeting. */
export function createPrintingMailer(print: (text: string) => void): Mailer {
  return {
    async send({ to, subject, text }) {
      const heading = `Mail to ${to}: ${subject}`;
      if (text.split('\n').length <= MOST_LINES_PRINTED) {
        print(`\n${heading}\n\n${text}\n`);
        return;
      }
      const file = path.join(await mkdtemp(path.join(tmpdir(), 'tracking-mail-')), 'mail.txt');
      await writeFile(file, text);
      print(`${heading}\n  Read it in ${file}`);
    },
  };
}
