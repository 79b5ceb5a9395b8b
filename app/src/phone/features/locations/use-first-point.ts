import type { Point } from '@tracking/domain/distance';
import { useState } from 'react';

/** Keeps the first point it is given, so that a drifting fix never reorders rows under a thumb. */
export function useFirstPoint(point: Point | null): Point | null {
  const [first, setFirst] = useState(point);
  if (first === null && point !== null) setFirst(point);
  return first;
}
