import { wholeAddress } from '@tracking/domain/address';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Company } from '@tracking/domain/schemas/company';
import { MAX_STATEMENT_ASSETS, type StatementQuery } from '@tracking/domain/schemas/receipt';
import { dateIn, type CalendarDate, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { endOfDate } from '../../db/date-range.ts';
import { errors } from '../../errors.ts';
import { getAccount } from '../accounts/read-accounts.ts';
import { staysSql } from '../history/stays-sql.ts';
import type { Statement, StatementLine } from '../receipts/pdf/documents.ts';

type LineOfSite = StatementLine & { locationId: string };

export async function readStatement(
  db: Database,
  { member, company }: Identity,
  now: Instant,
  { accountId, cost = false, ...query }: StatementQuery & { accountId: string },
): Promise<Statement> {
  const date = query.date ?? dateIn(company.timeZone, now);
  const account = await getAccount(db, member, accountId);
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'name', 'address', 'city', 'state', 'postalCode'])
    .where('companyId', '=', company.id)
    .where('accountId', '=', accountId)
    .orderBy('nameOrder')
    .execute();

  const locationIds = locations.map((location) => location.id);
  const lines = await readLines(db, company, { locationIds, date, cost });
  if (lines.length > MAX_STATEMENT_ASSETS) throw errors.tooManyForStatement(MAX_STATEMENT_ASSETS);

  const linesBySite = Map.groupBy(lines, (line) => line.locationId);
  const sites = locations.map((location) => ({
    name: location.name,
    address: wholeAddress(location),
    lines: linesBySite.get(location.id) ?? [],
  }));
  const hasAgreementBegun = (account.agreementStartsOn ?? date) <= date;
  return {
    companyName: company.name,
    timeZone: company.timeZone,
    currency: cost ? company.currency : null,
    date,
    madeAt: now,
    accountName: account.name,
    customerNumber: account.customerNumber,
    agreementNumber: hasAgreementBegun ? account.agreementNumber : null,
    sites: sites.filter((site) => site.lines.length > 0),
  };
}

/** The stays at these locations that were running when the day ended, up to one over the limit. */
async function readLines(
  db: Database,
  company: Company,
  { locationIds, date, cost }: { locationIds: string[]; date: CalendarDate; cost: boolean },
): Promise<LineOfSite[]> {
  const end = endOfDate(date, company.timeZone);
  const everThere = sql`
    select asset_id from placements
    where company_id = ${company.id} and location_id = any(${locationIds})
  `;

  const { rows } = await sql<LineOfSite>`
    with held as materialized (
      select assets.id, stays.location_id, code, code_order, name, serial, moved_in_at,
        asset_added_at as added_at, case when ${cost} then cost_cents end as cost_cents,
        loan_receipt_id(${company.id}, assets.id, ${end}) as receipt_id
      from ${staysSql(company, everThere)} as stays
        join assets on assets.company_id = ${company.id} and assets.id = asset_id
      where stays.location_id = any(${locationIds})
        and coalesce(moved_in_at < ${end}, purchase_date <= ${date}, true)
        and (moved_out_at is null or moved_out_at >= ${end})
        and (stays.disposed_on is null or stays.disposed_on > ${date})
      limit ${MAX_STATEMENT_ASSETS + 1}
    )
    select held.location_id, code, name, serial, moved_in_at, added_at, cost_cents,
      signer_name, signed_at,
      (
        select max(scanned_at) from scans
        where company_id = ${company.id} and asset_id = held.id
          and kind <> 'missing' and scanned_at < ${end}
      ) as last_seen_at
    from held left join receipts on receipts.company_id = ${company.id} and receipts.id = receipt_id
    order by code_order, held.id
  `.execute(db);
  return rows;
}
