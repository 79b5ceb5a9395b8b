import { newReceiptSchema } from '@tracking/domain/schemas/receipt';
import { pointOnPad, thinned, type PadPoint } from './strokes.ts';

const PAD = { width: 300, height: 150 };

function scribble(length: number): PadPoint[] {
  return Array.from({ length }, (_, index) => pointOnPad(index % 300, index % 149, PAD));
}

test('a finger that slides off the pad stays on its edge', () => {
  expect(pointOnPad(-40, 400, PAD)).toEqual([0, 1]);
});

test('a signature of ordinary length keeps every point', () => {
  const strokes = [scribble(400), scribble(1)];

  expect(thinned(strokes)).toEqual(strokes);
});

test.each([
  ['one endless line', [scribble(100_000)]],
  ['countless short ones', Array.from({ length: 30_000 }, () => scribble(2))],
])('a scribble of %s still fits a receipt', (_words, strokes) => {
  expect(newReceiptSchema.shape.signature.safeParse(thinned(strokes)).success).toBe(true);
});
