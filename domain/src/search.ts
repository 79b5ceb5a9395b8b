import type { AddressParts } from './address.ts';
import { codeKey } from './code.ts';
import { plainLetters } from './plain-letters.ts';
import type { ExtraValues } from './schemas/extra-field.ts';

type Part = string | null | undefined;
type Parts<Name extends string> = Partial<Record<Name, Part>>;

/** An index cannot find a word this short just anywhere, so it must be the start of a word. */
const SHORT_WORD = 2;

// Leading zeros stand apart, so that "42" finds KT-0042. So does each letter of other scripts, as
// some have no spaces.
const WORDS = /[a-z]+|0+|\d+|[\p{L}\p{N}]/gu;

/** Its letters and digits alone, so that "AX-2024 00917" is "ax202400917". */
export function searchText(text: string): string {
  return plainLetters(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** What a record's search text must contain, all of it and in any order, for a query to find it. */
export function searchWords(query: string): string[] {
  // `codeKey` takes off what a USB scanner types around a code.
  const typed = query.split(/\s+/).map(codeKey);
  const words = typed.map(searchText).filter((word) => word !== '');
  // No search text holds punctuation, so a query of nothing else finds nothing.
  if (words.length === 0 && query.trim() !== '') return ['?'];
  return [...new Set(words)].map((word) => (isShort(word) ? ` ${word}` : word));
}

export function matchesSearch(text: string, query: string): boolean {
  return searchWords(query).every((word) => text.includes(word));
}

/** An asset is also found by the search text of its location and its account. */
export function assetSearchText(
  asset: Parts<'name' | 'code' | 'serial' | 'make' | 'model' | 'category'>,
): string {
  const { name, code, serial, make, model, category } = asset;
  return searchTextOf([name, code, serial, make, model, category]);
}

/** A location is also found by the search text of its account. */
export function locationSearchText(location: AddressParts & Parts<'name' | 'county'>): string {
  const { name, address, city, county, state, postalCode } = location;
  return searchTextOf([name, address, city, county, state, postalCode]);
}

export function accountSearchText(account: Parts<'name' | 'customerNumber'>): string {
  return searchTextOf([account.name, account.customerNumber]);
}

/** Finds an account or a location, but not its assets, whose codes a phone number would drown. */
export function contactSearchText(contact: Parts<'contactName' | 'phone' | 'email'>): string {
  return searchTextOf([contact.contactName, contact.phone, contact.email]);
}

/** By field, so that a search can leave out the fields that a member may not see. */
export function extraSearchTexts(extra: ExtraValues = {}): Record<string, string> {
  const entries = Object.entries(extra);
  return Object.fromEntries(entries.map(([id, value]) => [id, searchTextOf([String(value)])]));
}

/**
 * Each part's `searchText`, and then how its later words start: "Harbor Cafe 12" gives
 * " harborcafe12 ca 12". Each has a space before it, so two search texts can be joined.
 */
export function searchTextOf(parts: Part[]): string {
  const pieces = parts.flatMap((part) => (part ? piecesOf(part) : []));
  return [...new Set(pieces)].map((piece) => ` ${piece}`).join('');
}

function piecesOf(part: string): string[] {
  const words = plainLetters(part).match(WORDS) ?? [];
  // A start runs on into the next word, so that "a2" finds "Fetco A-2".
  const starts = words.map((word, index) => startOf(word + (words[index + 1] ?? '')));
  return [words.join(''), ...starts.slice(1)];
}

function startOf(text: string): string {
  return Array.from(text).slice(0, SHORT_WORD).join('');
}

function isShort(word: string): boolean {
  return startOf(word) === word;
}
