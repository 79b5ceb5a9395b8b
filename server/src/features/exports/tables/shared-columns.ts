import { inShortUnit, shortUnitOf, type DistanceUnit } from '@tracking/domain/distance';
import { FIELD_LABELS, IMPORT_FIELDS, type ImportField } from '@tracking/domain/import/fields';
import { JURISDICTION_LEVELS } from '@tracking/domain/jurisdictions';
import { describeLight } from '@tracking/domain/light';
import type { FieldKind } from '@tracking/domain/record-fields';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Jurisdiction } from '@tracking/domain/schemas/jurisdiction';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { number, text, type Column, type ColumnType } from '../columns.ts';

type FieldValue = string | number | boolean | null | undefined;
type RowWith<Field extends string> = Partial<Record<Field, FieldValue>>;

const COLUMN_TYPES: Record<FieldKind, ColumnType> = {
  text: 'text',
  identifier: 'text',
  date: 'date',
  money: 'money',
  years: 'number',
  percent: 'number',
  degrees: 'number',
  yesNo: 'text',
};

/** One of a record's own fields, in the form that the import reads back. */
export function fieldColumn<Field extends ImportField>(field: Field): Column<RowWith<Field>> {
  return {
    header: FIELD_LABELS[field],
    type: COLUMN_TYPES[IMPORT_FIELDS[field].kind],
    read(row) {
      const value: FieldValue = row[field];
      if (typeof value !== 'boolean') return value;
      return value ? 'Yes' : 'No';
    },
  };
}

export const CODE_AND_NAME: Column<{ code: string; name: string }>[] = [
  fieldColumn('code'),
  fieldColumn('name'),
];

/** Storage has an empty account, as it does in an import. */
export const ACCOUNT_AND_LOCATION: Column<{
  accountName: string | null;
  locationName: string | null;
}>[] = [fieldColumn('accountName'), fieldColumn('locationName')];

export const NAME_AND_ADDRESS: Column<{
  accountName: string | null;
  name: string;
  address: string | null;
}>[] = [
  fieldColumn('accountName'),
  text(FIELD_LABELS.locationName, (location) => location.name),
  fieldColumn('address'),
];

export const JURISDICTION: Column<Jurisdiction>[] = JURISDICTION_LEVELS.map(fieldColumn);

export function lightColumns(unit: DistanceUnit): Column<AssetWithStatus>[] {
  return [
    text('Light', (asset) => STATUS_NAMES[asset.status]),
    text('Reason', (asset) => describeLight(asset, unit)),
  ];
}

/** In whole metres or whole feet, as its header says. */
export function distance<Row>(
  header: string,
  unit: DistanceUnit,
  readMeters: (row: Row) => number | null | undefined,
): Column<Row> {
  return number(`${header} (${shortUnitOf(unit)})`, (row) => {
    const meters = readMeters(row) ?? null;
    return meters === null ? null : inShortUnit(meters, unit);
  });
}
