/** Stands in for the account's name where a location is the company's own. */
export const STORAGE = 'Storage';

/** What an account's first location is called when nobody names it. */
export const FIRST_LOCATION_NAME = 'Main location';

/** "Harbor Café · Kitchen" or "Storage · Depot", but never "Storage · Storage". */
export function fullPlaceName(accountName: string | null, locationName: string): string {
  if (accountName === null && locationName === STORAGE) return STORAGE;
  return `${accountName ?? STORAGE} · ${locationName}`;
}
