import { fontHas } from '../../../pdf/fonts.ts';

/**
 * A name on one line, without the signs that the font lacks, such as emoji. If the font lacks
 * letters or digits of it, nothing is left: no name is better than a row of boxes or half a name.
 */
export function printableName(name: string): string {
  const characters = Array.from(name.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '));
  const essential = characters.filter((character) => /[\p{L}\p{N}]/u.test(character));
  return essential.every(fontHas) ? characters.filter(fontHas).join('').trim() : '';
}

/** Control characters have no part in matching a code, and no shape to print. */
export function printableCode(code: string): string {
  return code.replace(/\p{Cc}/gu, '');
}
