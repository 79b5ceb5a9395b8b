import { codeKey } from '@tracking/domain/code';
import { earliest } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { addPlacements, loadPlacements, placementsMadeBy } from './placements.ts';
import { refileScans } from './refile-scans.ts';
import { setMissingPins } from './set-missing-pins.ts';

/**
 * An asset that takes a code takes the scans that were made while the code was unknown. It takes
 * the scan it was created from in any case, since that one's code may have been mistyped.
 */
export async function adoptUnknownScans(
  write: Write,
  assetId: string,
  code: string,
  createdFromScanId: string | null = null,
): Promise<void> {
  const scans = await write.db
    .updateTable('scans')
    .set({ assetId })
    .where('companyId', '=', write.companyId)
    .where('assetId', 'is', null)
    .where((eb) => eb('codeKey', '=', codeKey(code)).or('id', '=', createdFromScanId))
    .returningAll()
    .$narrowType<{ assetId: string }>()
    .execute();
  if (scans.length === 0) return;

  await addPlacements(write, placementsMadeBy(scans));
  await setMissingPins(write, scans, await loadPlacements(write, [assetId]));
  await refileScans(write, [assetId], earliest(scans.map((scan) => scan.scannedAt)));
}
