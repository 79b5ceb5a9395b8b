import type { Asset } from '@tracking/domain/schemas/asset';
import type { Write } from '../../db/write.ts';
import { setActive } from './active.ts';
import type { Placements } from './placements.ts';

/**
 * A move made offline can arrive after its target was deactivated. The asset is there all the
 * same, so its location and account become active again.
 */
export async function reactivateLocationsOf(
  write: Write,
  assets: Pick<Asset, 'id' | 'deletedAt'>[],
  placements: Placements,
): Promise<void> {
  const liveAssets = assets.filter(({ deletedAt }) => deletedAt === null);
  const newest = liveAssets.flatMap(({ id }) => placements.get(id)?.at(-1) ?? []);

  for (const { locationId, accountId, active } of newest) {
    if (active) continue;
    await setActive(write, 'location', { id: locationId }, true);
    if (accountId !== null) await setActive(write, 'account', { id: accountId }, true);
  }
}
