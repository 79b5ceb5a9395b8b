import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { AssetValues } from '../../../common/asset-form.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { readValue, valueStatement } from '../../store/cache/saved-values.ts';
import { listByIds } from '../../store/queue/read-queue.ts';
import type { Session } from '../../store/session.ts';

export type AssetFormParams = Partial<Record<'id' | 'scanId' | 'locationId', string>>;

/** What the asset form starts from. */
export interface Start {
  opened: AssetWithStatus | null;
  prefilled: Partial<AssetValues>;
  lastLocation: NamedLocation | null;
}

/** Null when the asset to edit is gone. */
export async function readStart(session: Session, params: AssetFormParams): Promise<Start | null> {
  const { id, scanId } = params;
  if (id) {
    const opened = await findAssetById(session, id);
    return opened && { opened, prefilled: {}, lastLocation: null };
  }

  // The code comes from the stored scan: it can hold anything, and an address would decode it.
  const [queued] = scanId ? await listByIds(session.device.queueDb, [scanId]) : [];
  const code = queued?.scan.rawCode.trim() ?? '';
  // A scan made on a visit names the location visited.
  const locationId = queued?.scan.locationId ?? params.locationId ?? '';
  const last = await readValue(session.device.cacheDb, 'lastTagged');
  const lastLocation = last && (await findLocation(session, last.locationId));
  return {
    opened: null,
    prefilled: { code, locationId, category: last?.category ?? '' },
    lastLocation: lastLocation?.active ? lastLocation : null,
  };
}

export async function rememberForNext({ device }: Session, asset: AssetWithStatus): Promise<void> {
  const { locationId, category } = asset;
  await device.cacheDb.write([valueStatement('lastTagged', { locationId, category })]);
}
