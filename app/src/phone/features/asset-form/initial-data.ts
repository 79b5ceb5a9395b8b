import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { AssetValues } from '../../../common/asset-form.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { listCategories, listExtraFields } from '../../store/cache/read-definitions.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { readValue, valueStatement } from '../../store/cache/saved-values.ts';
import { listScansById } from '../../store/outbox/scans.ts';
import type { Session } from '../../store/session.ts';

export type AssetFormParams = Partial<Record<'id' | 'scanId' | 'locationId', string>>;

/** What the asset form starts from. */
export interface InitialData {
  opened: AssetWithStatus | null;
  prefilled: Partial<AssetValues>;
  lastLocation: NamedLocation | null;
  categories: Category[];
  extraFields: ExtraField[];
}

/** Null when the asset to edit is gone. */
export async function readInitialData(
  session: Session,
  params: AssetFormParams,
): Promise<InitialData | null> {
  const { id, scanId } = params;
  const categories = await listCategories(session);
  const extraFields = await listExtraFields(session, 'asset');
  if (id) {
    const opened = await findAssetById(session, id);
    return opened && { opened, prefilled: {}, lastLocation: null, categories, extraFields };
  }

  // The code comes from the stored scan, since the router would URL-decode it as a parameter.
  const [stored] = scanId ? await listScansById(session.device.outboxDb, [scanId]) : [];
  const code = stored?.scan.rawCode.trim() ?? '';
  const locationId = stored?.scan.visitedLocationId ?? params.locationId ?? '';
  const last = await readValue(session.device.cacheDb, 'lastTagged');
  const lastLocation = last && (await findLocation(session, last.locationId));
  return {
    opened: null,
    prefilled: { code, locationId, category: last?.category ?? '' },
    lastLocation: lastLocation?.active ? lastLocation : null,
    categories,
    extraFields,
  };
}

export async function rememberForNext({ device }: Session, asset: AssetWithStatus): Promise<void> {
  const { locationId, category } = asset;
  await device.cacheDb.write([valueStatement('lastTagged', { locationId, category })]);
}
