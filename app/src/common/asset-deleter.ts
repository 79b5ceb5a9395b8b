import { describeWriteOff } from '@tracking/domain/delete-reasons';
import { formatMoney } from '@tracking/domain/money';
import { assetSchema, type Asset, type AssetDeletion } from '@tracking/domain/schemas/asset';
import type { AxiosInstance } from 'axios';
import { failureOf } from './api-failure.ts';

/** On a `conflict` nothing was saved, and `asset` is as someone else left it. */
interface DeletionResult {
  outcome: 'deleted' | 'conflict';
  asset: Asset;
}

export type Deleter = (deletion: AssetDeletion) => Promise<DeletionResult>;

const CONFLICTS = ['asset_deleted', 'asset_not_deleted', 'stale_edit'];

/**
 * Deletes one asset, and may be called again after any failure: a try whose reply was lost is not
 * taken for someone else's. After a conflict, the next try replaces what that conflict showed.
 */
export function createDeleter(api: AxiosInstance, id: string): Deleter {
  const path = `/assets/${id}`;
  /** The tries that failed, and may have reached the server all the same. */
  const failedTries: AssetDeletion[] = [];
  let versionToReplace: number | null = null;

  async function send(deletion: AssetDeletion): Promise<Asset> {
    const reply =
      versionToReplace === null
        ? await api.delete<unknown>(path, { data: deletion })
        : await api.put<unknown>(`${path}/disposal`, { ...deletion, version: versionToReplace });
    return assetSchema.parse(reply.data);
  }

  async function tryToDelete(deletion: AssetDeletion): Promise<DeletionResult> {
    try {
      return { outcome: 'deleted', asset: await send(deletion) };
    } catch (error) {
      if (CONFLICTS.includes(failureOf(error).code)) return catchUp(deletion);
      failedTries.push(deletion);
      throw error;
    }
  }

  async function catchUp(deletion: AssetDeletion): Promise<DeletionResult> {
    const reply = await api.get<unknown>(path);
    const asset = assetSchema.parse(reply.data);
    if (isRecorded(deletion, asset)) return { outcome: 'deleted', asset };

    versionToReplace = asset.deletedAt === null ? null : asset.version;
    const isOwnEarlierTry = failedTries.some((tried) => isRecorded(tried, asset));
    return isOwnEarlierTry ? tryToDelete(deletion) : { outcome: 'conflict', asset };
  }

  return tryToDelete;
}

/** What someone else did to the asset, and what the records say now. */
export function describeConflict(asset: Asset, currency: string): string {
  const { deleteReason, disposedOn, proceedsCents, deleteNote } = asset;
  if (deleteReason === null) return 'Someone has restored this asset meanwhile.';

  const writeOff = describeWriteOff(deleteReason, disposedOn);
  const proceeds =
    typeof proceedsCents === 'number'
      ? `, with proceeds of ${formatMoney(proceedsCents, currency)}`
      : '';
  const note = deleteNote ? ` Their note: “${deleteNote}”` : '';
  return `Someone else deleted this asset first. The record says it was ${writeOff}${proceeds}.${note}`;
}

function isRecorded(deletion: AssetDeletion, asset: Asset): boolean {
  const fields = Object.keys(deletion) as (keyof AssetDeletion)[];
  return asset.deletedAt !== null && fields.every((field) => deletion[field] === asset[field]);
}
