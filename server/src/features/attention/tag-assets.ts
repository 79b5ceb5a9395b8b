import { codeKey } from '@tracking/domain/code';
import { ownerOfCode } from '@tracking/domain/former-codes';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { anyOf } from '../../db/conditions.ts';
import { hasOrHadCode } from '../assets/former-owners.ts';
import { fetchWithStatus, selectAssets } from '../assets/read-assets.ts';
import type { AttentionContext } from './attention-context.ts';

interface AssetsOfCodes {
  /** Each asset is under the key of every code that it has or had. */
  byKey: Map<string, AssetWithStatus[]>;
  activeLocationIds: Set<string>;
}

type TagAssets = Pick<UnknownTag, 'deletedAsset' | 'isFind' | 'relabeledAsset' | 'currentAsset'>;

export async function readAssetsOfCodes(
  { db, member, limits }: AttentionContext,
  keys: string[],
): Promise<AssetsOfCodes> {
  const query = selectAssets(db, member).where(hasOrHadCode(keys)).orderBy('deletedAt');
  const assets = await fetchWithStatus(query, member.companyId, limits);
  const byKey = new Map<string, AssetWithStatus[]>();
  for (const asset of assets) {
    for (const key of [codeKey(asset.code), ...asset.formerCodes.map((former) => former.codeKey)]) {
      byKey.set(key, [...(byKey.get(key) ?? []), asset]);
    }
  }

  const activeLocations = await db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', member.companyId)
    .where('id', '=', anyOf(assets.map((asset) => asset.locationId)))
    .where('active', '=', true)
    .execute();
  return { byKey, activeLocationIds: new Set(activeLocations.map((location) => location.id)) };
}

/** What a tag's code was on, and what it is on now. */
export function assetsOfTag(
  code: string,
  foundAssetId: string | null,
  { byKey, activeLocationIds }: AssetsOfCodes,
): TagAssets {
  const key = codeKey(code);
  const assets = byKey.get(key) ?? [];
  const current = assets.find((asset) => asset.deletedAt === null && codeKey(asset.code) === key);
  const found = assets.find((asset) => asset.id === foundAssetId);
  const lastMistake = assets.findLast((asset) => asset.deleteReason === 'mistake');
  const former = found ?? ownerOfCode(code, assets) ?? lastMistake;

  return {
    deletedAsset: former?.deletedAt
      ? { ...former, locationIsActive: activeLocationIds.has(former.locationId) }
      : null,
    isFind: found !== undefined,
    relabeledAsset: former?.deletedAt === null ? former : null,
    currentAsset: current ?? null,
  };
}
