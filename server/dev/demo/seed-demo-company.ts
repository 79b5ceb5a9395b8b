import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, yearOf, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { createFolderStore } from '../../src/adapters/folder-store.ts';
import { createServer } from '../../src/create-server.ts';
import type { Database } from '../../src/db/database.ts';
import { createCompany } from '../../src/features/companies/create-company.ts';
import type { Config } from '../../src/startup/config.ts';
import { addAgreements } from './add-agreements.ts';
import { addOpeningAssets } from './add-assets.ts';
import { addPictures } from './add-pictures.ts';
import { addRevenue } from './add-revenue.ts';
import { addRouteDrivers } from './add-route-drivers.ts';
import { addSites } from './add-sites.ts';
import { askForTasks } from './ask-for-tasks.ts';
import { COMPANY, LOAN_TERMS, STAFF } from './data/company.ts';
import { addVoltageField, setUpCategories } from './define-fields.ts';
import { createDemoClock } from './demo-clock.ts';
import type { Demo } from './demo.ts';
import { driveRounds } from './drive-rounds.ts';
import { eraseCompany } from './erase-company.ts';
import { keepBooks } from './keep-books.ts';
import { playIncidents } from './play-incidents.ts';
import { serviceMachines } from './service-machines.ts';
import { signUpStaff } from './staff.ts';
import { holdingsOf, takeSignatures, voidOneReceipt } from './take-signatures.ts';
import { takeSnapshots } from './take-snapshots.ts';

const WORKDAYS_IN_A_YEAR = 261;
const WORKDAYS_IN_A_MONTH = 21;

/** An empty table that stands while the company is made. Left over, it tells of a run cut short. */
const UNFINISHED_MARK = 'unfinished_demo';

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
    if (existing && !(await wasCutShort(db))) return true;
    if (existing) await eraseCompany(db, existing.id);

    const otherCompany = await db.selectFrom('companies').select('id').executeTakeFirst();
    if (otherCompany) return false;

    await sql`create table if not exists ${sql.id(UNFINISHED_MARK)} ()`.execute(db);
    await makeDemoCompany(db, config, now);
    await sql`drop table ${sql.id(UNFINISHED_MARK)}`.execute(db);
    return true;
  });
}

async function wasCutShort(db: Database): Promise<boolean> {
  const { rows } = await sql`select 1 where to_regclass(${UNFINISHED_MARK}) is not null`.execute(
    db,
  );
  return rows.length > 0;
}

async function findDemoCompany(db: Database): Promise<Pick<Company, 'id'> | undefined> {
  return db
    .selectFrom('companies')
    .innerJoin('members', 'members.companyId', 'companies.id')
    .select('companies.id')
    .where('members.email', '=', STAFF.admin.email)
    .executeTakeFirst();
}

async function makeDemoCompany(db: Database, config: Config, now: Instant): Promise<void> {
  const clock = createDemoClock(now);
  const files = createFolderStore(config.filesFolder);
  const server = createServer({ db, mailer: null, files, clock, config, logLevel: 'error' });
  try {
    clock.startWorkday(WORKDAYS_IN_A_YEAR + 1);
    const adminLink = await createCompany(
      { db, clock, config },
      { name: COMPANY.name, timeZone: COMPANY.timeZone, adminEmail: STAFF.admin.email },
    );
    const staff = await signUpStaff(server, adminLink);
    const voltageFieldId = await addVoltageField(staff.admin);
    const sites = await addSites(staff.admin);
    await addRouteDrivers(staff.admin);
    await addAgreements(staff.admin, dateIn(COMPANY.timeZone, now));
    const demo = { clock, staff, sites, stickersUsed: 0, voltageFieldId, plannedRepairs: [] };
    await addOpeningAssets(demo);
    await playYear(db, demo);
    await voidOneReceipt(demo);
    await addPictures(demo);
    await addRevenue(demo);
    await keepBooks(demo, yearOf(dateIn(COMPANY.timeZone, now)) - 1);
    await setUpCategories(staff.admin);

    const { version } = await staff.admin.call<Company>('GET', '/settings');
    await staff.admin.call('PUT', '/settings', { version, ...COMPANY, loanTerms: LOAN_TERMS });
  } finally {
    await server.close();
  }
}

async function playYear(db: Database, demo: Demo): Promise<void> {
  for (let workdaysAgo = WORKDAYS_IN_A_YEAR; workdaysAgo >= 1; workdaysAgo--) {
    const evening = demo.clock.now();
    demo.clock.startWorkday(workdaysAgo);
    await takeSnapshots(db, evening, demo.clock.now());
    // The administrator drives no round, and an unused session would expire.
    if (workdaysAgo % WORKDAYS_IN_A_MONTH === 0) await demo.staff.admin.call('GET', '/me');
    await askForTasks(demo, workdaysAgo);
    const holdings = holdingsOf(demo);
    await driveRounds(demo, workdaysAgo);
    await playIncidents(demo, workdaysAgo);
    await takeSignatures(demo, workdaysAgo, holdings);
    await serviceMachines(demo, workdaysAgo);
  }
}
