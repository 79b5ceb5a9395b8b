import sharp from 'sharp';
import { expect, test } from 'vitest';
import { canvas, PDF } from '../../../testing/attachments.ts';
import { prepareFile } from './prepare-file.ts';

function sidewaysPhoto(): Promise<Buffer> {
  const exif = { IFD0: { Artist: 'Sam Scanner' }, IFD3: { GPSLatitudeRef: 'N' } };
  return canvas(800, 600).withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

test('a photo and its thumbnail are turned upright', async () => {
  const { content, thumbnail } = await prepareFile(await sidewaysPhoto(), 'image/jpeg');

  expect(await sharp(content).metadata()).toMatchObject({ width: 600, height: 800 });
  expect(await sharp(thumbnail as Buffer).metadata()).toMatchObject({ width: 300, height: 400 });
});

test('a photo loses its metadata', async () => {
  const { content } = await prepareFile(await sidewaysPhoto(), 'image/jpeg');

  expect(await sharp(content).metadata()).not.toHaveProperty('exif');
});

test.each(['jpeg', 'png', 'webp'] as const)('a %s keeps its format', async (format) => {
  const sent = await canvas().toFormat(format).toBuffer();

  const { content } = await prepareFile(sent, `image/${format}`);

  expect(await sharp(content).metadata()).toMatchObject({ format });
});

test('a very wide picture is scaled down', async () => {
  const { content } = await prepareFile(await canvas(8192, 10).png().toBuffer(), 'image/png');

  expect(await sharp(content).metadata()).toMatchObject({ width: 4096, height: 5 });
});

test('a picture of over 50 megapixels is refused by its header alone', async () => {
  const jpeg = await canvas().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(5001, frameHeader + 5);
  jpeg.writeUInt16BE(10_000, frameHeader + 7);

  await expect(prepareFile(jpeg, 'image/jpeg')).rejects.toThrow('more than 50 megapixels');
});

test('a photo that is cut short is refused', async () => {
  const whole = await canvas(800, 600).jpeg().toBuffer();

  await expect(prepareFile(whole.subarray(0, -500), 'image/jpeg')).rejects.toThrow('damaged');
});

test('a PDF that is cut short is refused', async () => {
  await expect(prepareFile(PDF.subarray(0, 30), 'application/pdf')).rejects.toThrow('damaged');
});
