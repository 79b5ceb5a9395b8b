import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { registerFonts, type FontName } from '../../../pdf/fonts.ts';
import { GAP, printableLine, printableParagraphs } from './printable-text.ts';

// US Letter, in points.
export const PAGE = { width: 612, height: 792, left: 50, right: 562, top: 54, bottom: 726 };
export const FULL_WIDTH = PAGE.right - PAGE.left;

export const COLORS = {
  text: '#111827',
  muted: '#5b6472',
  rule: '#d9dde3',
  tint: '#f3f4f6',
  red: '#b42318',
};

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
}

export const STYLES = {
  title: { font: 'bold', size: 19, color: COLORS.text },
  heading: { font: 'bold', size: 11, color: COLORS.text },
  strong: { font: 'bold', size: 9, color: COLORS.text },
  body: { font: 'regular', size: 9, color: COLORS.text },
  muted: { font: 'regular', size: 9, color: COLORS.muted },
  label: { font: 'bold', size: 7.5, color: COLORS.muted },
  note: { font: 'regular', size: 7.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

/** Each string starts a line. A line break within one counts as a space. */
export type Lines = string | string[];

export interface Span {
  left: number;
  width: number;
  align?: 'left' | 'right';
}

export const FULL_SPAN: Span = { left: PAGE.left, width: FULL_WIDTH };

/** A document that is written from the top down. All text goes through it, to be made printable. */
export class Paper {
  readonly doc: PDFKit.PDFDocument;
  /** How far down the page has been filled. */
  y = PAGE.top;
  #hasGaps = false;

  constructor(title: string, author: string) {
    const { left, top, right, bottom, width, height } = PAGE;
    this.doc = new PDFDocument({
      size: [width, height],
      margins: { left, top, right: width - right, bottom: height - bottom },
      // Pages stay open, because their footers need the number of pages.
      bufferPages: true,
      lang: 'en-US',
      info: { Title: title, Author: author },
    });
    registerFonts(this.doc);
  }

  get pageCount(): number {
    return this.doc.bufferedPageRange().count;
  }

  heightOf(text: Lines, style: TextStyle, { width }: Span): number {
    return this.#use(style).heightOfString(printableLines(text), { width });
  }

  /** Writes where it is told, wrapping within the span. Gives the height that the text took. */
  write(text: Lines, style: TextStyle, { left, width, align }: Span, top: number): number {
    const lines = printableLines(text);
    this.#hasGaps ||= lines.includes(GAP);
    // With a height, pdfkit starts no page of its own accord.
    this.#use(style).text(lines, left, top, { width, align, height: PAGE.height });
    return this.doc.y - top;
  }

  /** Writes below what is there, over as many pages as it takes. */
  flow(text: string, style: TextStyle): void {
    const paragraphs = printableParagraphs(text);
    this.#hasGaps ||= paragraphs.includes(GAP);
    this.#use(style).text(paragraphs, PAGE.left, this.y, { width: FULL_WIDTH, lineGap: 1 });
    this.y = this.doc.y;
  }

  rule(top: number, { left, width }: Span = FULL_SPAN, color = COLORS.rule): void {
    this.doc
      .moveTo(left, top)
      .lineTo(left + width, top)
      .lineWidth(0.5)
      .stroke(color);
  }

  /** Starts a new page unless this much still fits. True if it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.bottom) return false;
    this.doc.addPage();
    this.y = PAGE.top;
    return true;
  }

  /** Puts the footer and the page's number on every page. */
  finish(footer: string, footerStyle: TextStyle = STYLES.note): Promise<Buffer> {
    if (this.#hasGaps) {
      this.y += 10;
      this.flow(`${GAP} stands for characters that this document cannot print.`, STYLES.note);
    }

    const count = this.pageCount;
    const top = PAGE.bottom + 22;
    const oneLine = { width: FULL_WIDTH - 80, height: 12, ellipsis: true };
    for (let page = 0; page < count; page++) {
      this.doc.switchToPage(page);
      this.rule(top - 6);
      this.#use(footerStyle).text(printableLine(footer), PAGE.left, top, oneLine);
      this.write(
        `Page ${page + 1} of ${count}`,
        STYLES.note,
        { ...FULL_SPAN, align: 'right' },
        top,
      );
    }
    this.doc.end();
    return buffer(this.doc);
  }

  #use({ font, size, color }: TextStyle): PDFKit.PDFDocument {
    return this.doc.font(font).fontSize(size).fillColor(color);
  }
}

function printableLines(text: Lines): string {
  return [text].flat().map(printableLine).join('\n');
}
