import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import { failureOf } from '../../common/api-failure.ts';
import type { Session } from './session.ts';

/** Needs a connection. Rejects when the server cannot be reached, or refuses. */
export async function deleteAsset(session: Session, id: string, why: AssetDeletion): Promise<void> {
  try {
    await session.api.delete(`/assets/${id}`, { data: why });
  } catch (error) {
    // After a lost reply, the second try finds the work already done.
    if (failureOf(error).code !== 'asset_deleted') throw error;
  }
  await session.refresh();
}
