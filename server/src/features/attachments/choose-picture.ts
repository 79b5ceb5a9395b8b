import type { Write } from '../../db/write.ts';

/** Makes the asset's first photo its picture. Its version stays, so no open form goes stale. */
export async function choosePicture(write: Write, assetId: string): Promise<void> {
  const firstPhoto = write.db
    .selectFrom('attachments')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', assetId)
    .where('contentType', '!=', 'application/pdf')
    .orderBy('addedAt')
    .orderBy('id')
    .limit(1);

  await write.db
    .updateTable('assets')
    .set({ pictureId: firstPhoto, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', assetId)
    .where('pictureId', 'is distinct from', firstPhoto)
    .execute();
}
