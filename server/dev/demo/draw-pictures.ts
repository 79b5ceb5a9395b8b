import sharp from 'sharp';
import type { Category } from './data/catalogue.ts';

const STEEL = '#c3c9d1';
const DARK = '#2f343b';
const COFFEE = '#5b3a24';
const GLASS = '#dcebf2';
const BLUE = '#3f7fc4';

function box(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;
}

function dot(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

function cup(x: number, y: number): string {
  return shape(`M${x} ${y}h14l-2 12h-10z`, 'white');
}

/** Each stands on the counter of a picture that is 160 by 120. */
const MACHINES: Record<Category, string[]> = {
  'Espresso machine': [
    box(32, 52, 96, 46, DARK),
    box(28, 34, 104, 26, STEEL),
    box(28, 90, 104, 10, STEEL),
    ...[50, 92].flatMap((x) => [box(x, 58, 18, 10, STEEL), cup(x + 2, 78), cup(x + 2, 22)]),
    dot(80, 47, 7, 'white'),
    dot(80, 47, 2, DARK),
  ],
  'Bean-to-cup': [
    box(62, 12, 36, 14, COFFEE),
    box(50, 22, 60, 78, DARK),
    box(58, 30, 44, 24, BLUE),
    box(74, 60, 12, 10, STEEL),
    box(56, 92, 48, 6, STEEL),
    cup(73, 80),
  ],
  Grinder: [
    shape('M58 14h44l-14 32h-16z', GLASS),
    shape('M63 25h34l-9 21h-16z', COFFEE),
    box(64, 44, 32, 56, DARK),
    box(62, 44, 36, 7, STEEL),
    dot(80, 62, 5, BLUE),
    shape('M73 74h14l-4 10h-6z', STEEL),
  ],
  Brewer: [
    box(90, 20, 22, 80, STEEL),
    box(48, 18, 64, 22, STEEL),
    box(48, 94, 64, 6, DARK),
    shape('M54 40h32l-6 14h-20z', DARK),
    dot(70, 78, 16, GLASS),
    shape('M54 78a16 16 0 0 0 32 0z', COFFEE),
    dot(100, 29, 3, BLUE),
  ],
  'Water system': [
    box(24, 24, 112, 5, STEEL),
    ...[52, 84].flatMap((x) => [box(x, 34, 24, 66, 'white'), box(x, 56, 24, 20, BLUE)]),
    box(46, 20, 68, 16, DARK),
  ],
  'Cold drinks': [
    shape('M62 22h36l-6 46h-24z', GLASS),
    shape('M64 40h32l-4 28h-24z', '#d9829b'),
    box(60, 16, 40, 7, DARK),
    shape('M62 68h36l6 32h-48z', DARK),
    dot(80, 85, 6, STEEL),
  ],
};

const RING = '<circle cx="80" cy="66" r="27" fill="none" stroke="#d6402f" stroke-width="3"/>';

export function drawMachine(category: Category): Promise<Buffer> {
  return draw(MACHINES[category]);
}

/** The machine, with a ring drawn around its trouble. */
export function drawFault(category: Category): Promise<Buffer> {
  return draw([...MACHINES[category], RING]);
}

function draw(shapes: string[]): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 160 120">
      ${shape('M0 0h160v100h-160z', '#e6dccd')} ${shape('M0 100h160v20h-160z', '#a67c55')}
      ${shapes.join('')}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
