import { systemClock } from '../src/adapters/system-clock.ts';
import { openDatabase } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { readEnvironment } from '../src/startup/config.ts';
import { listen } from '../src/startup/listen.ts';
import { runCommand } from '../src/startup/setup-error.ts';
import { startBundler, type Bundler } from './bundler.ts';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './databases.ts';
import { seedDemoCompany } from './demo/seed-demo-company.ts';
import { createDevServer } from './dev-server.ts';
import { requireFreePorts } from './ports.ts';
import { parseDevSettings, type DevSettings } from './settings.ts';
import { welcome } from './welcome.ts';

await runCommand(async () => {
  const environment = { ...readEnvironment(), DATABASE_URL: developmentDatabaseUrl() };
  const settings = parseDevSettings(process.argv.slice(2), environment);
  const { config } = settings;
  await requireFreePorts([settings.api, settings.office, settings.preview]);

  await createDatabaseIfMissing(config.databaseUrl);
  const db = await openDatabase(config.databaseUrl);
  await migrate(db);
  console.log('Starting. The first run also makes the demo company, which takes a moment.');
  const hasDemo = await seedDemoCompany(db, config, systemClock.now());

  const server = createDevServer(db, settings);
  await listen(server, config);

  const bundlers = startBundlers(settings);
  try {
    await Promise.race([untilInterrupted(), serve(bundlers, welcome(settings, hasDemo))]);
  } finally {
    await Promise.all(bundlers.map((bundler) => bundler.stop()));
    await server.close();
    await db.destroy();
  }
});

function startBundlers({ api, office, preview, servesLan }: DevSettings): Bundler[] {
  return [
    startBundler({
      name: 'back office and phone app',
      folder: 'app',
      port: office.port,
      servesLan,
      environment: { EXPO_PUBLIC_OFFICE_API_URL: api.origin, EXPO_PUBLIC_SERVER_URL: api.origin },
    }),
    startBundler({
      name: 'phone preview',
      folder: 'app/dev',
      port: preview.port,
      servesLan,
      environment: { EXPO_PUBLIC_SERVER_URL: api.origin },
    }),
  ];
}

/** Ends only by rejecting, when a bundler stops. */
async function serve(bundlers: Bundler[], greeting: string): Promise<void> {
  await Promise.all(bundlers.map((bundler) => bundler.ready));
  console.log(greeting);
  await Promise.race(bundlers.map((bundler) => bundler.failure));
}

function untilInterrupted(): Promise<unknown> {
  return new Promise((resolve) => {
    // Not `once`: one Ctrl-C arrives twice, from the terminal and from npm.
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
    process.on('SIGHUP', resolve);
  });
}
