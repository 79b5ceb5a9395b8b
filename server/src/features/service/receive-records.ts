import type { Member } from '@tracking/domain/schemas/member';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import { newServiceRecordSchema } from '@tracking/domain/schemas/service';
import { can } from '@tracking/domain/permissions';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { answerBatch, findStoredIds, parseBatch, validItemsOf } from '../scans/batches.ts';
import { selectTrackedAssets } from '../tracking/tracked-assets.ts';
import { storeRecords } from './store-records.ts';

/** Answers a batch record by record, in its order, and stores those that are valid, allowed and new. */
export async function receiveRecords(
  write: Write,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = parseBatch(batch, newServiceRecordSchema, 'record');
  const valid = validItemsOf(entries);
  const storedIds = await findStoredIds(write, 'serviceRecords', valid);
  // A deleted asset counts: the work may have been done before the office wrote it off.
  const assets = await selectTrackedAssets(write)
    .where('id', '=', anyOf(valid.map((record) => record.assetId)))
    .execute();
  const assetIds = new Set(assets.map((asset) => asset.id));

  const { results, accepted } = answerBatch(entries, storedIds, ({ assetId }) => {
    if (!can(member, 'serviceAssets')) return errors.forbidden().body;
    return assetIds.has(assetId) ? null : errors.unknownReference('assetId', 'asset').body;
  });

  await storeRecords(write, accepted, assets);
  return results;
}
