import { formatDistance, metersBetween, type Point } from './distance.ts';
import { formatMoney } from './money.ts';
import { formatPercent } from './percent.ts';
import { formatPin } from './pin-text.ts';
import type { LoggedChange } from './schemas/history.ts';
import { countOf } from './text.ts';

/** One line of a change, in words. A new record's lines have no `from`. */
export interface ChangeLine {
  label: string;
  from?: string;
  to: string;
}

export interface Reader {
  currency: string;
  /** Without one, the device's own is used. */
  locale?: string;
}

type Context = Reader & Pick<LoggedChange, 'names'>;

type FieldChange = LoggedChange['fields'][string];

interface FieldWords {
  label: string;
  describe?: (value: unknown, context: Context) => string;
  /** What null reads as. */
  unset?: string;
  /** It tells what was done, and is no field that had a value before. */
  isEvent?: true;
}

const allowed = either('Allowed', 'Not allowed');

/** In the order in which the lines are shown. */
const FIELDS: Record<string, FieldWords> = {
  name: { label: 'Name' },
  code: { label: 'Code' },
  email: { label: 'E-mail' },
  active: { label: 'Status', describe: either('Active', 'Deactivated') },

  locationId: { label: 'Assigned to', describe: recordName },
  movedTo: { label: 'Backdated move to', isEvent: true },
  movedOn: { label: 'Date of the move', describe: date, isEvent: true },
  category: { label: 'Category' },
  serial: { label: 'Serial' },
  working: { label: 'Condition', describe: either('Working', 'Non-working') },
  purchaseDate: { label: 'Purchase date', describe: date, unset: 'Unknown' },
  costCents: { label: 'Cost', describe: money, unset: 'Unknown' },
  salvageCents: { label: 'Salvage value', describe: money },
  usefulLifeYears: { label: 'Useful life', describe: counted('year'), unset: 'Unknown' },
  useTaxPaid: { label: 'Use tax', describe: either('Paid', 'Not paid') },
  useTaxPaidOn: { label: 'Paid on', describe: date },
  useTaxCents: { label: 'Amount paid', describe: money },
  deleteReason: { label: 'Reason', describe: deleteReason },
  disposedOn: { label: 'Disposal date', describe: date },
  proceedsCents: { label: 'Proceeds', describe: money, unset: 'Not given' },

  customerNumber: { label: 'Customer number' },
  annualRevenueCents: { label: 'Annual revenue', describe: money, unset: 'Unknown' },

  accountId: { label: 'Account', describe: recordName },
  isVehicle: { label: 'Vehicle', describe: either('Yes', 'No') },
  address: { label: 'Address' },
  route: { label: 'Route' },
  notes: { label: 'Notes' },
  pin: { label: 'Pin' },
  useTaxRate: { label: 'Use-tax rate', describe: percent, unset: 'Not set' },

  role: { label: 'Role', describe: (role) => (role === 'admin' ? 'Administrator' : 'Member') },
  canModifyAssets: { label: 'Modify assets', describe: allowed },
  canAddLocations: { label: 'Add locations', describe: allowed },
  canEdit: { label: 'Edit accounts', describe: allowed },
  wantsDigest: { label: 'Weekly digest', describe: either('On', 'Off') },
  inviteLink: { label: 'Invite link', describe: deed, isEvent: true },
  password: { label: 'Password', describe: deed, isEvent: true },

  scanIntervalDays: { label: 'Scan interval', describe: counted('day') },
  radiusMeters: { label: 'Radius', describe: meters },
  targetReturnPercent: { label: 'Target return', describe: percent },
  timeZone: { label: 'Time zone', describe: (zone) => String(zone).replace(/_/g, ' ') },
  currency: { label: 'Currency' },
  dismissedTag: { label: 'Code', isEvent: true },
  issuedCodes: { label: 'Codes', isEvent: true },
  filedYear: { label: 'Year', isEvent: true },
  reopenedYear: { label: 'Year', isEvent: true },
  restoredTo: { label: 'Back to', isEvent: true },
};

/** What a new record has unless someone says otherwise, which is not worth a line. */
const DEFAULTS: Record<string, unknown> = {
  active: true,
  working: true,
  salvageCents: 0,
  useTaxPaid: false,
  isVehicle: false,
  canModifyAssets: false,
  canAddLocations: false,
  canEdit: false,
};

export function describeChange(
  change: Pick<LoggedChange, 'action' | 'fields' | 'names'>,
  reader: Reader,
): ChangeLine[] {
  // The time of a deletion is the change's own.
  const { deletedAt, lat, lng, ...fields } = change.fields;
  if (lat || lng) fields.pin = pinChange(lat, lng);
  const context = { ...reader, names: change.names };
  const replacesValues = change.action === 'edited' || change.action === 'restored';
  const lines: ChangeLine[] = [];

  // A field that has no words yet is still shown, last: a log must hide nothing.
  for (const name of new Set([...Object.keys(FIELDS), ...Object.keys(fields)])) {
    const field = fields[name];
    if (field === undefined) continue;
    const words = FIELDS[name] ?? { label: capitalised(name.replace(/[A-Z]/g, ' $&')) };
    const line = { label: words.label, to: describeValue(field.to, words, context) };

    if (replacesValues && !words.isEvent) {
      lines.push({ ...line, from: describeValue(field.from, words, context) });
    } else if (field.to !== DEFAULTS[name]) {
      lines.push(line);
    }
  }
  return lines;
}

export function changeLineText({ label, from, to }: ChangeLine): string {
  return from === undefined ? `${label}: ${to}` : `${label}: ${from} → ${to}`;
}

/** Latitude and longitude read as one pin, with how far it moved. */
function pinChange(lat: FieldChange | undefined, lng: FieldChange | undefined): FieldChange {
  const from = loggedPoint(lat?.from, lng?.from);
  const to = loggedPoint(lat?.to, lng?.to);
  const howFar = from && to ? ` (moved ${formatDistance(metersBetween(from, to))})` : '';
  return { from: from && formatPin(from), to: to && formatPin(to) + howFar };
}

function loggedPoint(lat: unknown, lng: unknown): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

function describeValue(value: unknown, words: FieldWords, context: Context): string {
  const { describe = plain, unset = 'None' } = words;
  return value === null ? unset : describe(value, context);
}

function plain(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function either(yes: string, no: string): (value: unknown) => string {
  return (value) => (value ? yes : no);
}

function counted(noun: string): (value: unknown) => string {
  return (value) => countOf(Number(value), noun);
}

function deleteReason(reason: unknown): string {
  return reason === 'mistake' ? 'Entered by mistake' : capitalised(String(reason));
}

function deed(verb: unknown): string {
  return capitalised(String(verb));
}

function recordName(id: unknown, { names }: Context): string {
  return names[String(id)] ?? 'Unknown';
}

function money(cents: unknown, { currency, locale }: Context): string {
  return formatMoney(Number(cents), currency, locale);
}

function percent(value: unknown, { locale }: Context): string {
  return formatPercent(Number(value), locale);
}

function meters(value: unknown, { locale }: Context): string {
  return `${Number(value).toLocaleString(locale)} m`;
}

function date(value: unknown, { locale }: Context): string {
  return new Date(String(value)).toLocaleDateString(locale, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
}

function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
