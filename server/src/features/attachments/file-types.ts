import type { AttachmentType } from '@tracking/domain/schemas/attachment';
import { errors } from '../../errors.ts';

interface FileType {
  /** Matches a file's first bytes, read as Latin-1. */
  start: RegExp;
  extensions: [usual: string, ...others: string[]];
}

const FILE_TYPES: Record<AttachmentType, FileType> = {
  'image/jpeg': { start: /^\xff\xd8\xff/, extensions: ['.jpg', '.jpeg'] },
  'image/png': { start: /^\x89PNG/, extensions: ['.png'] },
  'image/webp': { start: /^RIFF.{4}WEBP/s, extensions: ['.webp'] },
  'application/pdf': { start: /^\s*%PDF-/, extensions: ['.pdf'] },
};

const HEIC_START = /^.{4}ftyp(hei|hev|mif1|msf1)/s;

/** How much of a file `typeOf` needs. */
export const SIGNATURE_BYTES = 16;

export function typeOf(firstBytes: Buffer): AttachmentType {
  const start = firstBytes.toString('latin1');
  const types = Object.keys(FILE_TYPES) as AttachmentType[];
  const type = types.find((candidate) => FILE_TYPES[candidate].start.test(start));
  if (type === undefined) throw HEIC_START.test(start) ? errors.heicFile() : errors.unknownFile();
  return type;
}

export function isPicture(type: AttachmentType): boolean {
  return type !== 'application/pdf';
}

export function extensionOf(type: AttachmentType): string {
  return FILE_TYPES[type].extensions[0];
}

/** The sender's name for a file, with no folder or hidden character, and ending as its type does. */
export function fileNameOf(givenName: string | undefined, type: AttachmentType): string {
  const lastPart = givenName?.split(/[/\\]/).at(-1) ?? '';
  const visible = lastPart.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '');
  const name = visible || (isPicture(type) ? 'Photo' : 'Document');
  const hasExtension = FILE_TYPES[type].extensions.some((end) => name.toLowerCase().endsWith(end));
  return hasExtension ? name : name + extensionOf(type);
}
