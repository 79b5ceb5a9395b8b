import { describeDeletion } from './delete-reasons.ts';
import { SCAN_KIND_NAMES } from './scan-words.ts';
import type { Stay } from './schemas/history.ts';
import type { TimelineEntry } from './schemas/timeline.ts';
import { SERVICE_KIND_NAMES } from './service.ts';

type Place = Pick<Stay, 'locationId' | 'locationName' | 'accountId' | 'accountName'>;

/** What happened, as both the timeline and its export tell it. */
export function titleOfEntry(entry: TimelineEntry): string {
  switch (entry.kind) {
    case 'scan':
      return SCAN_KIND_NAMES[entry.scan.kind];
    case 'stay':
      if (entry.stay.beganWithInstall) return 'Installed';
      return entry.stay.movedInAt === null ? 'Added' : 'Moved here, from the office';
    case 'mark':
      return `Marked ${entry.working ? 'working' : 'non-working'} in a form or a file`;
    case 'service':
      return SERVICE_KIND_NAMES[entry.record.kind];
    case 'receipt':
      return `${entry.receipt.voidedAt ? 'Voided receipt' : 'Receipt'} signed by ${entry.receipt.signerName}`;
    case 'file':
      return entry.attachments[0]?.contentType === 'application/pdf' ? 'Document' : 'Photo';
    case 'disposal':
      return describeDeletion(entry.deleteReason);
  }
}

/** Where the asset was assigned at the time, for the entries that say so. */
export function placeOfEntry(entry: TimelineEntry): Place | null {
  if (entry.kind === 'stay') return entry.stay;
  if (entry.kind === 'service') return entry.record;
  if (entry.kind !== 'scan' && entry.kind !== 'receipt') return null;

  const record = entry.kind === 'scan' ? entry.scan : entry.receipt;
  const { locationId, locationName, accountId, accountName } = record;
  if (locationId === null || locationName === null) return null;
  return { locationId, locationName, accountId, accountName };
}

/** What the entry says of whether the asset works. Null if nothing. */
export function workingOfEntry(entry: TimelineEntry): boolean | null {
  if (entry.kind === 'mark') return entry.working;
  if (entry.kind === 'scan') return entry.scan.kind === 'missing' ? null : entry.scan.working;
  return entry.kind === 'service' && entry.record.workingAgain ? true : null;
}
