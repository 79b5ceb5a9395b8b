// A workbook may have 5 million cells, and a preview holds them all. As ordinary objects and
// strings they would not fit in the server's memory, so this file keeps each one small.

export interface NumberFormat {
  unit: string;
  shownDecimals: number;
  show: (value: number) => string;
}

/** Half the size of a plain object: it holds only its value, and shares its format. */
export class SmallNumberCell {
  readonly value: number;
  private readonly format: NumberFormat;

  constructor(value: number, format: NumberFormat) {
    this.value = value;
    this.format = format;
  }

  get type(): 'number' {
    return 'number';
  }

  get text(): string {
    return this.format.show(this.value);
  }

  get unit(): string {
    return this.format.unit;
  }

  get shownDecimals(): number {
    return this.format.shownDecimals;
  }
}

/** A substring keeps all the XML that it was cut from in memory. A copy does not. */
export function copyText(text: string): string {
  return Buffer.from(text).toString();
}
