import { codeKey } from '@tracking/domain/code';
import { earliest } from '@tracking/domain/time';
import { anyOf } from '../../db/conditions.ts';
import type { Scans } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { addPlacements, loadPlacements, placementsMadeBy } from './placements.ts';
import { retrackAssets } from './retrack-assets.ts';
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
  await fileAdoptedScans(write, scans);
}

/** The same for many new assets at once. */
export async function adoptScansOfCodes(write: Write, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  const scans = await write.db
    .updateTable('scans')
    .from('assets')
    .set((eb) => ({ assetId: eb.ref('assets.id') }))
    .where('assets.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .where('scans.companyId', '=', write.companyId)
    .where('scans.assetId', 'is', null)
    .whereRef('scans.codeKey', '=', 'assets.codeKey')
    .returningAll('scans')
    .$narrowType<{ assetId: string }>()
    .execute();
  await fileAdoptedScans(write, scans);
}

/** Which of these keys of codes have scans that wait for an asset. */
export async function keysWithUnknownScans(
  { db, companyId }: Pick<Write, 'db' | 'companyId'>,
  codeKeys: string[],
): Promise<Set<string>> {
  const scans = await db
    .selectFrom('scans')
    .select('codeKey')
    .distinct()
    .where('companyId', '=', companyId)
    .where('assetId', 'is', null)
    .where('codeKey', '=', anyOf(codeKeys))
    .execute();
  return new Set(scans.map((scan) => scan.codeKey));
}

async function fileAdoptedScans(
  write: Write,
  scans: (Scans & { assetId: string })[],
): Promise<void> {
  if (scans.length === 0) return;
  const assetIds = [...new Set(scans.map((scan) => scan.assetId))];

  await addPlacements(write, placementsMadeBy(scans));
  await setMissingPins(write, scans, await loadPlacements(write, assetIds));
  await retrackAssets(write, assetIds, earliest(scans.map((scan) => scan.scannedAt)), scans);
}
