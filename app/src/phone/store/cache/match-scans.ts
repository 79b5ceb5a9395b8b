import { codeKey } from '@tracking/domain/code';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { SqlValue } from '../../device/sql.ts';

/** The condition for the assets that some scans may be of, given `scannedAssetsParams`. */
export const SCANNED_ASSETS = `assets.id in (select value from json_each(?))
  or assets.code_key in (select value from json_each(?))`;

export function scannedAssetsParams(scans: NewScan[]): SqlValue[] {
  const ids = scans.flatMap((scan) => scan.assetId ?? []);
  const codeKeys = scans.map((scan) => codeKey(scan.rawCode));
  return [JSON.stringify(ids), JSON.stringify(codeKeys)];
}

/** Finds a scan's asset as the server will: the one it names, or else the one with its code. */
export function assetMatcher<T extends Asset>(assets: T[]): (scan: NewScan) => T | null {
  const byId = new Map(assets.map((asset) => [asset.id, asset]));
  const byCode = new Map(assets.map((asset) => [codeKey(asset.code), asset]));
  return (scan) => byId.get(scan.assetId ?? '') ?? byCode.get(codeKey(scan.rawCode)) ?? null;
}
