import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createServer } from './create-server.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { officePages } from './http/office-pages.ts';
import { parseConfig, readEnvironment } from './startup/config.ts';
import { listen } from './startup/listen.ts';
import { runCommand } from './startup/setup-error.ts';

await runCommand(async () => {
  const config = parseConfig(readEnvironment());
  const db = await openDatabase(config.databaseUrl);
  await migrate(db);

  const mailer = config.smtpUrl === null ? null : createSmtpMailer(config.smtpUrl, config.mailFrom);
  const server = createServer({ db, mailer, clock: systemClock, config, logLevel: 'info' });
  server.register(officePages);
  await listen(server, config);

  async function stop(): Promise<void> {
    await server.close();
    await db.destroy();
  }
  process.once('SIGINT', () => void stop());
  process.once('SIGTERM', () => void stop());
});
