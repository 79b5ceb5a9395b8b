import { createReadStream } from 'node:fs';
import { devNull } from 'node:os';
import { text } from 'node:stream/consumers';
import type { DumpContents } from '../features/restores/restore-dump.ts';
import { SetupError } from '../startup/setup-error.ts';
import { runProgram } from './run-program.ts';

const CUSTOM_FORMAT_MARK = 'PGDMP';

/** Reads a dump whole, and says what it holds. Any other kind of file holds nothing. */
export async function inspectDump(file: string): Promise<DumpContents> {
  // A file that ends inside the format's signature is a truncated dump.
  const isDump = CUSTOM_FORMAT_MARK.startsWith(await readMark(file));
  if (!isDump) return { migrations: [], hasCompany: false };
  await readDump(file, [`--file=${devNull}`]);

  const migrations = await readFirstColumn(file, 'kysely_migration');
  const companyIds = await readFirstColumn(file, 'companies');
  return { migrations: migrations.toSorted(), hasCompany: companyIds.length > 0 };
}

async function readFirstColumn(file: string, table: string): Promise<string[]> {
  const script = await readDump(file, ['--data-only', `--table=${table}`, '--file=-']);
  // Only the table's rows hold a tab.
  const rows = script.split('\n').filter((line) => line.includes('\t'));
  return rows.map((row) => row.slice(0, row.indexOf('\t')));
}

async function readMark(file: string): Promise<string> {
  try {
    return await text(createReadStream(file, { end: CUSTOM_FORMAT_MARK.length - 1 }));
  } catch {
    throw new SetupError(`Can't read ${file}: check its name, and that this user may read it.`);
  }
}

async function readDump(file: string, options: string[]): Promise<string> {
  try {
    // English messages, because the code below matches the error text.
    return await runProgram('pg_restore', [...options, file], { env: { LC_ALL: 'C' } });
  } catch (error) {
    const { message } = error as Error;
    throw new SetupError(`${adviceOn(message, file)}\n${message}`);
  }
}

function adviceOn(errorOutput: string, file: string): string {
  if (errorOutput.includes('is not installed')) {
    return "Install PostgreSQL's client programs, then restore again.";
  }
  if (errorOutput.includes('unsupported version')) {
    return `${file} was made by the pg_dump of a newer PostgreSQL: install a pg_restore and psql at least as new, then restore again.`;
  }
  return `${file} is cut short or damaged: copy it again, or choose an earlier backup.`;
}
