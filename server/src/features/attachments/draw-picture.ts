// Runs in a process of its own, which `picture-process.ts` starts.
import sharp, { type ResizeOptions } from 'sharp';

/** A 12-megapixel photo keeps its size. */
const LONGEST_SIDE = 4096;
const THUMBNAIL_SIDE = 400;

// No picture is read twice, so the cache would only hold memory.
sharp.cache(false);

export interface DrawingJob {
  sent: Buffer;
  mostPixels: number;
}

export type Drawing = { content: Buffer; thumbnail: Buffer } | 'tooLarge' | 'damaged';

/** Draws a picture again in its own format, upright and without its metadata. */
async function drawPicture({ sent, mostPixels }: DrawingJob): Promise<Drawing> {
  try {
    // By default sharp also fails on warnings, which the photos of some phones raise.
    const picture = sharp(sent, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await picture.metadata();
    if (width * height > mostPixels) return 'tooLarge';

    const content = await picture
      .resize(fitWithin(LONGEST_SIDE))
      .jpeg({ quality: 90, force: false })
      .webp({ quality: 90, force: false })
      .toBuffer();
    const thumbnail = await sharp(content)
      .resize(fitWithin(THUMBNAIL_SIDE))
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { content, thumbnail };
  } catch {
    return 'damaged';
  }
}

function fitWithin(side: number): ResizeOptions {
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

process.on('message', (job: DrawingJob) => {
  void drawPicture(job).then((drawing) => process.send?.(drawing));
});
