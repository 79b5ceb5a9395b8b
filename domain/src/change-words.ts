import { formatDistance, metersBetween, type Point } from './distance.ts';
import { describeValue, FIELD_ORDER, wordsFor, type Reader } from './field-words.ts';
import { formatPin } from './pin-text.ts';
import type { LoggedChange } from './schemas/history.ts';

/** One line of a change, in words. A new record's lines have no `from`. */
export interface ChangeLine {
  label: string;
  from?: string;
  to: string;
}

type FieldChange = LoggedChange['fields'][string];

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
  for (const name of new Set([...FIELD_ORDER, ...Object.keys(fields)])) {
    const field = fields[name];
    if (field === undefined) continue;
    const words = wordsFor(name);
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
