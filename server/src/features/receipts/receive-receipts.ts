import type { Member } from '@tracking/domain/schemas/member';
import { newReceiptSchema, type NewReceipt } from '@tracking/domain/schemas/receipt';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { findStoredIds, parseBatch } from '../scans/batches.ts';
import { mailNewReceipt } from './queue-mail.ts';
import { findPlaceOf } from './sites.ts';
import { storeReceipt } from './store-receipt.ts';

type Outcome = Omit<ScanResult, 'clientId'>;

/** Answers a batch in its order. A receipt may name many machines, so each has a write of its own. */
export async function receiveReceipts(
  services: Services,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const results: ScanResult[] = [];
  for (const { clientId, item, error } of parseBatch(batch, newReceiptSchema, 'receipt')) {
    if (error) {
      results.push({ clientId, outcome: 'rejected', error });
      continue;
    }
    const outcome = await writeCompany(services, member, (write) =>
      receiveReceipt(services, write, member, item),
    );
    results.push({ clientId, ...outcome });
  }
  return results;
}

async function receiveReceipt(
  services: Services,
  write: Write,
  member: Member,
  receipt: NewReceipt,
): Promise<Outcome> {
  const storedIds = await findStoredIds(write, 'receipts', [receipt]);
  if (storedIds.size > 0) return { outcome: 'duplicate' };

  const place = await findPlaceOf(write, receipt);
  if (place === null) {
    return { outcome: 'rejected', error: errors.unknownReference('locationId', 'location').body };
  }

  await storeReceipt(write, member, receipt, place);
  if (receipt.mail) await mailNewReceipt(services, write, receipt, place.mailAddresses);
  return { outcome: 'saved' };
}
