/** 124950 gives `1249.50`. The point is put between the digits, so nothing can be rounded. */
export function decimalOfCents(cents: number): string {
  const sign = cents < 0 ? '-' : '';
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
