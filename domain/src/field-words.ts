import { DELETE_REASONS } from './delete-reasons.ts';
import { GRANTS } from './member-words.ts';
import { calendarDateFormat } from './formats.ts';
import { formatMoney } from './money.ts';
import { formatPercent } from './percent.ts';
import type { LoggedChange } from './schemas/history.ts';
import { countOf } from './text.ts';

export interface Reader {
  currency: string;
  /** Without one, the device's own is used. */
  locale?: string;
}

type Context = Reader & Pick<LoggedChange, 'names'>;

interface FieldWords {
  label: string;
  describe?: (value: unknown, context: Context) => string;
  /** What null reads as. */
  unset?: string;
  /** It tells what was done, and is no field that had a value before. */
  isEvent?: true;
}

const allowed = either('Allowed', 'Not allowed');

const FIELDS: Record<string, FieldWords> = {
  name: { label: 'Name' },
  code: { label: 'Code' },
  email: { label: 'E-mail' },
  active: { label: 'Status', describe: either('Active', 'Deactivated') },

  locationId: { label: 'Assigned to', describe: recordName },
  dismissedVisit: { label: 'Was seen on a visit to', isEvent: true },
  movedTo: { label: 'Backdated move to', isEvent: true },
  redatedMoveTo: { label: 'Move to', isEvent: true },
  removedMoveTo: { label: 'Move to', isEvent: true },
  moveDate: { label: 'Date of the move', describe: date },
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
  deleteNote: { label: 'Note' },
  dismissedFind: { label: 'Scanned code', isEvent: true },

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
  ...Object.fromEntries(GRANTS.map(({ grant, label }) => [grant, { label, describe: allowed }])),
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
  restoredTo: { label: 'Back to', describe: wallClockTime, isEvent: true },
};

/** In the order in which a change's lines are shown. */
export const FIELD_ORDER = Object.keys(FIELDS);

export function wordsFor(field: string): FieldWords {
  return FIELDS[field] ?? { label: capitalised(field.replace(/[A-Z]/g, ' $&')) };
}

export function describeValue(value: unknown, words: FieldWords, context: Context): string {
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
  return DELETE_REASONS.find(({ value }) => value === reason)?.label ?? plain(reason);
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

/** It was logged in the company's zone, so no zone may shift it again. */
function wallClockTime(value: unknown, { locale }: Context): string {
  return new Date(`${String(value).replace(' ', 'T')}Z`).toLocaleString(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
}

function date(value: unknown, { locale }: Context): string {
  return calendarDateFormat(locale).format(new Date(String(value)));
}

function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
