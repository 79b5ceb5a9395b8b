import type { Signature } from '@tracking/domain/schemas/receipt';
import { wholeBetween } from './variation.ts';

type Stroke = Signature[number];

const BASELINE = 0.66;
const POINTS_PER_LETTER = 14;

/** Slanted handwriting: a stroke for each word of the name, and a flourish under it. */
export function signatureOf(name: string): Signature {
  const letterWidth = 0.8 / (name.length + 3);
  const strokes: Stroke[] = [];
  let left = 0.07;
  for (const word of name.split(' ')) {
    const stroke: Stroke = [];
    for (const letter of word) {
      const width = letter === letter.toLowerCase() ? letterWidth : 2 * letterWidth;
      stroke.push(...loopOf(letter, left, width, `${name} at ${left}`));
      left += width;
    }
    strokes.push(stroke);
    left += letterWidth;
  }
  return [...strokes, flourish(left)];
}

/** In running hand, each letter is one turn of the pen: a hump, or a loop if it is tall. */
function loopOf(letter: string, left: number, width: number, key: string): Stroke {
  const height = (heightOf(letter) * wholeBetween(75, 115, `height of ${key}`)) / 100;
  const swing = Math.abs(height) > 0.2 ? 0.45 : wholeBetween(-5, 40, `swing of ${key}`) / 100;
  return Array.from({ length: POINTS_PER_LETTER }, (_, step) => {
    const progress = step / POINTS_PER_LETTER;
    const turn = 2 * Math.PI * progress;
    const rise = (height * (1 - Math.cos(turn))) / 2;
    const x = left + width * (progress + swing * Math.sin(turn)) + 0.16 * rise;
    return [x, BASELINE - rise - 0.1 * x];
  });
}

function heightOf(letter: string): number {
  if (letter !== letter.toLowerCase()) return 0.44;
  if ('bdfhklt'.includes(letter)) return 0.3;
  return 'gjpqy'.includes(letter) ? -0.24 : 0.11;
}

function flourish(right: number): Stroke {
  return Array.from({ length: POINTS_PER_LETTER + 1 }, (_, step) => {
    const progress = step / POINTS_PER_LETTER;
    const x = 0.16 + (right - 0.14) * progress;
    return [x, BASELINE + 0.15 - 0.13 * x - 0.05 * Math.sin(Math.PI * progress)];
  });
}
