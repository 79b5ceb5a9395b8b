import { parseArgs } from 'node:util';
import { resetRequestSchema } from '@tracking/domain/schemas/auth';
import { systemClock } from '../adapters/system-clock.ts';
import { openDatabase } from '../db/database.ts';
import { migrate } from '../db/migrate.ts';
import { createOperatorLinks } from '../features/auth/operator-links.ts';
import { parseConfig, readEnvironment } from '../startup/config.ts';
import { runCommand, SetupError } from '../startup/setup-error.ts';

const USAGE = 'Usage: npm run password:reset -- --email EMAIL';

function readEmail(): string {
  const { values, positionals } = parseArgs({
    strict: false,
    options: { email: { type: 'string' } },
  });
  const options = resetRequestSchema.strict().safeParse({ ...values });
  if (!options.success || positionals.length > 0) throw new SetupError(USAGE);
  return options.data.email;
}

await runCommand(async () => {
  const email = readEmail();
  const config = parseConfig(readEnvironment());
  const db = await openDatabase(config.databaseUrl);
  await migrate(db);

  const links = await createOperatorLinks({ db, clock: systemClock, config }, email);
  await db.destroy();

  for (const { purpose, link } of links) {
    console.log(`Give this link to ${email}, ${purpose}:`);
    console.log(link);
  }
});
