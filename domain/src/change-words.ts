import { formatDistance, metersBetween, type DistanceUnit, type Point } from './distance.ts';
import { describeValue, FIELD_ORDER, wordsFor, type Reader } from './field-words.ts';
import { formatPin } from './pin-text.ts';
import type { ChangeAction, LoggedChange, RecordType } from './schemas/history.ts';

/** One line of a change, in words. A new record's lines have no `from`. */
export interface ChangeLine {
  label: string;
  from?: string;
  to: string;
}

type FieldChange = LoggedChange['fields'][string];

/** A new record's field gets no line when it has its default value. */
const DEFAULTS: Record<string, unknown> = {
  active: true,
  working: true,
  salvageCents: 0,
  useTaxPaid: false,
  isVehicle: false,
  forEveryone: false,
  canModifyAssets: false,
  canAddLocations: false,
  canEdit: false,
  canMove: false,
  canService: false,
  canViewReports: false,
  workingAgain: false,
};

const RECORD_NOUNS: Record<RecordType, string> = {
  asset: 'asset',
  account: 'account',
  location: 'location',
  route: 'route',
  category: 'category',
  field: 'extra field',
  member: 'user',
  company: 'settings',
};

export function authorOf({ memberName }: LoggedChange): string {
  return memberName ?? 'Server operator';
}

export function describeAction({ action, recordType, fields }: LoggedChange): string {
  if (action === 'created' && recordType === 'member') return 'Invited user';
  if (action === 'created' && recordType === 'company') return 'Created company';
  if (action === 'restored' && recordType === 'company') return 'Restored server from a backup';
  if (action === 'edited' && fields.locationId) return 'Moved asset';
  if (action === 'merged' && recordType === 'asset') return 'Moved by a merge';

  const noun = RECORD_NOUNS[recordType];
  const words: Record<ChangeAction, string> = {
    created: `Added ${noun}`,
    edited: `Changed ${noun}`,
    deleted: `Deleted ${noun}`,
    restored: `Restored ${noun}`,
    merged: `Merged ${noun}`,
    acceptedInvite: 'Accepted invite',
    renewedInvite: 'Renewed invite',
    setPassword: 'Set new password',
    dismissedTag: 'Dismissed unknown tag',
    voidedReceipt: 'Voided receipt',
    dismissedFind: 'Kept found asset written off',
    dismissedVisit: 'Said that the record is right',
    issuedCodes: 'Made new codes for labels',
    filedYear: 'Marked tax year as filed',
    reopenedYear: 'Reopened tax year',
    backdatedMove: 'Moved asset',
    redatedMove: 'Changed date of move',
    removedMove: 'Removed move',
    undidImport: 'Undid import',
    importedRevenue: 'Imported revenue',
    correctedLocation: 'Corrected location',
    addedTask: 'Added task',
    changedTask: 'Changed task',
    closedTask: 'Marked task as done',
    cancelledTask: 'Cancelled task',
    reopenedTask: 'Asked again for task',
    failedTask: 'Could not do task',
    loggedService: 'Logged service',
    correctedService: 'Corrected service record',
    typedRevenue: 'Changed a month’s revenue',
    removedFile: 'Removed photo or document',
    removedService: 'Removed service record',
  };
  return words[action];
}

export function describeChange(
  change: Pick<LoggedChange, 'action' | 'fields' | 'names'>,
  reader: Reader,
): ChangeLine[] {
  // `deletedAt` would only repeat the time of the change.
  const { deletedAt, lat, lng, ...fields } = change.fields;
  if (lat || lng) fields.pin = pinChange(lat, lng, reader.distanceUnit);
  const context = { ...reader, names: change.names };
  const lines: ChangeLine[] = [];

  // A field that has no words yet is still shown, last: a log must hide nothing.
  for (const name of new Set([...FIELD_ORDER, ...Object.keys(fields)])) {
    const field = fields[name];
    if (field === undefined) continue;
    const words = wordsFor(name, change.names);
    const line = { label: words.label, to: describeValue(field.to, words, context) };

    if (change.action === 'edited' || field.from !== null) {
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
function pinChange(
  lat: FieldChange | undefined,
  lng: FieldChange | undefined,
  unit: DistanceUnit,
): FieldChange {
  const from = loggedPoint(lat?.from, lng?.from);
  const to = loggedPoint(lat?.to, lng?.to);
  const howFar = from && to ? ` (moved ${formatDistance(metersBetween(from, to), unit)})` : '';
  return { from: from && formatPin(from), to: to && formatPin(to) + howFar };
}

function loggedPoint(lat: unknown, lng: unknown): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
