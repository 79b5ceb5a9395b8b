import type { KeptReason } from '@tracking/domain/schemas/import-undo';
import { sql, type RawBuilder } from 'kysely';
import { TABLE_OF } from '../../../db/record-tables.ts';
import { fingerprintOf, scanCountOf, type CreatedType } from './fingerprints.ts';
import type { Simulated, Slice, UndoContext } from './undo-context.ts';

export interface CreationDecision {
  recordId: string;
  /** A record is gone if it has been deleted for good, or merged into another. */
  outcome: 'remove' | 'gone' | KeptReason;
}

/** The one path that says what becomes of a created record, in the preview and in the undo. */
export async function decideCreations(
  { db, companyId, importId, simulated }: UndoContext,
  recordType: CreatedType,
  { afterId, limit }: Slice,
): Promise<CreationDecision[]> {
  const { rows } = await sql<CreationDecision>`
    select record_id, coalesce((
      select case
        ${SPECIAL_CASES[recordType](simulated, companyId)}
        when fingerprint <> ${fingerprintOf(recordType)} then 'changed'
        else 'remove'
      end
      from ${sql.table(TABLE_OF[recordType])} as record
      where (record.company_id, record.id) = (creation.company_id, creation.record_id)
    ), 'gone') as outcome
    from (
      select * from import_creations
      where company_id = ${companyId} and import_id = ${importId}
        and record_type = ${recordType} and record_id > ${afterId}
      order by record_id limit ${limit}
    ) as creation
    order by record_id
  `.execute(db);
  return rows;
}

type Cases = (simulated: Simulated, companyId: string) => RawBuilder<unknown>;

/** The first that holds decides. */
const SPECIAL_CASES: Record<CreatedType, Cases> = {
  asset: () => sql`
    when ${scanCountOf('asset')} > adopted_scans or exists (${rowsOf('finds', 'assetId')})
      then 'scanned'
    when exists (${rowsOf('useTaxPayments', 'assetId')}) then 'taxPaid'
    when exists (${rowsOf('receiptLines', 'assetId')}) then 'signedFor'
    when exists (
      ${rowsOf('serviceRecords', 'assetId')}
        and (not imported or (service_records.version > 1 and removed_at is null))
    ) then 'serviced'
    when exists (${rowsOf('attachments', 'assetId')}) or exists (
      ${rowsOf('serviceRecords', 'assetId')} and exists (
        select from attachments
        where company_id = record.company_id and service_record_id = service_records.id
      )
    ) then 'hasFiles'
    when exists (${rowsOf('taskAssets', 'assetId')}) then 'hasTasks'
    -- Someone had begun to take the import back by hand.
    when record.delete_reason = 'mistake' then 'remove'
  `,
  location: ({ removedIds, placementIds }, companyId) => sql`
    when exists (${rowsOf('removedRecords', 'id')}) then 'gone'
    when exists (
      ${rowsOf('placements', 'locationId')}
        and asset_id <> all(${removedIds}) and placements.id <> all(${placementIds})
    ) then 'inUse'
    when exists (${rowsOf('scans', 'visitedLocationId')})
      or exists (${rowsOf('scans', 'movedToLocationId')}) then 'scanned'
    when exists (${rowsOf('useTaxPayments', 'locationId')}) then 'taxPaid'
    when exists (${rowsOf('receipts', 'locationId')}) then 'signedFor'
    when exists (${rowsOf('attachments', 'locationId')}) then 'hasFiles'
    when exists (${rowsOf('tasks', 'locationId')}) then 'hasTasks'
    when ${holdsFiledAsset(companyId, removedIds)} then 'filed'
    when exists (${rowsOf('removedRecords', 'mergedIntoId')}) then 'mergedInto'
  `,
  account: ({ removedIds }) => sql`
    when exists (${rowsOf('removedRecords', 'id')}) then 'gone'
    when exists (${rowsOf('locations', 'accountId')} and locations.id <> all(${removedIds}))
      then 'inUse'
    when exists (${rowsOf('attachments', 'accountId')}) then 'hasFiles'
    when exists (${rowsOf('revenueFigures', 'accountId')}) then 'hasRevenue'
    when record.kept_until is not null then 'changed'
    when exists (${rowsOf('removedRecords', 'mergedIntoId')}) then 'mergedInto'
  `,
  category: ({ removedIds, recategorizedIds }) => sql`
    when record.merged_into_id is not null then 'gone'
    when exists (
      ${rowsOf('assets', 'categoryId')}
        and assets.id <> all(${[...removedIds, ...recategorizedIds]})
    ) then 'inUse'
    when exists (${rowsOf('tasks', 'categoryId')}) then 'hasTasks'
    when exists (${rowsOf('categories', 'mergedIntoId')}) then 'mergedInto'
  `,
};

/** A payment of a filed year's use tax names the location, and may be still to come. */
function holdsFiledAsset(companyId: string, removedIds: string[]): RawBuilder<boolean> {
  return sql`
    record.created_at <= (select max(filed_at) from filed_years where company_id = ${companyId})
    and record.id in (
      select filed.location_id from filed_assets as filed join assets using (company_id, id)
      where company_id = ${companyId} and id <> all(${removedIds})
    )
  `;
}

/** The rows of a table that point to the record. */
function rowsOf(table: string, column: string): RawBuilder<unknown> {
  return sql`
    select from ${sql.table(table)}
    where company_id = record.company_id and ${sql.ref(column)} = record.id
  `;
}
