import { fullPlaceName, STORAGE } from '@tracking/domain/place-name';

interface Owned {
  /** Null for the company's own storage. */
  accountName: string | null;
}

/** A location itself, or a record that names one. */
type Place = Owned & ({ name: string } | { locationName: string });

export function ownerName({ accountName }: Owned): string {
  return accountName ?? STORAGE;
}

/** A location as plain words: "Harbor Café · Kitchen". */
export function placeName(place: Place): string {
  const locationName = 'locationName' in place ? place.locationName : place.name;
  return fullPlaceName(place.accountName, locationName);
}
