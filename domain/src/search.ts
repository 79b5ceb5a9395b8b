import { plainlyTyped } from './text.ts';

const ACCENTS = /[\u0300-\u036f]/g;

type Part = string | null | undefined;

/** Text as searches compare it, so that "joe's cafe" finds "Joe’s Café". */
export function searchText(text: string): string {
  const plain = plainlyTyped(text).toLowerCase().normalize('NFD');
  return plain.replace(ACCENTS, '');
}

export function assetSearchText(asset: { name: string; code: string; serial?: Part }): string {
  return searchTextOf([asset.name, asset.code, asset.serial]);
}

export function accountSearchText(account: { name: string; customerNumber?: Part }): string {
  return searchTextOf([account.name, account.customerNumber]);
}

export function locationSearchText(location: { name: string; address?: Part }): string {
  return searchTextOf([location.name, location.address]);
}

export function memberSearchText(member: { name: Part; email: string }): string {
  return searchTextOf([member.name, member.email]);
}

/** One part a line, so that no search matches across two of them. */
function searchTextOf(parts: Part[]): string {
  return parts.flatMap((part) => (part ? searchText(part) : [])).join('\n');
}
