import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import { failureOf } from '../../common/api-failure.ts';
import { keepAsset } from './keep-replies.ts';
import type { Session } from './session.ts';

/** Needs a connection. Rejects when the server cannot be reached, or refuses. */
export async function deleteAsset(session: Session, id: string, why: AssetDeletion): Promise<void> {
  const deleted = await sendDeletion(session, id, why);
  await keepAsset(session, deleted);
  await session.refresh();
}

async function sendDeletion({ api }: Session, id: string, why: AssetDeletion): Promise<Asset> {
  const path = `/assets/${id}`;
  try {
    const { data } = await api.delete<Asset>(path, { data: why });
    return data;
  } catch (error) {
    if (failureOf(error).code !== 'asset_deleted') throw error;
    // After a lost reply, the second try finds the work already done.
    const { data } = await api.get<Asset>(path);
    return data;
  }
}
