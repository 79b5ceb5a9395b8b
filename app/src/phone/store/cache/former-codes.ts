import { codeKey } from '@tracking/domain/code';
import { ownerOfCode } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';

/** The asset that was written off with this code, or gave it up. Null while the code is in use. */
export async function findFormerOwner({ device }: Session, code: string): Promise<Asset | null> {
  const rows = await device.cacheDb.read<{ record: string }>(
    `select record from former_codes
     where code_key = ?1 and not exists (select 1 from assets where code_key = ?1)`,
    [codeKey(code)],
  );
  const assets = rows.map((row) => JSON.parse(row.record) as Asset);
  return ownerOfCode(code, assets);
}

/** Replaces what the phone remembers of these assets' former codes. */
export function formerCodeStatements(assets: Asset[]): Statement[] {
  const ids = assets.map((asset) => asset.id);
  const rows = assets.flatMap((asset) => formerKeysOf(asset).map((key) => ({ key, asset })));
  return [
    [
      'delete from former_codes where asset_id in (select value from json_each(?))',
      [JSON.stringify(ids)],
    ],
    [
      `insert into former_codes (code_key, asset_id, record)
       select value ->> 'key', value -> 'asset' ->> 'id', value -> 'asset' from json_each(?)`,
      [JSON.stringify(rows)],
    ],
  ];
}

function formerKeysOf(asset: Asset): string[] {
  const replaced = asset.formerCodes.map((former) => former.codeKey);
  return asset.deletedAt === null ? replaced : [...replaced, codeKey(asset.code)];
}
