const NUMBER = /\+?\(?\d[\d\s().-]*\d/;
const EXTENSION = /^[\s,]*(?:x|ext\.?|extension)\s*(\d+)/i;
const SHORTEST_NUMBER = 7;

/** A `tel:` link for the first number in what someone typed. Null when there is none to dial. */
export function phoneUrl(typed: string): string | null {
  const match = NUMBER.exec(typed);
  if (match === null) return null;
  const digits = match[0].replace(/[^\d+]/g, '');
  if (digits.length < SHORTEST_NUMBER) return null;

  const extension = EXTENSION.exec(typed.slice(match.index + match[0].length))?.[1];
  // A comma makes the phone pause before it dials on.
  return extension === undefined ? `tel:${digits}` : `tel:${digits},${extension}`;
}
