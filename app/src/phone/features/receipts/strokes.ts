import type { Signature } from '@tracking/domain/schemas/receipt';

export type PadPoint = Signature[number][number];

// Far under the API's limit, so that a receipt goes up on a weak signal. A name takes a few hundred.
const MOST_POINTS = 3000;
const MOST_STROKES = 1000;

/** A touch as shares of the pad's width and height. One outside the pad lands on its edge. */
export function pointOnPad(x: number, y: number, pad: { width: number; height: number }): PadPoint {
  return [shareOf(x, pad.width), shareOf(y, pad.height)];
}

function shareOf(offset: number, length: number): number {
  const share = Math.min(Math.max(offset / length, 0), 1);
  return Math.round(share * 1000) / 1000;
}

/** Carries the last stroke on to a point, unless the finger has not moved. */
export function extendStroke(strokes: Signature, [x, y]: PadPoint): Signature {
  const stroke = strokes.at(-1) ?? [];
  const [lastX, lastY] = stroke.at(-1) ?? [];
  if (x === lastX && y === lastY) return strokes;
  return [...strokes.slice(0, -1), [...stroke, [x, y]]];
}

/** A stray tap leaves a dot, and that is no signature. */
export function hasLine(strokes: Signature): boolean {
  return strokes.some((stroke) => stroke.length > 1);
}

/** Thins a long scribble evenly, and keeps both ends of each stroke. */
export function thinned(strokes: Signature): Signature {
  const kept = strokes.slice(0, MOST_STROKES);
  const step = Math.ceil(kept.flat().length / MOST_POINTS);
  return kept.map((stroke) =>
    stroke.filter((_point, index) => index % step === 0 || index === stroke.length - 1),
  );
}
