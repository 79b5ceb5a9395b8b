import { codeKey } from '@tracking/domain/code';
import { ownerOfCode } from '@tracking/domain/former-codes';
import type { LightLimits } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { fetchWithStatus, selectAssets } from './read-assets.ts';

/** The asset that was written off with this code, or gave it up. Null while the code is in use. */
export async function findFormerOwner(
  db: Database,
  member: Member,
  limits: LightLimits,
  code: string,
): Promise<AssetWithStatus | null> {
  const key = codeKey(code);
  const query = selectAssets(db, member).where(hasOrHadCode([key]));
  const assets = await fetchWithStatus(query, member.companyId, limits);
  const isInUse = assets.some((asset) => asset.deletedAt === null && codeKey(asset.code) === key);
  return isInUse ? null : ownerOfCode(code, assets);
}

/** The three cases are spelt out because each has a partial index of its own. */
export function hasOrHadCode(keys: string[]): RawBuilder<boolean> {
  const formerCodes = keys.map((key) => JSON.stringify([{ codeKey: key }]));
  return sql`(
    (assets.deleted_at is null and assets.code_key = any(${keys}))
    or (assets.deleted_at is not null and assets.code_key = any(${keys}))
    or (assets.former_codes <> '[]' and assets.former_codes @> any(${formerCodes}::jsonb[]))
  )`;
}
