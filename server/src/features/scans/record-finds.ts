import { codeKey } from '@tracking/domain/code';
import { codeGivenAt, ownerOfCode, type CodeHistory } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Scan } from '@tracking/domain/schemas/scan';
import type { Write } from '../../db/write.ts';
import { hasOrHadCode } from '../assets/former-owners.ts';
import { selectTrackedAssets, type TrackedAsset } from '../tracking/tracked-assets.ts';

type StoredScan = Pick<Scan, 'id' | 'assetId' | 'kind' | 'rawCode' | 'scannedAt'>;

type ScannedAsset = TrackedAsset & Pick<Asset, 'createdAt' | 'deletedAt' | 'formerCodes'>;

/**
 * A find is a scan of a written-off asset's sticker. It has a row of its own, so it remains even
 * if the scan is later given to another asset. `assets` are those that the scans were matched to.
 */
export async function recordFinds(
  write: Write,
  scans: StoredScan[],
  assets: ScannedAsset[],
): Promise<void> {
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const unusual = scans.filter(
    (scan) => scan.kind !== 'missing' && !isRoutine(scan, assetsById.get(scan.assetId ?? '')),
  );
  if (unusual.length === 0) return;

  const owners = await loadOwnersOfCodes(write, unusual);
  const finds = unusual.flatMap((scan) => {
    // An asset that was made from a scan came after it, whatever the phone's clock said.
    const earlierOwners = owners.filter((asset) => !wasMadeFrom(scan, asset));
    const owner =
      ownerOfCode(scan.rawCode, earlierOwners, scan.scannedAt) ??
      earlierOwners.find((asset) => asset.id === scan.assetId);
    if (!owner?.deleteReason || !isLatestScan(scan, owner)) return [];
    return { companyId: write.companyId, scanId: scan.id, assetId: owner.id };
  });
  if (finds.length > 0) await write.db.insertInto('finds').values(finds).execute();
}

/** Nearly every scan is of a live asset that already had its code, and these cost no query. */
function isRoutine(scan: StoredScan, asset: ScannedAsset | undefined): boolean {
  if (asset === undefined || asset.deletedAt !== null) return false;
  return scan.scannedAt >= codeGivenAt(asset) && !wasMadeFrom(scan, asset);
}

function wasMadeFrom(scan: StoredScan, asset: TrackedAsset): boolean {
  return asset.assignedByScanId === scan.id && asset.assignedAt === null;
}

/** A late scan is ignored if the asset has since been seen, or reported not found. */
function isLatestScan({ scannedAt }: StoredScan, asset: TrackedAsset): boolean {
  return [asset.lastScannedAt, asset.notFoundAt].every((at) => at === null || at <= scannedAt);
}

function loadOwnersOfCodes(
  write: Write,
  scans: StoredScan[],
): Promise<(TrackedAsset & CodeHistory)[]> {
  return selectTrackedAssets(write)
    .select(['code', 'formerCodes', 'createdAt', 'deleteReason'])
    .where(hasOrHadCode(scans.map((scan) => codeKey(scan.rawCode))))
    .execute();
}
