import type { Write } from '../../db/write.ts';

/** Gives a merged record's photos and documents to its survivor. */
export async function handOverAttachments(
  write: Write,
  ownerField: 'accountId' | 'locationId',
  id: string,
  survivorId: string,
): Promise<void> {
  await write.db
    .updateTable('attachments')
    .set(ownerField, survivorId)
    .where('companyId', '=', write.companyId)
    .where(ownerField, '=', id)
    .execute();
}
