import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

// Parsing a font takes longer than drawing a page, so all documents share these.
const FONTS = {
  regular: readFont(
    import.meta.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
  bold: readFont(import.meta.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf')),
};
export type FontName = keyof typeof FONTS;

function readFont(url: string): Font {
  return create(readFileSync(new URL(url))) as Font;
}

export function registerFonts(doc: PDFKit.PDFDocument): void {
  // @ts-expect-error -- pdfkit takes a font that fontkit has parsed, but @types/pdfkit lacks that.
  for (const [name, font] of Object.entries(FONTS)) doc.registerFont(name, font);
}

/** Both weights hold the same characters. */
export function fontHas(character: string): boolean {
  return FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}
