/** A location's name alone, such as "Front counter", rarely says which customer it is. */
export function placeName(accountName: string | null, locationName: string): string {
  return accountName === null ? locationName : `${accountName} · ${locationName}`;
}
