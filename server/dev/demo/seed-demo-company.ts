import type { Company } from '@tracking/domain/schemas/company';
import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { createServer } from '../../src/create-server.ts';
import type { Database } from '../../src/db/database.ts';
import { createCompany } from '../../src/features/companies/create-company.ts';
import type { Config } from '../../src/startup/config.ts';
import { addOpeningAssets } from './add-assets.ts';
import { addSites } from './add-sites.ts';
import { COMPANY, STAFF } from './data/company.ts';
import { createDemoClock } from './demo-clock.ts';
import type { Demo } from './demo.ts';
import { driveRounds } from './drive-rounds.ts';
import { eraseCompany } from './erase-company.ts';
import { playIncidents } from './play-incidents.ts';
import { signUpStaff } from './staff.ts';

const WORKDAYS_IN_A_YEAR = 261;
const WORKDAYS_IN_A_MONTH = 21;

/** The company gets its real name last, so one that has this name was cut short. */
const UNFINISHED_NAME = `${COMPANY.name} (unfinished demo)`;

/**
 * Makes the demo company, with a year of history up to `now`, and says whether it is there.
 * Its password is public, so it is never added to a database that holds another company.
 */
export async function seedDemoCompany(
  db: Database,
  config: Config,
  now: Instant,
): Promise<boolean> {
  return db.transaction().execute(async (lock) => {
    // A second run on this database waits here, or it would erase the company being made.
    await sql`select pg_advisory_xact_lock(hashtext('demo company'))`.execute(lock);

    const existing = await findDemoCompany(db);
    if (existing && existing.name !== UNFINISHED_NAME) return true;
    if (existing) await eraseCompany(db, existing.id);

    const otherCompany = await db.selectFrom('companies').select('id').executeTakeFirst();
    if (otherCompany) return false;
    await makeDemoCompany(db, config, now);
    return true;
  });
}

async function findDemoCompany(db: Database): Promise<Pick<Company, 'id' | 'name'> | undefined> {
  return db
    .selectFrom('companies')
    .innerJoin('members', 'members.companyId', 'companies.id')
    .select(['companies.id', 'companies.name'])
    .where('members.email', '=', STAFF.admin.email)
    .executeTakeFirst();
}

async function makeDemoCompany(db: Database, config: Config, now: Instant): Promise<void> {
  const clock = createDemoClock(now);
  const server = createServer({ db, mailer: null, clock, config, logLevel: 'error' });
  try {
    clock.startWorkday(WORKDAYS_IN_A_YEAR + 1);
    const adminLink = await createCompany(
      { db, clock, config },
      { name: UNFINISHED_NAME, timeZone: COMPANY.timeZone, adminEmail: STAFF.admin.email },
    );
    const staff = await signUpStaff(server, adminLink);
    const demo = { clock, staff, sites: await addSites(staff.admin), stickersUsed: 0 };
    await addOpeningAssets(demo);
    await playYear(demo);

    const { version } = await staff.admin.call<Company>('GET', '/settings');
    await staff.admin.call('PUT', '/settings', { version, ...COMPANY });
  } finally {
    await server.close();
  }
}

async function playYear(demo: Demo): Promise<void> {
  for (let workdaysAgo = WORKDAYS_IN_A_YEAR; workdaysAgo >= 1; workdaysAgo--) {
    demo.clock.startWorkday(workdaysAgo);
    // The administrator drives no round, and an unused session would expire.
    if (workdaysAgo % WORKDAYS_IN_A_MONTH === 0) await demo.staff.admin.call('GET', '/me');
    await driveRounds(demo, workdaysAgo);
    await playIncidents(demo, workdaysAgo);
  }
}
