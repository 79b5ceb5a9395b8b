import { systemClock } from '../src/adapters/system-clock.ts';
import type { Database } from '../src/db/database.ts';
import { createCompany } from '../src/features/companies/create-company.ts';
import type { Config } from '../src/startup/config.ts';
import { Person } from './person.ts';
import { newEmail } from './values.ts';

/** The administrator of a new company on a production server, which has no route to make one. */
export async function createAdmin(db: Database, config: Config): Promise<Person> {
  const company = { name: 'Cascade Coffee', timeZone: 'UTC', adminEmail: newEmail() };
  const link = await createCompany({ db, config, clock: systemClock }, company);
  return Person.fromInvite(link, 'Ada Admin');
}
