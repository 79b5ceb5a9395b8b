import { fullPlaceName } from '@tracking/domain/place-name';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { isUnderWarranty } from '@tracking/domain/service';
import { dateIn } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { inlineName, inlineNote, sanitizeCode } from '../../jobs/mail-text.ts';
import type { Mail } from '../../services.ts';

const MOST_LISTED = 20;

export interface Fault extends Pick<
  AssetWithStatus,
  'id' | 'name' | 'code' | 'warrantyEndsOn' | 'locationName' | 'accountName'
> {
  reportedBy: string | null;
  note: string | null;
}

interface Context {
  write: Pick<Write, 'company' | 'now'>;
  publicUrl: string;
}

/** Short lines, and each link on a line of its own: it is read on a phone. */
export function faultMail(faults: Fault[], context: Context): Omit<Mail, 'to'> {
  const paragraphs = faults.slice(0, MOST_LISTED).map((fault) => describeFault(fault, context));
  if (faults.length > MOST_LISTED) paragraphs.push(`and ${faults.length - MOST_LISTED} more`);
  paragraphs.push(`To stop getting this mail:\n${context.publicUrl}/fault-mail`);
  return { subject: subjectOf(faults), text: paragraphs.join('\n\n') };
}

function subjectOf(faults: Fault[]): string {
  const [first] = faults;
  if (first === undefined || faults.length > 1) return `${faults.length} machines are non-working`;
  return `Non-working: ${assetOf(first)} at ${placeOf(first)}`;
}

function describeFault(fault: Fault, { write, publicUrl }: Context): string {
  const lines = [`${assetOf(fault)} is non-working`, `At ${placeOf(fault)}`];
  if (fault.reportedBy !== null) lines.push(`Reported by ${inlineName(fault.reportedBy)}`);
  if (fault.note !== null) lines.push(`“${inlineNote(fault.note)}”`);
  if (isUnderWarranty(fault, dateIn(write.company.timeZone, write.now))) {
    lines.push(`Under warranty until ${fault.warrantyEndsOn}`);
  }
  return [...lines, `${publicUrl}/equipment/${fault.id}`].join('\n');
}

function assetOf({ name, code }: Fault): string {
  return `${inlineName(name)} ${sanitizeCode(code)}`;
}

function placeOf({ accountName, locationName }: Fault): string {
  return fullPlaceName(accountName && inlineName(accountName), inlineName(locationName));
}
