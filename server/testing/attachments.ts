import { randomBytes, randomUUID } from 'node:crypto';
import type { Attachment, NewAttachment } from '@tracking/domain/schemas/attachment';
import sharp, { type Sharp } from 'sharp';
import type { Person } from './person.ts';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

/** A picture of one colour, to be given a format. */
export function canvas(width = 40, height = 30, background = 'steelblue'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function photo(colour?: string): Promise<Buffer> {
  return canvas(40, 30, colour).jpeg().toBuffer();
}

/** Costly to read: it is noise, progressive, and on its side. At 50 megapixels it is under 20 MB. */
export function noisyPhoto(width: number, height: number): Promise<Buffer> {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 50, progressive: true })
    .toBuffer();
}

export function uploadPath(query: NewAttachment, id: string = randomUUID()): string {
  return `/attachments/${id}?${new URLSearchParams(query).toString()}`;
}

/** With no file, a photo. */
export async function attach(
  person: Person,
  query: NewAttachment,
  file?: Uint8Array,
  id?: string,
): Promise<Attachment> {
  return person.call('PUT', uploadPath(query, id), file ?? (await photo()));
}

export function download(person: Person, attachment: { id: string }): Promise<Buffer> {
  return person.get(`/attachments/${attachment.id}/file`);
}
