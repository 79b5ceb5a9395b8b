import path from 'node:path';
import { countOf } from '@tracking/domain/text';
import {
  createBackupStore,
  createFolderStore,
  prepareFilesFolder,
} from '../adapters/folder-store.ts';
import { inspectDump } from '../adapters/inspect-dump.ts';
import { loadDump } from '../adapters/load-dump.ts';
import type { CopyResult } from '../features/attachments/copy-files.ts';
import { restoreDump } from '../features/restores/restore-dump.ts';
import { restoreFiles } from '../features/restores/restore-files.ts';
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

function reportFiles({ copied, missing }: CopyResult): void {
  if (copied > 0) console.log(`Brought back ${countOf(copied, 'file')}, thumbnails included.`);
  if (missing.length === 0) return;

  console.log(`The folder "files" beside the dump lacks ${countOf(missing.length, 'file')}:`);
  for (const { key, name } of missing) console.log(`  missing: ${key} (${name})`);
  console.log('If you have them elsewhere, copy them to these paths under FILES_DIR.');
}

await runCommand(async () => {
  const file = readFileArgument();
  const { databaseUrl, filesFolder } = parseConfig(readEnvironment());
  const files = createFolderStore(filesFolder);
  const backedUpFiles = createBackupStore(path.dirname(file));
  await prepareFilesFolder(filesFolder);

  await restoreDump({ databaseUrl, inspectDump, loadDump }, file);
  reportFiles(await restoreFiles({ databaseUrl, backedUpFiles, files }));

  console.log(`Restored ${file}. Start the server now.`);
  console.log('Everyone must sign in again, and each phone then sends its last 14 days of scans.');
  console.log('The back office tells administrators to check changes to users since the backup.');
});
