import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { describeLight } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { number, text, type Column } from '../columns.ts';

export const CODE_AND_NAME: Column<{ code: string; name: string }>[] = [
  text(FIELD_LABELS.code, (asset) => asset.code),
  text(FIELD_LABELS.name, (asset) => asset.name),
];

/** Storage has an empty account, as it does in an import. */
export const PLACE: Column<{ accountName: string | null; locationName: string | null }>[] = [
  text(FIELD_LABELS.accountName, (place) => place.accountName),
  text(FIELD_LABELS.locationName, (place) => place.locationName),
];

export const NAME_AND_ADDRESS: Column<{
  accountName: string | null;
  name: string;
  address: string | null;
}>[] = [
  text(FIELD_LABELS.accountName, (location) => location.accountName),
  text(FIELD_LABELS.locationName, (location) => location.name),
  text(FIELD_LABELS.address, (location) => location.address),
];

export const LIGHT: Column<AssetWithStatus>[] = [
  text('Light', (asset) => STATUS_NAMES[asset.status]),
  text('Reason', describeLight),
];

export function wholeMeters<Row>(
  header: string,
  read: (row: Row) => number | null | undefined,
): Column<Row> {
  return number(`${header} (m)`, (row) => {
    const meters = read(row) ?? null;
    return meters === null ? null : Math.round(meters);
  });
}
