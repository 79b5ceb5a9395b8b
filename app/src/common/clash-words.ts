import { wordsFor } from '@tracking/domain/field-words';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';

/** A field that the user and someone else have both changed, each to another value. */
export interface Clash {
  field: string;
  /** The other person's value, ready to stand in a sentence. Null when they cleared the field. */
  theirs: string | null;
}

// Notes can be far longer, and would push Save off a phone's screen.
const LONGEST_QUOTE = 200;

const NOUNS: Record<string, string> = {
  locationId: 'location',
  serial: 'serial number',
  lat: 'pin',
  lng: 'pin',
};

/** What a field is called inside a sentence, such as "purchase date". */
export function fieldNoun(field: string, extraFields: ExtraField[] = []): string {
  const names = Object.fromEntries(extraFields.map(({ id, name }) => [id, name]));
  return NOUNS[field] ?? wordsFor(field, names).label.toLowerCase();
}

/** What a control holds, in quotes. Null when it is blank. */
export function quoted(value: string | number | boolean | null | undefined): string | null {
  const text = String(value ?? '').trim();
  if (text === '') return null;
  return text.length > LONGEST_QUOTE ? `“${text.slice(0, LONGEST_QUOTE)}…”` : `“${text}”`;
}

/** "Someone else changed the name to “Urn” and cleared the cost." */
export function describeClashes(clashes: Clash[]): string {
  const phrases = clashes.map(({ field, theirs }) =>
    theirs === null
      ? `cleared the ${fieldNoun(field)}`
      : `changed the ${fieldNoun(field)} to ${theirs}`,
  );
  // A pin is two fields, and is named once.
  return `Someone else ${[...new Set(phrases)].join(' and ')}.`;
}
