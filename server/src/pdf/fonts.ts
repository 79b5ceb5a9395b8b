import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

const FILES = {
  regular: readFont(
    import.meta.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
  bold: readFont(import.meta.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf')),
};
export type FontName = keyof typeof FILES;

// Both weights hold the same characters.
const face = create(FILES.regular) as Font;

function readFont(url: string): Buffer {
  return readFileSync(new URL(url));
}

export function registerFonts(doc: PDFKit.PDFDocument): void {
  for (const [name, file] of Object.entries(FILES)) doc.registerFont(name, file);
}

export function fontHas(character: string): boolean {
  return face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}
