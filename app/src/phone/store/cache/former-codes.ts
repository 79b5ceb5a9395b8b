import { codeKey } from '@tracking/domain/code';
import { ownerOfCode } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import { listOf, sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';

/** The asset that was written off with this code, or gave it up. Null while the code is in use. */
export async function findFormerOwner(session: Session, code: string): Promise<Asset | null> {
  const formerOwners = await findFormerOwners(session, [code]);
  return formerOwners.get(code) ?? null;
}

/** The same for many codes at once, by code. */
export async function findFormerOwners(
  { device }: Session,
  codes: string[],
): Promise<Map<string, Asset | null>> {
  if (codes.length === 0) return new Map();
  const rows = await device.cacheDb.read<{ key: string; record: string }>(sql`
    select code_key as key, record from former_codes
    where code_key in ${listOf(codes.map(codeKey))}
      and not exists (select 1 from assets where assets.code_key = former_codes.code_key)`);

  function formerOwnerOf(code: string): Asset | null {
    const key = codeKey(code);
    const ofCode = rows.filter((row) => row.key === key);
    const assets = ofCode.map((row) => JSON.parse(row.record) as Asset);
    return ownerOfCode(code, assets);
  }
  return new Map(codes.map((code) => [code, formerOwnerOf(code)]));
}

/** Replaces what the phone remembers of these assets' former codes. */
export function formerCodeStatements(assets: Asset[]): Statement[] {
  const ids = assets.map((asset) => asset.id);
  const rows = assets.flatMap((asset) => formerKeysOf(asset).map((key) => ({ key, asset })));
  return [
    sql`delete from former_codes where asset_id in ${listOf(ids)}`,
    sql`insert into former_codes (code_key, asset_id, record)
        select value ->> 'key', value -> 'asset' ->> 'id', value -> 'asset'
        from json_each(${JSON.stringify(rows)})`,
  ];
}

function formerKeysOf(asset: Asset): string[] {
  const replaced = asset.formerCodes.map((former) => former.codeKey);
  return asset.deletedAt === null ? replaced : [...replaced, codeKey(asset.code)];
}
