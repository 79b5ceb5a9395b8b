import { nameKey } from './text.ts';

const ACCENTS = /[\u0300-\u036f]/g;
const WORDS = /[\p{L}\p{M}\p{N}]+/gu;
const FILLER_WORDS = ['the', 'and'];
const LEGAL_FORMS = ['inc', 'llc', 'ltd', 'co', 'corp', 'company', 'gmbh'];

/**
 * What look-alike names share, such as "Joe's Garage" and "Joes Garage, Inc.". The server stores
 * it, so a change here needs a migration.
 */
export function lookAlikeKey(name: string): string {
  const plain = nameKey(name).normalize('NFD').replace(ACCENTS, '').replace(/['.]/g, '');
  const words = (plain.match(WORDS) ?? []).filter((word) => !FILLER_WORDS.includes(word));
  const lastOwnWord = words.findLastIndex((word) => !LEGAL_FORMS.includes(word));
  return words.slice(0, lastOwnWord + 1).join('') || nameKey(name);
}

/** Names that differ, but probably mean the same. Equal names are refused, and need no warning. */
export function looksAlike(name: string, otherName: string): boolean {
  return nameKey(name) !== nameKey(otherName) && lookAlikeKey(name) === lookAlikeKey(otherName);
}
