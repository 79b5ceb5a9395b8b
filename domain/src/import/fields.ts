import {
  ACCOUNT_FIELDS,
  ASSET_FIELDS,
  fieldNames,
  LOCATION_FIELDS,
  type FieldDescription,
  type FieldKind,
} from '../record-fields.ts';
import type { AccountFields } from '../schemas/account.ts';
import type { AssetFields } from '../schemas/asset.ts';
import type { LocationFields } from '../schemas/location.ts';

export const IMPORT_KINDS = ['assets', 'accounts', 'locations'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** A file refers to accounts and locations by name, where the API uses ids. */
export const IMPORT_FIELDS = {
  ...ASSET_FIELDS,
  ...ACCOUNT_FIELDS,
  ...LOCATION_FIELDS,
  accountName: { label: 'Account', kind: 'text' },
  locationName: { label: 'Location', kind: 'text' },
  active: { label: 'Active', kind: 'yesNo' },
} satisfies Record<string, FieldDescription>;
export type ImportField = keyof typeof IMPORT_FIELDS;

/** All that a row of any kind of list can give. A field whose cell is empty is left out. */
export type ImportValues = { [Field in ImportField]?: NonNullable<FieldTypes[Field]> };

type FieldTypes = AssetFields &
  AccountFields &
  LocationFields & { accountName: string; locationName: string; active: boolean };

/** In a list of assets, these follow the serial. */
const ASSET_LOCATION: ImportField[] = ['accountName', 'locationName', 'address', 'route'];

export const FIELDS_OF: Record<ImportKind, ImportField[]> = {
  assets: fieldNames(ASSET_FIELDS).flatMap((field) =>
    field === 'serial' ? [field, ...ASSET_LOCATION] : field,
  ),
  accounts: ['accountName', ...fieldNames(ACCOUNT_FIELDS), 'active'],
  locations: ['accountName', 'locationName', ...fieldNames(LOCATION_FIELDS), 'active'],
};

const UNITS: Partial<Record<FieldKind, string>> = { years: ' (years)', percent: ' (%)' };

/** Each field's header in previews, templates and exports. */
export const FIELD_LABELS = Object.fromEntries(
  Object.entries(IMPORT_FIELDS).map(([field, { label, kind }]) => [
    field,
    label + (UNITS[kind] ?? ''),
  ]),
) as Record<ImportField, string>;
