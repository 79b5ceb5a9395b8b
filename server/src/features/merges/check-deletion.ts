import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

export type Kind = 'account' | 'location';

/** Refuses to erase a place that has a history. `locationIds` are all that would go with it. */
export async function checkDeletion(
  write: Write,
  kind: Kind,
  id: string,
  locationIds: string[],
): Promise<void> {
  await refuseIfBeingMerged(write, kind, [id, ...locationIds]);
  await refuseIfUsed(write, kind, locationIds);
  await refuseIfHasReceipts(write, kind, locationIds);
  await refuseIfHasFiles(write, kind, id, locationIds);
  await refuseIfHasTasks(write, kind, locationIds);
}

/** A merged record is still there only while its merge runs. */
async function refuseIfBeingMerged(write: Write, kind: Kind, ids: string[]): Promise<void> {
  const { rows } = await sql`
    select from removed_records as merged
    where company_id = ${write.companyId} and (id = ${anyOf(ids)} or merged_into_id = ${anyOf(ids)})
      and (
        exists (select from accounts where (company_id, id) = (merged.company_id, merged.id))
        or exists (select from locations where (company_id, id) = (merged.company_id, merged.id))
      )
  `.execute(write.db);
  if (rows.length > 0) {
    throw errors.conflict('id', `This ${kind} is part of a merge that is still running.`);
  }
}

async function refuseIfUsed(write: Write, kind: Kind, locationIds: string[]): Promise<void> {
  const isHere = sql`company_id = ${write.companyId} and location_id = ${anyOf(locationIds)}`;
  const { rows } = await sql<{ hasHeldAssets: boolean; hasPayments: boolean }>`
    with held as (
      select asset_id as id from placements where ${isHere}
      union all
      select id from filed_assets where ${isHere}
    )
    select
      exists (
        select from assets join held using (id)
        where company_id = ${write.companyId} and delete_reason is distinct from 'mistake'
      ) as has_held_assets,
      exists (select from use_tax_payments where ${isHere}) or exists (
        select from use_tax_payments join held on held.id = asset_id
        where company_id = ${write.companyId}
      ) as has_payments
  `.execute(write.db);

  const wayOut = `Deactivate it, or merge it into another ${kind}.`;
  if (rows[0]?.hasHeldAssets) {
    throw errors.conflict('id', `This ${kind} has held assets, so its history is kept. ${wayOut}`);
  }
  if (rows[0]?.hasPayments) {
    throw errors.conflict('id', `Use tax was recorded for an asset at this ${kind}. ${wayOut}`);
  }
}

async function refuseIfHasReceipts(write: Write, kind: Kind, locationIds: string[]): Promise<void> {
  const receipt = await write.db
    .selectFrom('receipts')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', anyOf(locationIds))
    .limit(1)
    .executeTakeFirst();
  if (receipt === undefined) return;
  throw errors.conflict(
    'id',
    `This ${kind} has a signed receipt, which is kept. Deactivate it, or merge it into another ${kind}.`,
  );
}

async function refuseIfHasFiles(
  write: Write,
  kind: Kind,
  id: string,
  locationIds: string[],
): Promise<void> {
  const isHere = sql`company_id = ${write.companyId} and location_id = ${anyOf(locationIds)}`;
  const assetIds = sql`array(select asset_id from placements where ${isHere})`;
  const { rows } = await sql`
    select from attachments
    where company_id = ${write.companyId} and (
      account_id = ${id} or location_id = ${anyOf(locationIds)}
      or asset_id = any(${assetIds})
      or service_record_id = any(array(
        select id from service_records
        where company_id = ${write.companyId} and asset_id = any(${assetIds})
      ))
    )
    limit 1
  `.execute(write.db);
  if (rows.length === 0) return;

  const holders =
    kind === 'account' ? 'one of its locations or deleted assets' : 'a deleted asset there';
  throw errors.conflict(
    'id',
    `This ${kind}, or ${holders}, has photos or documents. Remove them first, or merge it into another ${kind}.`,
  );
}

async function refuseIfHasTasks(write: Write, kind: Kind, locationIds: string[]): Promise<void> {
  const task = await write.db
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', anyOf(locationIds))
    .where('closedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (task) throw errors.conflict('id', `This ${kind} has an unfinished task. Cancel it first.`);
}
