import {
  createBackupStore,
  createFolderStore,
  prepareFilesFolder,
} from './adapters/folder-store.ts';
import { createPgDumper } from './adapters/pg-dumper.ts';
import { createRsyncSite } from './adapters/rsync-site.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createServer } from './create-server.ts';
import { openDatabase } from './db/database.ts';
import { watchForHungWriters } from './db/hung-writers.ts';
import { migrate } from './db/migrate.ts';
import { prepareBackupFolder } from './features/backups/backup-folder.ts';
import { runScheduledBackups } from './features/backups/scheduled-backups.ts';
import { officePages } from './http/office-pages.ts';
import { parseConfig, readEnvironment } from './startup/config.ts';
import { listen } from './startup/listen.ts';
import { runCommand } from './startup/setup-error.ts';
import { stopOnSignal } from './startup/stop-on-signal.ts';

// Without a timeout, a query to a vanished database waits 15 minutes. Migrations run without one.
const QUERY_TIMEOUT_MS = 120_000;

await runCommand(async () => {
  const config = parseConfig(readEnvironment());
  await prepareFilesFolder(config.filesFolder);
  if (config.backup.isScheduled) await prepareBackupFolder(config.backup.folder);

  const untimedDb = await openDatabase(config.databaseUrl);
  await migrate(untimedDb);
  await untimedDb.destroy();

  const db = await openDatabase(config.databaseUrl, QUERY_TIMEOUT_MS);
  const mailer = config.smtpUrl === null ? null : createSmtpMailer(config.smtpUrl, config.mailFrom);
  const files = createFolderStore(config.filesFolder);
  const server = createServer({ db, mailer, files, clock: systemClock, config, logLevel: 'info' });
  server.register(officePages);
  await listen(server, config);

  const stopping = new AbortController();
  watchForHungWriters(db, stopping.signal);
  const dumper = createPgDumper(config.databaseUrl, stopping.signal);
  const secondSite = createRsyncSite(config.backup, stopping.signal);
  const backedUpFiles = createBackupStore(config.backup.folder);
  const backups = runScheduledBackups(
    {
      db,
      mailer,
      clock: systemClock,
      config,
      dumper,
      files,
      backedUpFiles,
      secondSite,
      log: server.log,
    },
    stopping.signal,
  );

  stopOnSignal(server, async () => {
    stopping.abort();
    await server.close();
    await backups;
    await db.destroy();
  });
});
