const DIGITS = 6;

export const HIGHEST_LABEL_NUMBER = 10 ** DIGITS - 1;

/** The number follows the last hyphen, which keeps two prefixes from ever making the same code. */
export function labelCode(prefix: string, number: number): string {
  return `${prefix}-${String(number).padStart(DIGITS, '0')}`;
}

/** The company's initials, as far as a prefix can hold them. */
export function suggestPrefix(companyName: string): string {
  const words = companyName.normalize('NFD').toUpperCase().split(/\s+/);
  const initials = words.map((word) => word.charAt(0)).filter((initial) => /[A-Z]/.test(initial));
  return initials.slice(0, 3).join('') || 'TAG';
}
