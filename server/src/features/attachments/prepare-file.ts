import type { AttachmentType } from '@tracking/domain/schemas/attachment';
import sharp, { type ResizeOptions } from 'sharp';
import { errors } from '../../errors.ts';
import { isPicture } from './file-types.ts';

const MOST_MEGAPIXELS = 50;
/** A 12-megapixel photo keeps its size. */
const LONGEST_SIDE = 4096;
const THUMBNAIL_SIDE = 400;
/** Some programs write a little after a PDF's end mark. */
const PDF_END_BYTES = 16 * 1024;

// No picture is read twice, so the cache would only hold memory.
sharp.cache(false);

export interface PreparedFile {
  content: Buffer;
  /** Null for a PDF. */
  thumbnail: Buffer | null;
}

/** A PDF is kept as it came. A picture is drawn again, upright and without its metadata. */
export async function prepareFile(sent: Buffer, type: AttachmentType): Promise<PreparedFile> {
  if (!isPicture(type)) {
    if (!sent.includes('%%EOF', -PDF_END_BYTES)) throw errors.damagedFile();
    return { content: sent, thumbnail: null };
  }

  // By default sharp also fails on warnings, which the photos of some phones raise.
  const picture = sharp(sent, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsDamaged);
  if (width * height > MOST_MEGAPIXELS * 1e6) throw errors.tooManyPixels(MOST_MEGAPIXELS);

  const content = await picture
    .resize(fitWithin(LONGEST_SIDE))
    .jpeg({ quality: 90, force: false })
    .webp({ quality: 90, force: false })
    .toBuffer()
    .catch(refuseAsDamaged);
  const thumbnail = await sharp(content)
    .resize(fitWithin(THUMBNAIL_SIDE))
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { content, thumbnail };
}

function fitWithin(side: number): ResizeOptions {
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

function refuseAsDamaged(): never {
  throw errors.damagedFile();
}
