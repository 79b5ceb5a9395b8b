const CONTROL_CHARACTERS = /\p{Cc}/gu;
const SYMBOLOGY_PREFIX = /^\][A-Z][0-9]/;
const UPC_A_READ_AS_EAN_13 = /^0\d{12}$/;

/**
 * What two codes must share to be the same code. Scanners and phones add different things
 * around one barcode's content, and this takes them off.
 */
export function codeKey(code: string): string {
  const printed = code.replace(CONTROL_CHARACTERS, '').trim().toUpperCase();
  const content = printed.replace(SYMBOLOGY_PREFIX, '').trim();
  return UPC_A_READ_AS_EAN_13.test(content) ? content.slice(1) : content;
}
