import type { FontName } from '../../../pdf/fonts.ts';

const SMALLEST_CODE_SIZE = 6;

export interface TextStyle {
  font: FontName;
  size: number;
  align: 'left' | 'center';
  left: number;
  width: number;
}

interface TextBlock extends TextStyle {
  text: string;
  height: number;
}

export interface PlacedText extends TextBlock {
  top: number;
}

/** What does not fit in `maxLines` is cut off, with an ellipsis. */
export function nameBlock(
  doc: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxLines: number,
): TextBlock {
  doc.font(style.font).fontSize(style.size);
  const fullHeight = doc.heightOfString(text, { width: style.width });
  return { ...style, text, height: Math.min(fullHeight, maxLines * doc.currentLineHeight(true)) };
}

/** A code is never cut. It shrinks to fit one line, and takes more once it can shrink no further. */
export function codeBlock(doc: PDFKit.PDFDocument, text: string, style: TextStyle): TextBlock {
  const fullWidth = doc.font(style.font).fontSize(style.size).widthOfString(text);
  const fittingSize = Math.floor((style.size * style.width) / fullWidth);
  const size = Math.max(SMALLEST_CODE_SIZE, Math.min(style.size, fittingSize));
  const height = doc.fontSize(size).heightOfString(text, { width: style.width });
  return { ...style, size, text, height };
}

export function heightOf(blocks: TextBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

/** Places the blocks one under the other. */
export function stack(blocks: TextBlock[], top: number): PlacedText[] {
  return blocks.map((block, index) => ({ ...block, top: top + heightOf(blocks.slice(0, index)) }));
}

export function drawText(doc: PDFKit.PDFDocument, placed: PlacedText): void {
  const { text, font, size, align, left, top, width } = placed;
  // A point to spare, or a rounding error could cost the last line.
  const height = placed.height + 1;
  doc.font(font).fontSize(size).text(text, left, top, { width, height, align, ellipsis: true });
}
