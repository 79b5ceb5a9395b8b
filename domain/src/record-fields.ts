import { can, type Action } from './permissions.ts';
import type { AccountFields } from './schemas/account.ts';
import type { AssetFields } from './schemas/asset.ts';
import type { LocationFields } from './schemas/location.ts';
import type { Grants } from './schemas/member.ts';

/** Decides how a value is read from a file, exported, and worded in the change log. */
export type FieldKind =
  | 'text'
  /** Text such as a serial, whose digits a spreadsheet may have damaged. */
  | 'identifier'
  | 'date'
  | 'money'
  | 'years'
  | 'percent'
  | 'degrees'
  | 'yesNo';

export interface FieldDescription {
  label: string;
  kind: FieldKind;
  /** What a member must be allowed in order to see it. Without one, every member does. */
  permission?: Action;
}

// The fields that people fill in, in the order of a file's columns. Their rules are in `schemas/`.

export const ASSET_FIELDS = {
  code: { label: 'Code', kind: 'identifier' },
  name: { label: 'Name', kind: 'text' },
  category: { label: 'Category', kind: 'text' },
  make: { label: 'Make', kind: 'text' },
  model: { label: 'Model', kind: 'text' },
  serial: { label: 'Serial', kind: 'identifier' },
  purchaseDate: { label: 'Purchase date', kind: 'date' },
  costCents: { label: 'Cost', kind: 'money', permission: 'seeCost' },
  salvageCents: { label: 'Salvage value', kind: 'money', permission: 'seeCost' },
  usefulLifeYears: { label: 'Useful life', kind: 'years' },
  warrantyEndsOn: { label: 'Warranty end', kind: 'date' },
  working: { label: 'Working', kind: 'yesNo' },
  useTaxPaid: { label: 'Use tax paid', kind: 'yesNo', permission: 'viewReports' },
  notes: { label: 'Notes', kind: 'text' },
} satisfies Record<Exclude<keyof AssetFields, 'locationId' | 'extra'>, FieldDescription>;

export const ACCOUNT_FIELDS = {
  customerNumber: { label: 'Customer number', kind: 'identifier' },
  annualRevenueCents: { label: 'Annual revenue', kind: 'money', permission: 'seeRevenue' },
  contactName: { label: 'Contact', kind: 'text' },
  phone: { label: 'Phone', kind: 'identifier' },
  email: { label: 'E-mail', kind: 'text' },
  notes: { label: 'Notes', kind: 'text' },
  agreementNumber: { label: 'Agreement number', kind: 'identifier' },
  agreementStartsOn: { label: 'Agreement start', kind: 'date' },
  agreementEndsOn: { label: 'Agreement end', kind: 'date' },
  monthlyMinimumCents: { label: 'Monthly minimum', kind: 'money', permission: 'seeRevenue' },
} satisfies Record<Exclude<keyof AccountFields, 'name' | 'extra'>, FieldDescription>;

export const LOCATION_FIELDS = {
  address: { label: 'Address', kind: 'text' },
  city: { label: 'City', kind: 'text' },
  county: { label: 'County', kind: 'text' },
  state: { label: 'State', kind: 'text' },
  postalCode: { label: 'Postal code', kind: 'identifier' },
  contactName: { label: 'Contact', kind: 'text' },
  phone: { label: 'Phone', kind: 'identifier' },
  email: { label: 'E-mail', kind: 'text' },
  route: { label: 'Route', kind: 'text' },
  notes: { label: 'Notes', kind: 'text' },
  lat: { label: 'Latitude', kind: 'degrees' },
  lng: { label: 'Longitude', kind: 'degrees' },
  isVehicle: { label: 'Vehicle', kind: 'yesNo' },
  useTaxRate: { label: 'Use-tax rate', kind: 'percent', permission: 'viewReports' },
} satisfies Record<Exclude<keyof LocationFields, 'name' | 'accountId'>, FieldDescription>;

/** `Object.keys`, with the type of the keys kept. */
export function fieldNames<Name extends string>(fields: Record<Name, unknown>): Name[] {
  const names: Name[] = [];
  for (const name in fields) names.push(name);
  return names;
}

export function fieldsVisibleTo<Name extends string>(
  member: Grants,
  fields: Record<Name, FieldDescription>,
): Name[] {
  return fieldNames(fields).filter((name) => {
    const { permission } = fields[name];
    return permission === undefined || can(member, permission);
  });
}
