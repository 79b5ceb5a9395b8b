// NUL and half of a surrogate pair: PostgreSQL can hold neither.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

export function storableText(text: string): string {
  return text.replace(UNSTORABLE, '');
}

// The last is the blank Braille pattern, which Unicode counts as a symbol.
const INVISIBLE_ONLY = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Whether it shows nothing, as when it holds only zero-width spaces. */
export function looksBlank(text: string): boolean {
  return INVISIBLE_ONLY.test(text);
}

/** Without what keyboards and word processors vary: doubled or no-break spaces, quotes and dashes. */
export function plainlyTyped(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Dash}/gu, '-');
}

/** What two names of accounts, or of one account's locations, must not share. */
export function nameKey(name: string): string {
  return plainlyTyped(name).normalize('NFC').toLowerCase();
}

export function countOf(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count.toLocaleString()} ${noun}s`;
}
