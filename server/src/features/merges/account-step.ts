import { renameClashes } from '@tracking/domain/merge-names';
import { sql } from 'kysely';
import { logEdit } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { copyPlaceSearchText } from '../assets/place-search-text.ts';
import { handOverAttachments } from '../attachments/hand-over.ts';
import { locationKeys } from '../locations/create-location.ts';
import { removeAccounts } from '../removals/remove-accounts.ts';
import { handOverFigures } from '../revenue/hand-over-figures.ts';
import { listLocationNames } from './location-names.ts';
import { moveReceipts } from './move-receipts.ts';
import { replacingId, nextScansNaming } from './scans-naming.ts';

// Each takes two queries.
const LOCATIONS_PER_WRITE = 50;

/** Hands the survivor one write's worth: locations, receipts and scans, in turn. True when done. */
export async function takeAccountStep(
  write: Write,
  id: string,
  survivorId: string,
): Promise<boolean> {
  if (!(await moveLocations(write, id, survivorId))) return false;
  if (!(await moveReceipts(write, 'accountId', id, survivorId))) return false;
  if (!(await moveScans(write, id, survivorId))) return false;
  await handOverAttachments(write, 'accountId', id, survivorId);
  await handOverFigures(write, id, survivorId);
  await removeAccounts(write, [id]);
  return true;
}

/** True when it has left none behind. */
async function moveLocations(write: Write, id: string, survivorId: string): Promise<boolean> {
  const joining = await listLocationNames(write, id);
  if (joining.length === 0) return true;

  const merged = await write.db
    .selectFrom('accounts')
    .select('name')
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const newNames = renameClashes(joining, await listLocationNames(write, survivorId), merged.name);

  const nextIds = joining.slice(0, LOCATIONS_PER_WRITE).map((location) => location.id);
  await giveToAccount(write, nextIds, survivorId, newNames);
  return nextIds.length === joining.length;
}

async function giveToAccount(
  write: Write,
  locationIds: string[],
  accountId: string,
  newNames: Map<string, string>,
): Promise<void> {
  const { searchText: accountSearchText } = await write.db
    .selectFrom('accounts')
    .select('searchText')
    .where('companyId', '=', write.companyId)
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const locations = await write.db
    .selectFrom('locations')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(locationIds))
    .execute();

  for (const before of locations) {
    const changes = { accountId, name: newNames.get(before.id) ?? before.name };
    const keys = { ...locationKeys({ ...before, ...changes }), accountSearchText };
    await write.db
      .updateTable('locations')
      .set({ ...changes, ...keys, version: nextVersion, changeSeq: write.seq })
      .where('companyId', '=', write.companyId)
      .where('id', '=', before.id)
      .execute();
    await logEdit(write, 'location', before, changes);
  }
  await copyPlaceSearchText(write, locationIds);
}

/** True when it has left none behind. */
async function moveScans(write: Write, id: string, survivorId: string): Promise<boolean> {
  const { scanIds, isLastBatch } = await nextScansNaming(write, id, [
    'accountId',
    'strayAccountId',
  ]);
  const accountId = replacingId('accountId', id, survivorId);
  const strayAccountId = replacingId('strayAccountId', id, survivorId);
  await write.db
    .updateTable('scans')
    // An account lists the scans of its own assets already, so they are not its strays.
    .set({ accountId, strayAccountId: sql`nullif(${strayAccountId}, ${accountId})` })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(scanIds))
    .execute();
  return isLastBatch;
}
