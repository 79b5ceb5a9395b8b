import { fullPlaceName, STORAGE } from '@tracking/domain/place-name';

interface WithAccountName {
  /** Null for the company's own storage. */
  accountName: string | null;
}

/** A location itself, or a record that names one. */
type PlaceNames = WithAccountName & ({ name: string } | { locationName: string });

export function ownerName({ accountName }: WithAccountName): string {
  return accountName ?? STORAGE;
}

/** A location as plain words: "Harbor Café · Kitchen". */
export function placeName(place: PlaceNames): string {
  const locationName = 'locationName' in place ? place.locationName : place.name;
  return fullPlaceName(place.accountName, locationName);
}
