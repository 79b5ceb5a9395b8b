import type { AttachmentType } from '@tracking/domain/schemas/attachment';
import { errors } from '../../errors.ts';
import { isPicture } from './file-types.ts';
import { drawInOwnProcess } from './picture-process.ts';

const MOST_MEGAPIXELS = 50;
/** Some programs write a little after a PDF's end mark. */
const PDF_END_BYTES = 16 * 1024;

export interface PreparedFile {
  content: Buffer;
  /** Null for a PDF. */
  thumbnail: Buffer | null;
}

/** A PDF is kept as it came, and a picture is drawn again. Call it for one file at a time. */
export async function prepareFile(sent: Buffer, type: AttachmentType): Promise<PreparedFile> {
  if (!isPicture(type)) {
    if (!sent.includes('%%EOF', -PDF_END_BYTES)) throw errors.damagedFile();
    return { content: sent, thumbnail: null };
  }

  const drawing = await drawInOwnProcess({ sent, mostPixels: MOST_MEGAPIXELS * 1e6 });
  if (drawing === 'tooLarge') throw errors.tooManyPixels(MOST_MEGAPIXELS);
  if (drawing === 'damaged') throw errors.damagedFile();
  return drawing;
}
