import type { Company } from '@tracking/domain/schemas/company';
import type { ServiceRecordFilter } from '@tracking/domain/schemas/service';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { locationOfWorkSql } from '../../db/location-of-work.ts';
import type { DB } from '../../db/tables.ts';

export function matchingRecords(
  db: Database,
  company: Company,
  { assetId, accountId, ...dates }: ServiceRecordFilter,
): SelectQueryBuilder<DB, 'serviceRecords', object> {
  let records = db
    .selectFrom('serviceRecords')
    .where('serviceRecords.companyId', '=', company.id)
    .where('serviceRecords.removedAt', 'is', null)
    .where(isWithinDates('doneAt', dates, company.timeZone));
  if (assetId) records = records.where('assetId', '=', assetId);
  if (accountId) records = records.where(wasDoneAtAccounts(company.id, [accountId]));
  return records;
}

/** An asset that was entered by mistake is no part of a customer's history. */
export function wasDoneAtAccounts(companyId: string, accountIds: string[]): RawBuilder<boolean> {
  const locationIds = sql`
    select id from locations where company_id = ${companyId} and account_id = ${anyOf(accountIds)}
  `;
  // Narrowing to the machines that were ever there spares working out every record's location.
  return sql`(
    service_records.asset_id in (
      select asset_id from placements
        join assets on assets.company_id = ${companyId} and assets.id = asset_id
      where placements.company_id = ${companyId} and placements.location_id in (${locationIds})
        and delete_reason is distinct from 'mistake'
    )
    and ${locationOfWorkSql(companyId)} in (${locationIds})
  )`;
}
