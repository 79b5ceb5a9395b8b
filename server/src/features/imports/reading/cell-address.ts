const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 for `A7`, and 26 for `AA7`. */
export function columnIndexOf(address: string): number {
  let column = 0;
  for (const character of address.toUpperCase()) {
    const letter = LETTERS.indexOf(character);
    if (letter >= 0) column = column * LETTERS.length + letter + 1;
  }
  return column - 1;
}

export function rowNumberOf(address: string): number {
  return Number(address.replace(/\D/g, ''));
}
