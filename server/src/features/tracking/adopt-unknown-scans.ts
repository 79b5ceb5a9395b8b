import { codeKey } from '@tracking/domain/code';
import { earliest } from '@tracking/domain/time';
import type { Selectable } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Scans } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { addPlacements, createdItsAsset, loadPlacements, placementsMadeBy } from './placements.ts';
import { recomputeTracking } from './recompute-tracking.ts';
import { setMissingPins } from './set-missing-pins.ts';

/**
 * Gives the asset the scans that were made of its code while that was an unknown tag. With
 * `tagScanId`, it also gets the scans of that tag, whose code may have been misread.
 */
export async function adoptUnknownScans(
  write: Write,
  assetId: string,
  code: string,
  tagScanId?: string,
): Promise<void> {
  const codeKeys = [codeKey(code)];
  const tagKey = tagScanId && (await findUnknownTagKey(write, tagScanId));
  if (tagKey !== undefined) codeKeys.push(tagKey);

  const scans = await write.db
    .updateTable('scans')
    .set({ assetId })
    .where('companyId', '=', write.companyId)
    .where('assetId', 'is', null)
    .where('codeKey', '=', anyOf(codeKeys))
    .returningAll()
    .$narrowType<{ assetId: string }>()
    .execute();
  await applyAdoptedScans(write, scans);
}

/** Like `adoptUnknownScans`, for many new assets at once. */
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
  await applyAdoptedScans(write, scans);
}

/** Which of these code keys have scans that belong to no asset yet. */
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

async function findUnknownTagKey(write: Write, scanId: string): Promise<string | undefined> {
  const scan = await write.db
    .selectFrom('scans')
    .select('codeKey')
    .where('companyId', '=', write.companyId)
    .where('id', '=', scanId)
    .where('assetId', 'is', null)
    .executeTakeFirst();
  return scan?.codeKey;
}

async function applyAdoptedScans(
  write: Write,
  scans: (Selectable<Scans> & { assetId: string })[],
): Promise<void> {
  if (scans.length === 0) return;
  const assetIds = [...new Set(scans.map((scan) => scan.assetId))];

  await addPlacements(write, placementsMadeBy(scans));
  const placements = await loadPlacements(write, assetIds);
  // Only the scan that created an asset may set a pin: the others may have been made anywhere.
  const newTags = scans.filter((scan) => createdItsAsset(placements, scan));
  await setMissingPins(write, newTags, placements);
  await recomputeTracking(write, assetIds, earliest(scans.map((scan) => scan.scannedAt)), scans);
}
