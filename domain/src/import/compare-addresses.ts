import type { AddressParts } from '../address.ts';
import { nameKey } from '../text.ts';

const PARTS = ['address', 'city', 'state', 'postalCode'] as const;

const ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    saint: 'st',
    road: 'rd',
    avenue: 'ave',
    boulevard: 'blvd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    place: 'pl',
    highway: 'hwy',
    parkway: 'pkwy',
    suite: 'ste',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

export function hasAddress(parts: AddressParts): boolean {
  return PARTS.some((part) => parts[part]);
}

/** Whether two addresses are one site. It is unknown when they have too few parts in common. */
export function compareAddresses(
  one: AddressParts,
  other: AddressParts,
): 'same' | 'different' | 'unknown' {
  if (isWrittenInOneCell(one, other) || isWrittenInOneCell(other, one)) return 'same';
  const shared = PARTS.filter((part) => one[part] && other[part]);
  if (shared.some((part) => keyOf(one, part) !== keyOf(other, part))) return 'different';

  const onlyOneHasStreet = Boolean(one.address) !== Boolean(other.address);
  return shared.length === 0 || onlyOneHasStreet ? 'unknown' : 'same';
}

/** What two ways to write one address share, so that it is compared with only a few others. */
export function streetStart({ address }: AddressParts): string {
  return plainWords(address ?? '')
    .split(' ', 2)
    .join(' ');
}

/** "12 Main St, Dover NJ" is the address whose street, city and state are given apart. */
function isWrittenInOneCell(whole: AddressParts, split: AddressParts): boolean {
  if (!whole.address || whole.city || !split.address || !split.city) return false;
  const start = plainWords(`${split.address} ${split.city}`);
  return `${plainWords(whole.address)} `.startsWith(`${start} `);
}

function keyOf(parts: AddressParts, part: keyof AddressParts): string {
  const text = parts[part] ?? '';
  if (part !== 'postalCode') return plainWords(text);
  // A ZIP code may have lost its leading zero, or have four more digits.
  return plainWords(text.replace(/^0*(\d{3,5})(-\d{4})?$/, '$1')).replaceAll(' ', '');
}

function plainWords(text: string): string {
  const words = nameKey(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join(' ');
}
