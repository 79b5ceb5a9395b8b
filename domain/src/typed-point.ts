import type { Point } from './distance.ts';
import { latitude, longitude } from './schemas/fields.ts';

// Both need their decimal point, or `47,6` would be read as two numbers.
const TWO_DECIMALS = /^(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)$/;

/** Reads a latitude and a longitude as map sites copy them, or gives null. */
export function parsePoint(typed: string): Point | null {
  const [, first, second] = TWO_DECIMALS.exec(typed.trim()) ?? [];
  const lat = latitude.safeParse(Number(first));
  const lng = longitude.safeParse(Number(second));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}

export function pointForEditing({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
