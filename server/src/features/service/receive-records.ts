import type { Member } from '@tracking/domain/schemas/member';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import { newServiceRecordSchema, type NewServiceRecord } from '@tracking/domain/schemas/service';
import { can } from '@tracking/domain/permissions';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors, fieldErrorsOf } from '../../errors.ts';
import { clientIdOf, findStoredIds } from '../scans/batches.ts';
import { selectTrackedAssets } from '../tracking/tracked-assets.ts';
import { storeRecords } from './store-records.ts';

/** Answers a batch record by record, in its order, and stores those that are valid, allowed and new. */
export async function receiveRecords(
  write: Write,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = batch.map((input) => ({
    clientId: clientIdOf(input),
    parsed: newServiceRecordSchema.safeParse(input),
  }));
  const valid = entries.flatMap(({ parsed }) => parsed.data ?? []);
  const knownIds = await findStoredIds(write, 'serviceRecords', valid);
  // A deleted asset counts: the work may have been done before the office wrote it off.
  const assets = await selectTrackedAssets(write)
    .where('id', '=', anyOf(valid.map((record) => record.assetId)))
    .execute();
  const assetIds = new Set(assets.map((asset) => asset.id));

  const accepted: NewServiceRecord[] = [];
  const results: ScanResult[] = [];
  for (const { clientId, parsed } of entries) {
    if (!parsed.success) {
      const error = errors.invalid(fieldErrorsOf(parsed.error, 'record')).body;
      results.push({ clientId, outcome: 'rejected', error });
    } else if (knownIds.has(parsed.data.clientId)) {
      results.push({ clientId, outcome: 'duplicate' });
    } else if (!can(member, 'serviceAssets')) {
      results.push({ clientId, outcome: 'rejected', error: errors.forbidden().body });
    } else if (!assetIds.has(parsed.data.assetId)) {
      const error = errors.unknownReference('assetId', 'asset').body;
      results.push({ clientId, outcome: 'rejected', error });
    } else {
      knownIds.add(parsed.data.clientId);
      accepted.push(parsed.data);
      results.push({ clientId, outcome: 'saved' });
    }
  }

  await storeRecords(write, accepted, assets);
  return results;
}
