import type { Instant } from '@tracking/domain/time';
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getStoredAsset } from './read-assets.ts';

/** The asset stays written off. A scan after the one that the member was shown is not dismissed. */
export async function dismissFind(write: Write, assetId: string, seenAt: Instant): Promise<void> {
  const asset = await getStoredAsset(write, assetId);
  if (asset.deletedAt === null) throw errors.assetNotDeleted();

  const { numUpdatedRows } = await dismissOpenFinds(write)
    .where('finds.assetId', '=', assetId)
    .where('scans.scannedAt', '<=', seenAt)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0)
    await logAction(write, 'dismissedFind', 'asset', asset, { dismissedFind: asset.code });
}

export async function dismissFindsOfCode(write: Write, key: string): Promise<void> {
  const dismissed = await dismissOpenFinds(write)
    .where('scans.codeKey', '=', key)
    .returning('finds.assetId')
    .execute();
  for (const id of new Set(dismissed.map((find) => find.assetId))) {
    await logAction(write, 'dismissedFind', 'asset', { id }, { dismissedFind: key });
  }
}

/**
 * For assets that are being restored. Where a sticker was taken for a new asset, since deleted as
 * a mistake, those scans become unknown again, so that the restored asset can adopt them.
 */
export async function closeFinds(write: Write, assetIds: string[]): Promise<void> {
  const { db, companyId } = write;
  const duplicates = await db
    .selectFrom('finds')
    .innerJoin('assets as restored', 'restored.id', 'finds.assetId')
    .innerJoin('scans', 'scans.id', 'finds.scanId')
    .innerJoin('assets', 'assets.id', 'scans.assetId')
    .select(['assets.id', 'restored.codeKey'])
    .distinct()
    .where('finds.companyId', '=', companyId)
    .where('restored.companyId', '=', companyId)
    .where('scans.companyId', '=', companyId)
    .where('assets.companyId', '=', companyId)
    .where('finds.assetId', '=', anyOf(assetIds))
    .where('assets.deleteReason', '=', 'mistake')
    .execute();
  for (const { id, codeKey } of duplicates) {
    await db
      .updateTable('scans')
      .set({ assetId: null, locationId: null, accountId: null, distanceM: null })
      .where('companyId', '=', companyId)
      .where('assetId', '=', id)
      .where('codeKey', '=', codeKey)
      .execute();
  }

  await db
    .deleteFrom('finds')
    .where('companyId', '=', companyId)
    .where('assetId', '=', anyOf(assetIds))
    .execute();
}

function dismissOpenFinds(
  write: Write,
): UpdateQueryBuilder<DB, 'finds', 'finds' | 'scans', UpdateResult> {
  return write.db
    .updateTable('finds')
    .from('scans')
    .set({ dismissed: true })
    .where('finds.companyId', '=', write.companyId)
    .where('scans.companyId', '=', write.companyId)
    .whereRef('scans.id', '=', 'finds.scanId')
    .where('finds.dismissed', '=', false);
}
