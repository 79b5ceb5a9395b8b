import type { Member } from '@tracking/domain/schemas/member';
import { newReceiptSchema } from '@tracking/domain/schemas/receipt';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import type { Write } from '../../db/write.ts';
import { errors, fieldErrorsOf } from '../../errors.ts';
import { clientIdOf, findStoredIds } from '../scans/batches.ts';
import { loadSites, placeOf } from './sites.ts';
import { storeReceipts, type PlacedReceipt } from './store-receipts.ts';

/** Answers a batch receipt by receipt, in its order, and stores those that are valid and new. */
export async function receiveReceipts(
  write: Write,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = batch.map((input) => ({
    clientId: clientIdOf(input),
    parsed: newReceiptSchema.safeParse(input),
  }));
  const valid = entries.flatMap(({ parsed }) => parsed.data ?? []);
  const knownIds = await findStoredIds(write, 'receipts', valid);
  const sites = await loadSites(
    write,
    valid.map((receipt) => receipt.locationId),
  );

  const accepted: PlacedReceipt[] = [];
  const results: ScanResult[] = [];
  for (const { clientId, parsed } of entries) {
    const place = parsed.data && placeOf(parsed.data, sites);
    if (!parsed.success) {
      const error = errors.invalid(fieldErrorsOf(parsed.error, 'receipt')).body;
      results.push({ clientId, outcome: 'rejected', error });
    } else if (knownIds.has(parsed.data.clientId)) {
      results.push({ clientId, outcome: 'duplicate' });
    } else if (!place) {
      const error = errors.unknownReference('locationId', 'location').body;
      results.push({ clientId, outcome: 'rejected', error });
    } else {
      knownIds.add(parsed.data.clientId);
      accepted.push({ ...parsed.data, place });
      results.push({ clientId, outcome: 'saved' });
    }
  }

  await storeReceipts(write, member, accepted);
  return results;
}
