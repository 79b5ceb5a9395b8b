import { hash } from 'node:crypto';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';

/** What `choices.placeMatches` calls an account or a location that the company lacks. */
function placeKeyOf(accountName: string | null, locationName: string | null): string {
  return hash('sha1', JSON.stringify([nameKey(accountName ?? ''), nameKey(locationName ?? '')]));
}

/** Counts one more row that names an unknown account or location, and gives its key. */
export function noteUnknownPlace(
  { unknownPlaces }: ImportContext,
  accountName: string | null,
  locationName: string | null,
): string {
  const key = placeKeyOf(accountName, locationName);
  const missing = locationName === null ? 'account' : 'location';

  const entry = unknownPlaces.get(key) ?? { key, missing, accountName, locationName, rowCount: 0 };
  entry.rowCount += 1;
  unknownPlaces.set(key, entry);
  return key;
}

/** Remembers the name, so that the preview can look for others like it, and gives its key. */
export function noteUnknownAccount(
  { unknownAccounts }: ImportContext,
  { row }: ListRow,
  name: string,
): string {
  const key = placeKeyOf(name, null);
  if (!unknownAccounts.has(key)) unknownAccounts.set(key, { name, row });
  return key;
}

export function noteUnknownLocation(
  { unknownLocations }: ImportContext,
  { row }: ListRow,
  account: { id: string; name: string } | null,
  name: string,
): void {
  const key = placeKeyOf(account?.name ?? null, name);
  const accountId = account?.id ?? null;
  if (!unknownLocations.has(key)) unknownLocations.set(key, { name, row, accountId });
}
