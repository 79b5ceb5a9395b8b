const LONGEST_NAME = 60;
const LONGEST_CODE = 24;
const LONGEST_NOTE = 500;

// Format characters are invisible, and some turn the text after them around.
const SPACING = /[\s\p{Cc}\p{Cf}]+/gu;
const NOT_PLAIN = /[^\p{L}\p{Nd}-]/gu;

/** A name that staff typed, kept to a part of one line. */
export function inlineName(name: string | null): string {
  return cutShort(onOneLine(name ?? ''), LONGEST_NAME);
}

/** A note that staff typed, kept to one line, so that it cannot pass for the mail's own words. */
export function inlineNote(note: string): string {
  return cutShort(onOneLine(note), LONGEST_NOTE);
}

/** Anyone can print a sticker. With no dot, colon, @ or space, its text makes no link or line. */
export function sanitizeCode(code: string): string {
  return cutShort(code.trim().replace(NOT_PLAIN, '_'), LONGEST_CODE);
}

function onOneLine(text: string): string {
  return text.replace(SPACING, ' ').trim();
}

function cutShort(text: string, longest: number): string {
  const characters = Array.from(text);
  return characters.length > longest ? `${characters.slice(0, longest).join('')}…` : text;
}
