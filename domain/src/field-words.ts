import { describeRates } from './dated-rates.ts';
import { DELETE_REASONS } from './delete-reasons.ts';
import { DISTANCE_UNIT_NAMES, formatRadius, type DistanceUnit } from './distance.ts';
import { extraFieldIdIn } from './extra-values.ts';
import { GRANTS } from './member-words.ts';
import { formatDate } from './formats.ts';
import { formatMoney } from './money.ts';
import { formatMonth } from './month.ts';
import { formatPercent } from './percent.ts';
import { ACCOUNT_FIELDS, ASSET_FIELDS, LOCATION_FIELDS, type FieldKind } from './record-fields.ts';
import type { LoggedChange } from './schemas/history.ts';
import type { DatedRate } from './schemas/location.ts';
import { countOf } from './text.ts';

export interface Reader {
  currency: string;
  distanceUnit: DistanceUnit;
  /** Without one, the device's own is used. */
  locale?: string;
}

type Context = Reader & Pick<LoggedChange, 'names'>;

interface FieldWords {
  label: string;
  describe?: (value: unknown, context: Context) => string;
  /** What null reads as. */
  unset?: string;
}

const allowed = either('Allowed', 'Not allowed');

const WORDS_BY_KIND: Record<FieldKind, Omit<FieldWords, 'label'>> = {
  text: {},
  identifier: {},
  date: { describe: date, unset: 'Unknown' },
  money: { describe: money, unset: 'Unknown' },
  years: { describe: counted('year'), unset: 'Unknown' },
  percent: { describe: percent, unset: 'Not set' },
  degrees: {},
  yesNo: { describe: either('Yes', 'No') },
};

const RECORD_FIELDS = Object.entries({ ...ASSET_FIELDS, ...ACCOUNT_FIELDS, ...LOCATION_FIELDS });

