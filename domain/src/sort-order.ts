import { codeKey } from './code.ts';
import { plainLetters } from './plain-letters.ts';

const NUMBERS_AND_WORDS = /\d+|\p{L}+/gu;

// With the text itself after it, an order must still fit into a database's index.
const MOST_CHARACTERS = 150;

/**
 * Text whose plain byte order is the order that people expect: KT-2 before KT-10, and Éclair among
 * the Es. It is stored, so that PostgreSQL in any locale and SQLite sort alike, and from an index.
 */
export function textOrder(text: string): string {
  const parts = plainLetters(text).match(NUMBERS_AND_WORDS) ?? [];
  const order = parts.map((part) => (/^\d/.test(part) ? numberOrder(part) : part)).join(' ');
  return Array.from(order).slice(0, MOST_CHARACTERS).join('');
}

/** Like `textOrder`, but two different names never tie, so a cursor needs nothing else. */
export function nameOrder(name: string): string {
  return `${textOrder(name)}\t${name}`;
}

export function codeOrder(code: string): string {
  return nameOrder(codeKey(code));
}

/** For sorting a short list in memory. */
export function compareNames(one: string, other: string): number {
  if (one === other) return 0;
  return nameOrder(one) < nameOrder(other) ? -1 : 1;
}

/** A longer number is a larger one, so its length comes first. */
function numberOrder(digits: string): string {
  const number = digits.replace(/^0+/, '');
  return String(number.length).padStart(2, '0') + number;
}
