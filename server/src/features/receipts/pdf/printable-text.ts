import { fontHas } from '../../../pdf/fonts.ts';

/** Stands where the font lacks characters, so that nobody takes half a name for the whole. */
export const GAP = '[…]';

const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const SPACING = /[\s\p{Cc}]+/gu;
const GAPS_IN_A_ROW = /\[…\](?: ?\[…\])+/g;
// pdfkit takes many seconds to wrap one word of thousands of characters.
const ENDLESS_WORD = /\S{250}(?=\S)/gu;

export function printableLine(text: string): string {
  const line = text.normalize('NFC').replace(INVISIBLE, '').replace(SPACING, ' ').trim();
  return Array.from(line, (character) => (fontHas(character) ? character : GAP))
    .join('')
    .replace(GAPS_IN_A_ROW, GAP)
    .replace(ENDLESS_WORD, '$& ');
}

/** Keeps the line breaks, but never more than one blank line in a row. */
export function printableParagraphs(text: string): string {
  const lines = text.split(LINE_BREAK).map(printableLine);
  return lines.join('\n').replace(/\n{3,}/g, '\n\n');
}
