import type { SecondSite } from '../features/backups/backup-parts.ts';
import type { BackupConfig } from '../startup/backup-settings.ts';
import { BACKED_UP_FILES, UNFINISHED } from './folder-store.ts';
import { runProgram } from './run-program.ts';

const SSH_OPTIONS = [
  '-o BatchMode=yes',
  '-o StrictHostKeyChecking=yes',
  '-o ConnectTimeout=30',
  '-o ServerAliveInterval=30',
];

// No --partial, which leaves a cut file under its final name. No --perms, which would change the
// mode of a folder that is already there.
const COPY_OPTIONS = [
  // Keeps a dump that was damaged locally from replacing its good off-site copy.
  '--ignore-existing',
  '--times',
  '--omit-dir-times',
  '--chmod=D700,F600',
];

/** Null when no target is set. */
export function createRsyncSite(
  { folder, target, sshCommand }: BackupConfig,
  signal?: AbortSignal,
): SecondSite | null {
  if (target === null) return null;

  // ssh keeps the first value that it gets for an option, so ours go before the operator's.
  const [ssh, ...operatorOptions] = sshCommand.split(' ');
  const env = { RSYNC_RSH: [ssh, ...SSH_OPTIONS, ...operatorOptions].join(' ') };

  function rsync(args: string[]): Promise<string> {
    return runProgram('rsync', ['--timeout=300', '--dirs', ...args], { env, signal });
  }

  async function syncOnly(names: string[], options: string[]): Promise<void> {
    const filters = [...names.map((name) => `--include=/${name}`), '--exclude=*'];
    await rsync([...options, ...filters, `${folder}/`, `${target}/`]);
  }

  return {
    copy: (names) => syncOnly(names, COPY_OPTIONS),

    copyFiles: () =>
      syncOnly(
        [`${BACKED_UP_FILES}/***`],
        [...COPY_OPTIONS, '--recursive', `--exclude=${UNFINISHED}`],
      ),

    // Together, --existing and --ignore-existing send nothing.
    remove: (names) => syncOnly(names, ['--delete', '--existing', '--ignore-existing']),

    async list() {
      const listing = await rsync(['--list-only', `${target}/`]);
      return listing.split('\n').map((line) => line.slice(line.lastIndexOf(' ') + 1));
    },
  };
}
