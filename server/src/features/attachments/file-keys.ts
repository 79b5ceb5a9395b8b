import type { Attachments } from '../../db/tables.ts';
import { extensionOf, isPicture } from './file-types.ts';

export type FileOwner = Pick<Attachments, 'companyId' | 'id' | 'sentHash' | 'contentType'>;

export function fileKeyOf(attachment: FileOwner): string {
  return stemOf(attachment) + extensionOf(attachment.contentType);
}

export function thumbnailKeyOf(attachment: FileOwner): string {
  return `${stemOf(attachment)}.thumbnail.jpg`;
}

export function allKeysOf(attachment: FileOwner): string[] {
  const keys = [fileKeyOf(attachment)];
  if (isPicture(attachment.contentType)) keys.push(thumbnailKeyOf(attachment));
  return keys;
}

/** With the hash in it, a key never stands for two files, even if a restore frees its id. */
function stemOf({ companyId, id, sentHash }: FileOwner): string {
  return `${companyId}/${id}.${sentHash.slice(0, 16)}`;
}
