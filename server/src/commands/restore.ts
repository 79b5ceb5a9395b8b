import path from 'node:path';
import { inspectDump } from '../adapters/inspect-dump.ts';
import { loadDump } from '../adapters/load-dump.ts';
import { restoreDump } from '../features/restores/restore-dump.ts';
import { parseConfig, readEnvironment } from '../startup/config.ts';
import { runCommand, SetupError } from '../startup/setup-error.ts';

function readFileArgument(): string {
  const [file, ...others] = process.argv.slice(2);
  if (!file || file.startsWith('-') || others.length > 0) {
    throw new SetupError('Usage: npm run restore -- FILE');
  }
  // npm runs a script in the project's folder, and leaves the user's own in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}

await runCommand(async () => {
  const file = readFileArgument();
  const { databaseUrl } = parseConfig(readEnvironment());

  await restoreDump({ databaseUrl, inspectDump, loadDump }, file);

  console.log(`Restored ${file}. Start the server now.`);
  console.log('Everyone must sign in again, and each phone then sends its last 14 days of scans.');
  console.log('The back office tells administrators to check changes to users since the backup.');
});
