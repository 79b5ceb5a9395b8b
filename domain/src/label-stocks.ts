const INCH = 25.4;

interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** A sheet of labels, in millimetres. A roll is a sheet that holds one. */
export interface Stock {
  name: string;
  description: string;
  page: Size;
  across: number;
  down: number;
  firstLabel: Box;
  /** From one label's corner to the next one's. */
  pitch: Size;
  /** How much of each end of a label its printer cannot reach. */
  unprintableEnd?: number;
}

const LETTER = { width: 8.5 * INCH, height: 11 * INCH };
const A4 = { width: 210, height: 297 };

export const STOCK_IDS = [
  'avery-5160',
  'avery-5163',
  'avery-l7160',
  'dymo-30334',
  'brother-dk-1201',
] as const;
export type StockId = (typeof STOCK_IDS)[number];

export const STOCKS: Record<StockId, Stock> = {
  'avery-5160': {
    name: 'Avery 5160',
    description: '2⅝ × 1 in, 30 on Letter',
    page: LETTER,
    across: 3,
    down: 10,
    firstLabel: { left: 0.1875 * INCH, top: 0.5 * INCH, width: 2.625 * INCH, height: INCH },
    pitch: { width: 2.75 * INCH, height: INCH },
  },
  'avery-5163': {
    name: 'Avery 5163',
    description: '4 × 2 in, 10 on Letter',
    page: LETTER,
    across: 2,
    down: 5,
    firstLabel: { left: 0.1625 * INCH, top: 0.5 * INCH, width: 4 * INCH, height: 2 * INCH },
    pitch: { width: 4.1875 * INCH, height: 2 * INCH },
  },
  'avery-l7160': {
    name: 'Avery L7160',
    description: '64 × 38 mm, 21 on A4',
    page: A4,
    across: 3,
    down: 7,
    firstLabel: { left: 7.48, top: 15.49, width: 64, height: 38.1 },
    pitch: { width: 66.04, height: 38.1 },
  },
  'dymo-30334': roll('Dymo 30334', { width: 57, height: 32 }),
  'brother-dk-1201': { ...roll('Brother DK-1201', { width: 90, height: 29 }), unprintableEnd: 3 },
};

function roll(name: string, size: Size): Stock {
  return {
    name,
    description: `${size.width} × ${size.height} mm, roll`,
    page: size,
    across: 1,
    down: 1,
    firstLabel: { left: 0, top: 0, ...size },
    pitch: size,
  };
}

export function labelsPerSheet({ across, down }: Stock): number {
  return across * down;
}

/** Where a label lies on its sheet. Positions count from 1, row by row. */
export function labelAt({ across, firstLabel, pitch }: Stock, position: number): Box {
  const column = (position - 1) % across;
  const row = Math.floor((position - 1) / across);
  return {
    ...firstLabel,
    left: firstLabel.left + column * pitch.width,
    top: firstLabel.top + row * pitch.height,
  };
}
