import type { Asset } from '@tracking/domain/schemas/asset';
import { createDeleter, type Deleter } from '../../common/asset-deleter.ts';
import { cacheAsset } from './cache-replies.ts';
import type { Session } from './session.ts';

/** Needs a connection. The phone's lists follow the server's answer, a conflict too. */
export function startDeleting(session: Session, id: string): Deleter {
  const tryToDelete = createDeleter(session.api, id);
  return async (deletion) => {
    const result = await tryToDelete(deletion);
    await cacheAsset(session, result.asset);
    await session.refresh();
    return result;
  };
}

/** Needs a connection. Rejects when the server cannot be reached, or refuses. */
export async function restoreAsset(
  session: Session,
  id: string,
  locationId: string,
): Promise<void> {
  const { data } = await session.api.post<Asset>(`/assets/${id}/restore`, { locationId });
  await cacheAsset(session, data);
  void session.refresh();
}
