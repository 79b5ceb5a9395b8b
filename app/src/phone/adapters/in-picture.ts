import type { BarcodeBounds } from 'expo-camera';

export interface PictureSize {
  width: number;
  height: number;
}

/**
 * The camera reads the whole sensor image, also what the preview crops away. Both platforms give
 * bounds in the preview's own points, so those of a hidden code lie past its edges.
 */
export function isInPicture({ origin, size }: BarcodeBounds, picture: PictureSize): boolean {
  // iOS gives empty bounds for Code 39, Codabar and PDF417, which must still be readable.
  if (size.width === 0 && size.height === 0) return true;

  const centerX = origin.x + size.width / 2;
  const centerY = origin.y + size.height / 2;
  return centerX >= 0 && centerX <= picture.width && centerY >= 0 && centerY <= picture.height;
}
