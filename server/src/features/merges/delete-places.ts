import { sql } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { removeAccounts } from '../removals/remove-accounts.ts';
import { removeAssets } from '../removals/remove-assets.ts';
import { removeLocations } from '../removals/remove-locations.ts';
import { listLocationNames } from './location-names.ts';

const RECORDS_PER_STEP = 250;

type Kind = 'account' | 'location';

/**
 * Erases one write's worth of an account or a location: first the assets that were entered there by
 * mistake, then the locations. True when it is gone. Stopping between two steps does no harm.
 */
export async function takeDeleteStep(write: Write, kind: Kind, id: string): Promise<boolean> {
  const record = await write.db
    .selectFrom(kind === 'account' ? 'accounts' : 'locations')
    .select(['id', 'name'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound(kind));
  const locations = kind === 'account' ? await listLocationNames(write, id) : [record];
  const locationIds = locations.map((location) => location.id);
  await refuseIfBeingMerged(write, kind, [id, ...locationIds]);
  await refuseIfUsed(write, kind, locationIds);
  await refuseIfHasReceipts(write, kind, locationIds);
  await refuseIfHasFiles(write, kind, id, locationIds);
  await refuseIfHasTasks(write, kind, locationIds);

  const assetIds = await listNextAssetIds(write, locationIds);
  await removeAssets(write, assetIds);
  if (assetIds.length === RECORDS_PER_STEP) return false;

  await logDeletions(write, 'location', locations.slice(0, RECORDS_PER_STEP));
  await removeLocations(write, locationIds.slice(0, RECORDS_PER_STEP));
  if (locations.length > RECORDS_PER_STEP) return false;

  if (kind === 'account') {
    await logDeletions(write, 'account', [record]);
    await removeAccounts(write, [id]);
  }
  return true;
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

async function listNextAssetIds(write: Write, locationIds: string[]): Promise<string[]> {
  const placements = await write.db
    .selectFrom('placements')
    .select('assetId')
    .distinct()
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', anyOf(locationIds))
    .limit(RECORDS_PER_STEP)
    .execute();
  return placements.map(({ assetId }) => assetId);
}

async function logDeletions(
  write: Write,
  recordType: Kind,
  records: { id: string; name: string }[],
): Promise<void> {
  await logChanges(
    write,
    records.map(({ id, name }) => ({
      recordType,
      recordId: id,
      action: 'deleted',
      after: { name },
    })),
  );
}
