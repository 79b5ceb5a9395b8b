import type { Write } from '../../db/write.ts';
import { choosePicture } from './choose-picture.ts';

interface Owner {
  assetId?: string | null;
  scanId?: string | null;
}

/** An asset names its picture and the photos of its fault, so phones must download it again. */
export async function updateAssetOf(write: Write, owner: Owner): Promise<void> {
  if (owner.assetId) await choosePicture(write, owner.assetId);
  if (owner.scanId) await markFaultChanged(write, owner.scanId);
}

async function markFaultChanged({ db, companyId, seq }: Write, scanId: string): Promise<void> {
  await db
    .updateTable('assets')
    .from('scans')
    .set({ changeSeq: seq })
    .where('scans.companyId', '=', companyId)
    .where('scans.id', '=', scanId)
    .where('assets.companyId', '=', companyId)
    .whereRef('assets.id', '=', 'scans.assetId')
    .where('assets.workingSetByScanId', '=', scanId)
    .execute();
}
