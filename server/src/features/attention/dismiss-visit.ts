import { fullPlaceName } from '@tracking/domain/place-name';
import type { VisitDismissal } from '@tracking/domain/schemas/attention';
import { isReassignedSinceLastScan, wasScannedOnVisitElsewhere } from '@tracking/domain/tracking';
import { logAction } from '../../db/change-log.ts';
import { nameOf } from '../../db/names.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getStoredAsset } from '../assets/read-assets.ts';

/**
 * "The record is right": the asset's last scan no longer counts as made on a visit elsewhere, so its
 * position alone decides the light. The scan keeps its visit in the history.
 */
export async function dismissVisit(
  write: Write,
  id: string,
  { version, scanId }: VisitDismissal,
): Promise<void> {
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt !== null) throw errors.assetDeleted();
  if (asset.version !== version) throw errors.staleEdit();
  if (asset.lastScanId !== scanId) {
    throw errors.conflict('scanId', 'This asset has been scanned again since.');
  }
  if (isReassignedSinceLastScan(asset)) {
    throw errors.conflict('scanId', 'This asset has been reassigned since that scan.');
  }
  if (!wasScannedOnVisitElsewhere(asset)) return;

  await write.db
    .updateTable('assets')
    .set({ lastVisitedLocationId: null, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();

  const visited = await write.db
    .selectFrom('locations')
    .select(['name', nameOf('accounts', write.companyId, 'locations.accountId').as('accountName')])
    .where('companyId', '=', write.companyId)
    .where('id', '=', asset.lastVisitedLocationId)
    .executeTakeFirstOrThrow();
  const dismissedVisit = fullPlaceName(visited.accountName, visited.name);
  await logAction(write, 'dismissedVisit', 'asset', { id }, { dismissedVisit });
}
