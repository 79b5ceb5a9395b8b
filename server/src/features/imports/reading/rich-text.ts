import { copyText } from './small-cells.ts';

const ESCAPED_CHARACTER = /_x([0-9A-Fa-f]{4})_/g;

/** Gathers a workbook cell's text, which comes in one run for each font that it uses. */
export class RichText {
  private runs: string[] = [];

  /** Takes each element as it closes. */
  add(element: string, text: string): void {
    if (element === 't') this.runs.push(text);
    // The run before was a guide to pronouncing Japanese, and no part of the text.
    if (element === 'rPh') this.runs.pop();
  }

  take(): string {
    const text = this.runs.join('');
    this.runs = [];
    return plainText(text);
  }
}

/** A workbook writes what XML cannot hold as `_x000D_`. */
export function plainText(stored: string): string {
  return copyText(stored)
    .replace(ESCAPED_CHARACTER, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\r+\n?/g, '\n')
    .trim();
}
