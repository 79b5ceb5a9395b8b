import type { BarcodeBounds } from 'expo-camera';

export interface ViewfinderSize {
  width: number;
  height: number;
}

/**
 * The camera reads the whole sensor image, also what the viewfinder crops away. Both platforms give
 * bounds in the viewfinder's own points, so those of a hidden code lie past its edges.
 */
export function isInViewfinder(
  { origin, size }: BarcodeBounds,
  viewfinder: ViewfinderSize,
): boolean {
  // iOS gives empty bounds for Code 39, Codabar and PDF417, which must still be readable.
  if (size.width === 0 && size.height === 0) return true;

  const centerX = origin.x + size.width / 2;
  const centerY = origin.y + size.height / 2;
  return (
    centerX >= 0 && centerX <= viewfinder.width && centerY >= 0 && centerY <= viewfinder.height
  );
}
