export function photoNounOf(of: {
  scanId?: string | null;
  serviceRecordId?: string | null;
}): string {
  if (of.scanId) return 'Fault photo';
  return of.serviceRecordId ? 'Service photo' : 'Photo';
}
