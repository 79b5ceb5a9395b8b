const CONTROL_CHARACTERS = /\p{Cc}/gu;
// Zero-width spaces, direction marks, soft hyphens and the like.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const SYMBOLOGY_PREFIX = /^\][A-Z][0-9]/;
const UPC_A_READ_AS_EAN_13 = /^0\d{12}$/;
const LONGEST_SHOWN = 64;

/** A code as its sticker has it, without what a web page or a word processor slips in. */
export function plainCode(code: string): string {
  return code
    .replace(INVISIBLE, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\p{Zs}/gu, ' ')
    .trim();
}

/**
 * What two codes must share to be the same code. Scanners and phones add different things
 * around one barcode's content, and this takes them off.
 */
export function codeKey(code: string): string {
  const printed = plainCode(code.replace(CONTROL_CHARACTERS, '')).toUpperCase();
  const content = printed.replace(SYMBOLOGY_PREFIX, '').trim();
  return UPC_A_READ_AS_EAN_13.test(content) ? content.slice(1) : content;
}

/** A scanned code as a line can hold it. It may be blank, or thousands of characters long. */
export function shortCode(code: string): string {
  const characters = Array.from(code.replace(CONTROL_CHARACTERS, ' ').trim());
  if (characters.length === 0) return '(empty code)';
  const shown = characters.slice(0, LONGEST_SHOWN).join('');
  return characters.length > LONGEST_SHOWN ? `${shown}…` : shown;
}
