import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { extraValuesAfter } from '@tracking/domain/extra-values';
import type { AssetFields, NewAsset } from '@tracking/domain/schemas/asset';
import type { Identity } from '@tracking/domain/schemas/auth';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { logCreations } from '../../db/change-log.ts';
import { newRecordId } from '../../db/new-record-id.ts';
import type { Write } from '../../db/write.ts';
import { refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { checkExtra } from '../fields/check-extra.ts';
import { recountTasksOfAssets } from '../task-progress/recount-tasks.ts';
import { requireActive } from '../tracking/active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { addDeskMarks } from '../tracking/desk-marks.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { addPlacements } from '../tracking/placements.ts';
import { assetKeys } from './asset-keys.ts';
import { matchCategories } from './match-categories.ts';

export type AssetToInsert = AssetFields & { id: string; installedOn?: CalendarDate };

export async function createAsset(
  write: Write,
  { member, company }: Identity,
  { id: chosenId, version, scanClientId, unknownScanId, ...asset }: NewAsset,
): Promise<string> {
  const id = await newRecordId(write, { id: chosenId, version });
  if (asset.useTaxPaid) requirePermission(member, 'administer');
  refuseIfAny(checkAssetFigures(asset, dateIn(company.timeZone, write.now)));
  const locationId = await presentIdOf(write, asset.locationId);
  await requireActive(write, 'location', locationId);
  const extra = await checkExtra(write, 'asset', asset.extra);

  await insertAssets(
    write,
    [{ id, ...asset, locationId, extra }],
    await placingScanId(write, scanClientId),
  );
  await adoptUnknownScans(write, id, asset.code, scanClientId ?? unknownScanId);
  if (scanClientId !== undefined) await recountTasksOfAssets(write, [id], write.now);
  return id;
}

/** Stores checked assets, each with its first placement. `scanId` is the scan that placed them. */
export async function insertAssets(
  write: Write,
  given: AssetToInsert[],
  scanId: string | null = null,
): Promise<void> {
  if (given.length === 0) return;
  const categoryNamed = await matchCategories(
    write,
    given.map(({ category }) => category),
  );
  const assets = given.map((asset) => {
    const category = categoryNamed(asset.category);
    const usefulLifeYears = asset.usefulLifeYears ?? category?.usefulLifeYears;
    const extra = extraValuesAfter({}, asset.extra);
    return { ...asset, category: category?.name, usefulLifeYears, extra };
  });

  const rows = assets.map((asset) => ({
    companyId: write.companyId,
    changeSeq: write.seq,
    createdAt: write.now,
    ...assetKeys(asset),
    categoryId: categoryNamed(asset.category)?.id,
    assignedByScanId: scanId,
    deskWorking: asset.working,
    ...asset,
  }));
  await write.db.insertInto('assets').values(rows).execute();

  await addPlacements(
    write,
    assets.map(({ id, locationId }) => ({ assetId: id, locationId, at: null, scanId })),
  );
  const broken = assets.filter((asset) => asset.working === false);
  await addDeskMarks(write, broken, null);
  await logCreations(write, 'asset', assets);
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
