import type { CalendarDate } from '../time.ts';

export const IMPORT_KINDS = ['assets', 'accounts', 'locations'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** All that a row of any kind of list can give. A field whose cell is empty is left out. */
export interface ImportValues {
  code?: string;
  name?: string;
  category?: string;
  serial?: string;
  purchaseDate?: CalendarDate;
  costCents?: number;
  salvageCents?: number;
  usefulLifeYears?: number;
  working?: boolean;
  useTaxPaid?: boolean;

  accountName?: string;
  customerNumber?: string;
  annualRevenueCents?: number;

  locationName?: string;
  address?: string;
  route?: string;
  notes?: string;
  lat?: number;
  lng?: number;
  isVehicle?: boolean;
  useTaxRate?: number;

  active?: boolean;
}
export type ImportField = keyof ImportValues;

/** Each field's name on screen, and its header in templates and exports. */
export const FIELD_LABELS: Record<ImportField, string> = {
  code: 'Code',
  name: 'Name',
  category: 'Category',
  serial: 'Serial',
  purchaseDate: 'Purchase date',
  costCents: 'Cost',
  salvageCents: 'Salvage value',
  usefulLifeYears: 'Useful life (years)',
  working: 'Working',
  useTaxPaid: 'Use tax paid',
  accountName: 'Account',
  customerNumber: 'Customer number',
  annualRevenueCents: 'Annual revenue',
  locationName: 'Location',
  address: 'Address',
  route: 'Route',
  notes: 'Notes',
  lat: 'Latitude',
  lng: 'Longitude',
  isVehicle: 'Vehicle',
  useTaxRate: 'Use-tax rate (%)',
  active: 'Active',
};

export const FIELDS_OF: Record<ImportKind, ImportField[]> = {
  assets: [
    'code',
    'name',
    'category',
    'serial',
    'accountName',
    'locationName',
    'address',
    'route',
    'purchaseDate',
    'costCents',
    'salvageCents',
    'usefulLifeYears',
    'working',
    'useTaxPaid',
  ],
  accounts: ['accountName', 'customerNumber', 'annualRevenueCents', 'active'],
  locations: [
    'accountName',
    'locationName',
    'address',
    'route',
    'notes',
    'lat',
    'lng',
    'isVehicle',
    'useTaxRate',
    'active',
  ],
};
