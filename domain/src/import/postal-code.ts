import { nameKey } from '../text.ts';

/** The places whose ZIP codes start with a zero. */
const ZERO_STATES = new Set(
  'ct, connecticut, ma, massachusetts, me, maine, nh, new hampshire, nj, new jersey, pr, puerto rico, ri, rhode island, vt, vermont, vi'.split(
    ', ',
  ),
);

/** A spreadsheet makes 7801 of 07801. The state tells it from another country's four digits. */
export function withLeadingZeros(postalCode: string, state: string): string {
  const hasLostZeros = /^\d{3,4}$/.test(postalCode) && ZERO_STATES.has(nameKey(state));
  return hasLostZeros ? postalCode.padStart(5, '0') : postalCode;
}
