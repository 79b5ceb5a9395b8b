const CONTROL_CHARACTERS = /\p{Cc}/gu;
const SYMBOLOGY_PREFIX = /^\][A-Z][0-9]/;
const UPC_A_READ_AS_EAN_13 = /^0\d{12}$/;
const LONGEST_SHOWN = 64;

/**
 * What two codes must share to be the same code. Scanners and phones add different things
 * around one barcode's content, and this takes them off.
 */
export function codeKey(code: string): string {
  const printed = code.replace(CONTROL_CHARACTERS, '').trim().toUpperCase();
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
