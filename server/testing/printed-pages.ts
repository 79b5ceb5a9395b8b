import { readFile } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import type { Box } from '@tracking/domain/label-stocks';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const DPI = 300;
const DOTS_PER_MM = DPI / 25.4;

const pdfium = await PDFiumLibrary.init();

// Left to itself, the reader fetches this file from the internet.
const readerFile = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: (await readFile(readerFile)).buffer } });

/** Four bytes a dot. */
interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface PrintedPage extends Picture {
  text: string;
}

/** The pages as a 300 dpi printer would put them on paper. */
export async function print(pdf: Uint8Array): Promise<[PrintedPage, ...PrintedPage[]]> {
  const document = await pdfium.loadDocument(pdf);
  const pages: PrintedPage[] = [];
  for (const page of document.pages()) {
    const text = textOn(page);
    const picture = await page.render({ scale: DPI / 72, render: 'bitmap', colorSpace: 'RGBA' });
    pages.push({ ...picture, text });
  }
  document.destroy();

  const [first, ...others] = pages;
  if (first === undefined) throw new Error('The PDF has no pages.');
  return [first, ...others];
}

/** Each page's text on one line. It is much quicker than printing. */
export async function pageTextsOf(pdf: Uint8Array): Promise<string[]> {
  const document = await pdfium.loadDocument(pdf);
  const texts = Array.from(document.pages(), (page) => textOn(page).replace(/\s+/g, ' '));
  document.destroy();
  return texts;
}

/** PDFium gives a mark of its own in place of a hyphen at the end of a line. */
function textOn(page: PDFiumPage): string {
  return page.getText().replaceAll('\ufffe', '-');
}

/** The box is in millimetres. */
export function cutOut(picture: Picture, box: Box): Picture {
  const left = Math.ceil(box.left * DOTS_PER_MM);
  const top = Math.ceil(box.top * DOTS_PER_MM);
  const width = Math.floor((box.left + box.width) * DOTS_PER_MM) - left;
  const height = Math.floor((box.top + box.height) * DOTS_PER_MM) - top;

  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row += 1) {
    const start = 4 * ((top + row) * picture.width + left);
    data.set(picture.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { width, height, data };
}

export function darkDotsOn({ data }: Picture): number {
  let count = 0;
  for (let index = 0; index < data.length; index += 4) {
    if ((data[index] ?? 255) < 128) count += 1;
  }
  return count;
}

/** What a scanner reads off the picture, in alphabetical order. */
export async function codesOn({ width, height, data }: Picture): Promise<string[]> {
  const image = { width, height, data: new Uint8ClampedArray(data), colorSpace: 'srgb' } as const;
  const results = await readBarcodes(image, { formats: ['QRCode', 'Code128'], textMode: 'Plain' });
  return results.map(({ text }) => text).toSorted();
}

export async function codesInPng(png: Uint8Array): Promise<string[]> {
  const results = await readBarcodes(png, { formats: ['QRCode'] });
  return results.map(({ text }) => text);
}
