import type { Identity } from '@tracking/domain/schemas/auth';
import type { Company } from '@tracking/domain/schemas/company';
import type { Filing } from '@tracking/domain/schemas/tax-filing';
import { dateIn, yearOf } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import { beginWrite, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { addUpBooks } from './add-up-books.ts';
import { currentBooks, filedBooks, type Books } from './books.ts';
import { lockForFiling, refuseWhileFiling } from './filing-lock.ts';

const ASSET_COLUMNS = sql`
  company_id, year, id, location_id, code, code_order, name, category, category_id, search_text,
  cost_cents, salvage_cents, useful_life_years, purchase_date,
  disposed_on, delete_reason, proceeds_cents, use_tax_paid, owed_use_tax
`;
const LOCATION_COLUMNS = sql`
  company_id, id, name, name_order, search_text, address, state, county, city,
  use_tax_rate, rate_dates, dated_rates, account_id, account_name, account_order
`;

/** The copy can take seconds, so the write that makes scans wait begins only after it. */
export async function fileYear(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { member, company }: Identity,
  year: number,
): Promise<Filing> {
  const filedAt = clock.now();
  if (year >= yearOf(dateIn(company.timeZone, filedAt))) {
    throw errors.invalid({ year: 'A year can be marked as filed once it is over.' });
  }

  return db.transaction().execute(async (transaction) => {
    await lockForFiling(transaction, company.id);
    const filing = { companyId: company.id, year, memberId: member.id, filedAt };
    await transaction.insertInto('filedYears').values(filing).execute();
    await copyRows(currentBooks(transaction, company, year));

    const { totals } = await addUpBooks(filedBooks(transaction, company, year));
    const { bookValueCents } = totals;
    await transaction
      .updateTable('filedYears')
      .set({ bookValueCents })
      .where('companyId', '=', company.id)
      .where('year', '=', year)
      .execute();

    const write = await beginWrite(transaction, clock, member);
    await logAction(write, 'filedYear', 'company', company, { filedYear: year });
    return { year, filedAt, memberName: member.name, bookValueCents };
  });
}

/** Deletes the filed copies, so that the year shows today's records again. */
export async function reopenYear(write: Write, company: Company, year: number): Promise<void> {
  await refuseWhileFiling(write);
  await write.db
    .deleteFrom('filedYears')
    .where('companyId', '=', company.id)
    .where('year', '=', year)
    .returning('year')
    .executeTakeFirstOrThrow(() => errors.notFound('filed year'));
  await logAction(write, 'reopenedYear', 'company', company, { reopenedYear: year });
}

async function copyRows({ db, year, held, locations }: Books): Promise<void> {
  // One statement, so that assets and locations are copied as they stood at the same moment.
  await sql`
    with copied as (
      insert into filed_assets (${ASSET_COLUMNS})
      select ${ASSET_COLUMNS} from ${held.selectAll()} as held
      returning location_id
    )
    insert into filed_locations (year, ${LOCATION_COLUMNS})
    select ${year}, ${LOCATION_COLUMNS} from ${locations} as location
    where id in (select location_id from copied)
  `.execute(db);
  // Without fresh statistics, PostgreSQL would plan the year's queries as if it had no rows.
  await sql`analyze filed_assets, filed_locations`.execute(db);
}
