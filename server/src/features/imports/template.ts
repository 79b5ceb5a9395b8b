import type { ListFields } from '@tracking/domain/import/column-fields';
import { FIELD_LABELS, type ImportField, type ImportKind } from '@tracking/domain/import/fields';
import { csvFile } from '../exports/csv.ts';

const ADDRESS: ImportField[] = ['address', 'city', 'state', 'postalCode'];

/** What most companies have. Any other field can be added as a column. */
const USUAL_FIELDS: Record<ImportKind, ImportField[]> = {
  assets: [
    'code',
    'name',
    'category',
    'make',
    'model',
    'serial',
    'accountName',
    'locationName',
    ...ADDRESS,
    'installedOn',
    'purchaseDate',
    'costCents',
    'usefulLifeYears',
    'notes',
  ],
  accounts: [
    'accountName',
    'customerNumber',
    'annualRevenueCents',
    'contactName',
    'phone',
    'email',
    'notes',
  ],
  locations: [
    'accountName',
    'locationName',
    ...ADDRESS,
    'contactName',
    'phone',
    'email',
    'route',
    'notes',
  ],
  revenue: ['accountName', 'customerNumber', 'soldIn', 'amountCents'],
};

/** Headers alone, since an example row would sooner or later be imported. */
export function templateOf({ kind, extraFields }: ListFields): string {
  const labels = USUAL_FIELDS[kind].map((field) => FIELD_LABELS[field]);
  return csvFile([[...labels, ...extraFields.map(({ name }) => name)]]);
}
