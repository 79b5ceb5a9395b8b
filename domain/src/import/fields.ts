import { AGREEMENT_FIELDS } from '../agreement.ts';
import type { DeleteReason } from '../delete-reasons.ts';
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
import type { ExtraValues } from '../schemas/extra-field.ts';
import type { LocationFields } from '../schemas/location.ts';
import type { CalendarDate } from '../time.ts';

/** The lists in which a row is one record. */
export const RECORD_KINDS = ['assets', 'accounts', 'locations'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const IMPORT_KINDS = [...RECORD_KINDS, 'revenue'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a revenue file has beside its customers. */
const SALES_FIELDS = {
  soldIn: { label: 'Month or date', kind: 'text' },
  salesYear: { label: 'Year', kind: 'text' },
  amountCents: { label: 'Amount', kind: 'money' },
  monthCents: { label: 'Sales in this month', kind: 'money' },
  transactionType: { label: 'Type', kind: 'text' },
  transactionStatus: { label: 'Status', kind: 'text' },
  invoiceNumber: { label: 'Invoice number', kind: 'text' },
  currencyCode: { label: 'Currency', kind: 'text' },
} satisfies Record<string, FieldDescription>;
type SalesField = keyof typeof SALES_FIELDS;
export type RevenueField = 'accountName' | 'customerNumber' | SalesField;

/** A file refers to accounts and locations by name, where the API uses ids. */
export const IMPORT_FIELDS = {
  ...ASSET_FIELDS,
  ...ACCOUNT_FIELDS,
  ...LOCATION_FIELDS,
  ...SALES_FIELDS,
  accountName: { label: 'Account', kind: 'text' },
  locationName: { label: 'Location', kind: 'text' },
  active: { label: 'Active', kind: 'yesNo' },
  installedOn: { label: 'Install date', kind: 'date' },
  lastServicedOn: { label: 'Last serviced', kind: 'date' },
  disposedOn: { label: 'Disposal date', kind: 'date' },
  deleteReason: { label: 'Disposal reason', kind: 'text' },
  proceedsCents: { label: 'Proceeds', kind: 'money' },
  deleteNote: { label: 'Disposal note', kind: 'text' },
  recordId: { label: 'Record ID', kind: 'text' },
  recordVersion: { label: 'Record version', kind: 'text' },
} satisfies Record<string, FieldDescription>;
export type ImportField = keyof typeof IMPORT_FIELDS;

/** All that a row of any kind of list can give. A field whose cell gives no value is left out. */
export type ImportValues = { [Field in ImportField]?: NonNullable<FieldTypes[Field]> } & {
  extra?: ExtraValues;
};

type FieldTypes = Record<SalesField, string | number> &
  AssetFields &
  AccountFields &
  LocationFields & {
    accountName: string;
    locationName: string;
    active: boolean;
    installedOn: CalendarDate;
    lastServicedOn: CalendarDate;
    disposedOn: CalendarDate;
    deleteReason: DeleteReason;
    proceedsCents: number;
    deleteNote: string;
    recordId: string;
    recordVersion: string;
  };

/** What an asset's row can say about its location, besides the name. */
export const SITE_FIELDS = [
  'address',
  'city',
  'county',
  'state',
  'postalCode',
  'contactName',
  'phone',
  'route',
] as const;

/** In a list of assets, these follow the serial. */
const WHEREABOUTS: ImportField[] = [
  'accountName',
  'customerNumber',
  'locationName',
  ...SITE_FIELDS,
  'installedOn',
];
const DISPOSAL: ImportField[] = ['disposedOn', 'deleteReason', 'proceedsCents', 'deleteNote'];

/** What an export carries, so that importing it never undoes newer work. Nobody types these. */
export const RECORD_STAMP: ImportField[] = ['recordId', 'recordVersion'];

const ASSET_COLUMNS = fieldNames(ASSET_FIELDS).flatMap((field) =>
  field === 'serial' ? [field, ...WHEREABOUTS] : field,
);

export const FIELDS_OF: Record<ImportKind, ImportField[]> = {
  assets: [...ASSET_COLUMNS, 'lastServicedOn', ...AGREEMENT_FIELDS, ...DISPOSAL, ...RECORD_STAMP],
  accounts: ['accountName', ...fieldNames(ACCOUNT_FIELDS), 'active', ...RECORD_STAMP],
  locations: [
    'accountName',
    'locationName',
    ...fieldNames(LOCATION_FIELDS),
    'active',
    ...RECORD_STAMP,
  ],
  revenue: ['accountName', 'customerNumber', ...fieldNames(SALES_FIELDS)],
};

const UNITS: Partial<Record<FieldKind, string>> = { years: ' (years)', percent: ' (%)' };

/** Each field's header in previews, templates and exports. */
export const FIELD_LABELS = Object.fromEntries(
  Object.entries(IMPORT_FIELDS).map(([field, { label, kind }]) => [
    field,
    label + (UNITS[kind] ?? ''),
  ]),
) as Record<ImportField, string>;
