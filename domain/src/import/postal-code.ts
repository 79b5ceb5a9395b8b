import { nameKey } from '../text.ts';

/** The places whose ZIP codes start with a zero. */
const ZERO_STATES = new Set(
  [
    ['ct', 'connecticut'],
    ['ma', 'massachusetts'],
    ['me', 'maine'],
    ['nh', 'new hampshire'],
    ['nj', 'new jersey'],
    ['pr', 'puerto rico'],
    ['ri', 'rhode island'],
    ['vt', 'vermont'],
    ['vi'],
  ].flat(),
);

/** Spreadsheets turn 07801 into 7801. The state tells that from another country's code. */
export function withLeadingZeros(postalCode: string, state: string): string {
  const hasLostZeros = /^\d{3,4}$/.test(postalCode) && ZERO_STATES.has(nameKey(state));
  return hasLostZeros ? postalCode.padStart(5, '0') : postalCode;
}