const FIELDS: Record<string, FieldWords> = {
  ...Object.fromEntries(
    RECORD_FIELDS.map(([field, { label, kind }]) => [field, { label, ...WORDS_BY_KIND[kind] }]),
  ),
  working: { label: 'Condition', describe: either('Working', 'Non-working') },
  useTaxPaid: { label: 'Use tax', describe: either('Paid', 'Not paid') },
  active: { label: 'Status', describe: either('Active', 'Deactivated') },

  useTaxRates: { label: 'Rates by date', describe: rates },
  datedRates: { label: 'Use-tax rates with a date', describe: rates },

  locationId: { label: 'Assigned to', describe: recordName },
  dismissedVisit: { label: 'Was seen on a visit to' },
  movedTo: { label: 'Backdated move to' },
  redatedMoveTo: { label: 'Move to' },
  removedMoveTo: { label: 'Move to' },
  correctedTo: { label: 'Was all along at' },
  installedOn: { label: 'Install date', describe: date, unset: 'Unknown' },
  moveDate: { label: 'Date of the move', describe: date },
  movedOn: { label: 'Date of the move', describe: date },
  useTaxPaidOn: { label: 'Paid on', describe: date },
  useTaxCents: { label: 'Amount paid', describe: money },
  useTaxSettledOn: { label: 'Use tax settled on', describe: date },
  useTaxSettledCents: { label: 'Amount settled', describe: money },
  deleteReason: { label: 'Reason', describe: deleteReason },
  disposedOn: { label: 'Disposal date', describe: date },
  proceedsCents: { label: 'Proceeds', describe: money, unset: 'Not given' },
  deleteNote: { label: 'Note' },
  dismissedFind: { label: 'Scanned code' },

  lastServicedOn: { label: 'Last serviced', describe: date, unset: 'Never' },
  correctedServiceOn: { label: 'Record of', describe: date },
  serviceKind: { label: 'Work', describe: capitalised },
  servicedOn: { label: 'Done on', describe: date },
  serviceNote: { label: 'Note' },
  serviceCostCents: { label: 'Service cost', describe: money, unset: 'Not given' },
  workingAgain: { label: 'Working again', describe: either('Yes', 'No') },
  serviceIntervalDays: { label: 'Service interval', describe: counted('day') },

  task: { label: 'Task' },
  taskPerson: { label: 'Person' },
  taskDueOn: { label: 'Due on', describe: date },
  taskNote: { label: 'Note' },
  failureReason: { label: 'Reason' },
  revenueMonth: { label: 'Month', describe: month },
  monthRevenueCents: { label: 'Revenue', describe: money, unset: 'No figure' },
  keptUntil: { label: 'Kept until', describe: date, unset: 'Not kept' },
  keptNote: { label: 'Why it is kept' },

  accountId: { label: 'Account', describe: recordName },
  driverId: { label: 'Driver', describe: recordName },
  pin: { label: 'Pin' },
  undoneImport: { label: 'Undone import' },
  importedFile: { label: 'File' },
  importedMonths: { label: 'Months' },
  mergedInto: { label: 'Merged into' },

  icon: { label: 'Icon', describe: capitalised },
  recordType: { label: 'Field of', describe: capitalised },
  type: { label: 'Type', describe: capitalised },
  options: { label: 'Choices' },
  forEveryone: { label: 'Shown to everyone', describe: either('Yes', 'No') },

  role: { label: 'Role', describe: (role) => (role === 'admin' ? 'Administrator' : 'Member') },
  ...Object.fromEntries(GRANTS.map(({ grant, label }) => [grant, { label, describe: allowed }])),
  wantsDigest: { label: 'Weekly digest', describe: either('On', 'Off') },
  wantsFaultMail: { label: 'Mail about faults', describe: either('On', 'Off') },
  inviteLink: { label: 'Invite link', describe: capitalised },
  password: { label: 'Password', describe: capitalised },

  scanIntervalDays: { label: 'Scan interval', describe: counted('day') },
  radiusMeters: { label: 'Radius', describe: radius },
  distanceUnit: {
    label: 'Distances',
    describe: (unit) => DISTANCE_UNIT_NAMES[unit as DistanceUnit],
  },
  targetReturnPercent: { label: 'Target return', describe: percent },
  timeZone: { label: 'Time zone', describe: (zone) => String(zone).replace(/_/g, ' ') },
  currency: { label: 'Currency' },
  loanTerms: { label: 'Loan terms' },
  receiptNumber: { label: 'Receipt' },
  voidReason: { label: 'Reason' },
  iosInstallUrl: { label: 'iPhone install link' },
  androidInstallUrl: { label: 'Android install link' },
  dismissedTag: { label: 'Code' },
  removedFile: { label: 'File' },
  issuedCodes: { label: 'Codes' },
  filedYear: { label: 'Year' },
  reopenedYear: { label: 'Year' },
  restoredTo: { label: 'Back to', describe: wallClockTime },
};

/** In the order in which a change's lines are shown. */
export const FIELD_ORDER = [
  'name',
  'code',
  'email',
  'active',
  'locationId',
  'accountId',
  ...Object.keys(FIELDS),
];

export function wordsFor(field: string, names: LoggedChange['names'] = {}): FieldWords {
  const extraFieldId = extraFieldIdIn(field);
  if (extraFieldId !== null) return { label: names[extraFieldId] ?? 'Extra field' };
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

function recordName(id: unknown, { names }: Context): string {
  return names[String(id)] ?? 'Unknown';
}

function money(cents: unknown, { currency, locale }: Context): string {
  return formatMoney(Number(cents), currency, locale);
}

function percent(value: unknown, { locale }: Context): string {
  return formatPercent(Number(value), locale);
}

function rates(value: unknown, { locale }: Context): string {
  return describeRates(value as DatedRate[], locale);
}

function radius(meters: unknown, { distanceUnit, locale }: Context): string {
  return formatRadius(Number(meters), distanceUnit, locale);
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
  return formatDate(String(value), locale);
}

function month(value: unknown, { locale }: Context): string {
  return formatMonth(String(value), locale);
}

function capitalised(value: unknown): string {
  const words = String(value);
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
