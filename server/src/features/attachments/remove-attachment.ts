import { canRemoveAttachment } from '@tracking/domain/attachment-access';
import type { Member } from '@tracking/domain/schemas/member';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { FileServices, FileStore } from '../../services.ts';
import { allKeysOf, type FileOwner } from './file-keys.ts';
import { logRemoval } from './log-removal.ts';
import { getVisibleAttachment } from './read-attachments.ts';
import { updateAssetOf } from './update-asset.ts';

const NO_OWNER = {
  assetId: null,
  scanId: null,
  serviceRecordId: null,
  locationId: null,
  accountId: null,
};

export async function removeAttachment(
  services: FileServices,
  member: Member,
  id: string,
): Promise<void> {
  const removed = await writeCompany(services, member, async (write) => {
    const attachment = await getVisibleAttachment(write.db, member, id);
    if (!canRemoveAttachment(member, attachment)) throw errors.forbidden();

    await logRemoval(write, attachment);
    const marked = await markRemoved(write, { id });
    await updateAssetOf(write, attachment);
    return marked;
  });
  await deleteFiles(services.files, removed);
}

/** Once the write has committed, hand the result to `deleteFiles`. */
export function markRemoved(
  write: Write,
  which: { id: string } | { serviceRecordId: string },
): Promise<FileOwner[]> {
  return write.db
    .updateTable('attachments')
    .set({ ...NO_OWNER, removedAt: write.now })
    .where((eb) => eb.and({ companyId: write.companyId, ...which }))
    .returning(['companyId', 'id', 'sentHash', 'contentType'])
    .execute();
}

export async function deleteFiles(files: FileStore, removed: FileOwner[]): Promise<void> {
  for (const key of removed.flatMap(allKeysOf)) await files.remove(key);
}
