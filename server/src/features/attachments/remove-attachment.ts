import { canRemoveAttachment } from '@tracking/domain/attachment-access';
import type { Member } from '@tracking/domain/schemas/member';
import { writeCompany } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { FileServices } from '../../services.ts';
import { choosePicture } from './choose-picture.ts';
import { allKeysOf } from './file-keys.ts';
import { getVisibleAttachment } from './read-attachments.ts';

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

    await write.db
      .updateTable('attachments')
      .set({ ...NO_OWNER, removedAt: write.now })
      .where('companyId', '=', write.companyId)
      .where('id', '=', id)
      .execute();
    if (attachment.assetId) await choosePicture(write, attachment.assetId);
    return attachment;
  });

  for (const key of allKeysOf(removed)) await services.files.remove(key);
}
