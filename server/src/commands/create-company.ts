import { parseArgs } from 'node:util';
import { email } from '@tracking/domain/schemas/auth';
import { companyFields } from '@tracking/domain/schemas/company';
import { z } from 'zod';
import { systemClock } from '../adapters/system-clock.ts';
import { openDatabase } from '../db/database.ts';
import { migrate } from '../db/migrate.ts';
import { createCompany, type NewCompany } from '../features/companies/create-company.ts';
import { databaseKnowsTimeZone, UNKNOWN_TIME_ZONE } from '../features/settings/known-time-zone.ts';
import { parseConfig, readEnvironment } from '../startup/config.ts';
import { runCommand, SetupError } from '../startup/setup-error.ts';

const USAGE = 'Usage: npm run company:create -- --name "NAME" --admin EMAIL [--time-zone ZONE]';

const optionsSchema = z.strictObject({
  name: companyFields.shape.name,
  admin: email,
  'time-zone': companyFields.shape.timeZone,
});

function readArguments(): NewCompany {
  const { values, positionals } = parseArgs({
    strict: false,
    options: {
      name: { type: 'string' },
      admin: { type: 'string' },
      'time-zone': { type: 'string', default: Intl.DateTimeFormat().resolvedOptions().timeZone },
    },
  });
  if (positionals.length > 0) throw new SetupError(USAGE);

  const { data: options, error } = optionsSchema.safeParse({ ...values });
  if (error) throw new SetupError(`${z.prettifyError(error)}\n${USAGE}`);
  return { name: options.name, adminEmail: options.admin, timeZone: options['time-zone'] };
}

await runCommand(async () => {
  const company = readArguments();
  const config = parseConfig(readEnvironment());
  const db = await openDatabase(config.databaseUrl);
  await migrate(db);

  if (!(await databaseKnowsTimeZone(db, company.timeZone))) {
    throw new SetupError(`${company.timeZone}: ${UNKNOWN_TIME_ZONE}\n${USAGE}`);
  }

  const activeMember = await db
    .selectFrom('members')
    .select('id')
    .where('email', '=', company.adminEmail)
    .where('authUserId', 'is not', null)
    .where('active', '=', true)
    .executeTakeFirst();
  if (activeMember) {
    throw new SetupError(
      `${company.adminEmail} is active in a company already: use another address.`,
    );
  }

  const link = await createCompany({ db, clock: systemClock, config }, company);
  await db.destroy();

  console.log(`Created ${company.name}, in the time zone ${company.timeZone}.`);
  console.log(`Give this invite link to ${company.adminEmail}:`);
  console.log(link);
});
