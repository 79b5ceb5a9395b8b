// NUL and half of a surrogate pair: PostgreSQL can hold neither.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

export function storableText(text: string): string {
  return text.replace(UNSTORABLE, '');
}

/** What two names of accounts, or of one account's locations, must not share. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function countOf(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count.toLocaleString()} ${noun}s`;
}
