/** Letters whose stroke or ligature Unicode does not count as an accent. */
const SPELT_OUT: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

// An apostrophe or an invisible character does not part a word.
const INSIDE_WORDS = /[\p{M}\p{Cf}'‘’ʼ]/gu;

/** In lower case and without accents, so that "Łódź’s" is "lodzs". */
export function plainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(INSIDE_WORDS, '')
    .replace(/[^ -~]/g, (letter) => SPELT_OUT[letter] ?? letter);
}
