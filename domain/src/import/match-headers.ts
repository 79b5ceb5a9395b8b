import { FIELD_LABELS, FIELDS_OF, type ImportField, type ImportKind } from './fields.ts';
import { headerKey } from './header-text.ts';

/** Headers recognised besides a field's label and API name. If a file has two, the first here wins. */
const USUAL_NAMES: Partial<Record<ImportField, string>> = {
  code: 'barcode, barcode number, asset code, asset tag, tag, tag number, tag id, QR code, asset number, asset id, equipment number, equipment id, machine number, machine id, inventory number, id',
  name: 'asset name, equipment name, machine name, item name, product name, asset, equipment, machine, item, title, asset description, item description, description, model name, model',
  category: 'asset category, category name, asset type, equipment type, machine type, type',
  serial: 'serial number, S/N',
  purchaseDate:
    'date of purchase, date purchased, purchased, purchased on, acquisition date, date acquired, acquired, bought',
  costCents:
    'purchase cost, purchase price, acquisition cost, original cost, asset cost, unit cost, machine price, price',
  salvageCents: 'salvage, residual value, scrap value',
  usefulLifeYears:
    'useful life, useful life (yrs), life (years), life (yrs), life in years, life, useful life (months), life (months)',
  working: 'is working, operational, in working order',
  useTaxPaid: 'tax paid',
  accountName: 'customer, customer name, client, client name, company name, business name, company',
  customerNumber: 'account number, client number, customer id, customer code, account code',
  annualRevenueCents: 'revenue, yearly revenue, annual sales, sales, turnover',
  locationName: 'site, site name, branch, store, store name',
  address: 'street address, full address, address 1, address line 1, street',
  route: 'route name, route number',
  notes: 'note, comments, comment, instructions',
  lat: 'GPS latitude',
  lng: 'lon, long, GPS longitude',
  isVehicle: 'is a vehicle',
  useTaxRate: 'tax rate, use tax, sales tax rate',
  // Not "status", under which other programs write "Prospect" or "On hold".
  active: 'is active',
};

const KEYS = new Map(
  Object.values(FIELDS_OF)
    .flat()
    .map((field) => {
      const names = [FIELD_LABELS[field], field, ...(USUAL_NAMES[field]?.split(', ') ?? [])];
      return [field, names.map(headerKey)];
    }),
);

/** What a column called just "Name" holds. */
const NAME_FIELD: Record<ImportKind, ImportField> = {
  assets: 'name',
  accounts: 'accountName',
  locations: 'locationName',
};

/** The field of each column, by position. No field gets two columns. */
export function matchHeaders(headers: string[], kind: ImportKind): (ImportField | null)[] {
  const keys = headers.map(headerKey);
  const fields: (ImportField | null)[] = headers.map(() => null);
  for (const field of FIELDS_OF[kind]) {
    const key = keysOf(field, kind).find((candidate) => keys.includes(candidate));
    if (key !== undefined) fields[keys.indexOf(key)] = field;
  }
  return fields;
}

function keysOf(field: ImportField, kind: ImportKind): string[] {
  const keys = KEYS.get(field) ?? [];
  return field === NAME_FIELD[kind] ? [...keys, 'name'] : keys;
}
