import { logAction } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import type { StoredAttachment } from './read-attachments.ts';

/** An attachment's own row says who added it. Who removed it goes into its record's change log. */
export async function logRemoval(write: Write, attachment: StoredAttachment): Promise<void> {
  const { name, accountId, locationId } = attachment;
  const details = { removedFile: name };
  if (accountId) return logAction(write, 'removedFile', 'account', { id: accountId }, details);
  if (locationId) return logAction(write, 'removedFile', 'location', { id: locationId }, details);

  // The scan of an unknown tag has no asset, and so no log.
  const assetId = attachment.assetId ?? (await findAssetIdOfEvent(write, attachment));
  if (assetId) await logAction(write, 'removedFile', 'asset', { id: assetId }, details);
}

async function findAssetIdOfEvent(
  write: Write,
  { scanId, serviceRecordId }: StoredAttachment,
): Promise<string | null> {
  const { assetId } = await write.db
    .selectFrom(scanId ? 'scans' : 'serviceRecords')
    .select('assetId')
    .where('companyId', '=', write.companyId)
    .where('id', '=', scanId ?? serviceRecordId)
    .executeTakeFirstOrThrow();
  return assetId;
}
