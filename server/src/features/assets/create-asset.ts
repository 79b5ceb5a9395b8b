import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import type { Identity } from '@tracking/domain/schemas/auth';
import { assetSearchText } from '@tracking/domain/search';
import { dateIn } from '@tracking/domain/time';
import { logCreation } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { requireActive } from '../locations/active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { addPlacements } from '../tracking/placements.ts';

export async function createAsset(
  write: Write,
  { member, company }: Identity,
  { scanClientId, unknownScanId, ...asset }: NewAsset,
): Promise<string> {
  if (asset.useTaxPaid) requirePermission(member, 'administer');
  refuseIfAny(checkAssetFigures(asset, dateIn(company.timeZone, write.now)));
  await requireActive(write, 'location', asset.locationId);

  const scanId = await placingScanId(write, scanClientId);
  const { id } = await write.db
    .insertInto('assets')
    .values({
      ...asset,
      companyId: write.companyId,
      changeSeq: write.seq,
      createdAt: write.now,
      codeKey: codeKey(asset.code),
      searchText: assetSearchText(asset),
      assignedByScanId: scanId,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await addPlacements(write, [{ assetId: id, locationId: asset.locationId, at: null, scanId }]);
  await logCreation(write, 'asset', id, asset);
  await adoptUnknownScans(write, id, asset.code, scanClientId ?? unknownScanId);
  return id;
}

/** Only the member who made a scan can say where it was made. Anyone else's is measured as usual. */
async function placingScanId(write: Write, scanId: string | undefined): Promise<string | null> {
  if (scanId === undefined) return null;
  const scan = await write.db
    .selectFrom('scans')
    .select('memberId')
    .where('companyId', '=', write.companyId)
    .where('id', '=', scanId)
    .executeTakeFirst();
  return scan === undefined || scan.memberId === write.memberId ? scanId : null;
}
