import { hash } from 'node:crypto';
import { nameKey } from '@tracking/domain/text';

const WRITTEN = /^v(\d{1,9})-(\d{1,15})-([0-9a-f]{8})(?:-r(\d{1,3}(?:\.\d{1,4})?))?$/i;

/** What an exported row says of its moment, so that an import can tell edits from stale cells. */
export interface RecordStamp {
  version: number;
  /** The id of the company's last logged change. Later ones say what the row's values were. */
  logPosition: number;
  /** Of the names that lead to the record. They can change while the record does not. */
  placeHash: string;
  /** A location's. A dated rate comes into force with no change to the record or its log. */
  useTaxRate?: number | null;
}

/** Such as `v3-1842-9f3a2c1d`, which no spreadsheet takes for a number or a date. */
export function writeStamp({ version, logPosition, placeHash, useTaxRate }: RecordStamp): string {
  const stamp = `v${version}-${logPosition}-${placeHash}`;
  return typeof useTaxRate === 'number' ? `${stamp}-r${useTaxRate}` : stamp;
}

/** Null for any other text. */
export function readStamp(text: string): RecordStamp | null {
  const [, version, logPosition, placeHash, rate] = WRITTEN.exec(text) ?? [];
  if (placeHash === undefined) return null;
  return {
    version: Number(version),
    logPosition: Number(logPosition),
    placeHash: placeHash.toLowerCase(),
    useTaxRate: rate === undefined ? undefined : Number(rate),
  };
}

export function hashOfPlace(names: (string | null | undefined)[]): string {
  return hash('sha1', JSON.stringify(names.map((name) => nameKey(name ?? '')))).slice(0, 8);
}
