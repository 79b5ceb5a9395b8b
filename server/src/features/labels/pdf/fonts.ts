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

/**
 * A name on one line, without the signs that the font lacks, such as emoji. If the font lacks
 * letters or digits of it, nothing is left: no name is better than a row of boxes or half a name.
 */
export function printableName(name: string): string {
  const characters = Array.from(name.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '));
  const essential = characters.filter((character) => /[\p{L}\p{N}]/u.test(character));
  return essential.every(fontHas) ? characters.filter(fontHas).join('').trim() : '';
}

/** Control characters have no part in matching a code, and no shape to print. */
export function printableCode(code: string): string {
  return code.replace(/\p{Cc}/gu, '');
}
