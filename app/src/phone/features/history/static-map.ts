import { metersBetween, pointOf, type MaybePoint, type Point } from '@tracking/domain/distance';
import { palettes } from '../../../common/tokens.ts';
import type { HistoryEntry } from './merge-history.ts';

const STATIC_IMAGES = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static';
const MOST_PINS = 10;

// Mapbox refuses the whole image for one pin or one side beyond these.
const MAX_LATITUDE = 85.0511;
const MAX_SIDE_PX = 1280;

// How Mapbox fits a view to a single point is undocumented, and scans at one shop are nearly one.
const LEAST_SPREAD_TO_FIT_M = 200;
const STREET_ZOOM = 16;

export interface Pin extends Point {
  scanId: string;
  /** 1 is the newest. */
  number: number;
}

type MappedEntry = Pick<HistoryEntry, 'id' | 'kind'> & MaybePoint;

/** The last places where an asset was seen, given its history newest first. */
export function pinsOf(entries: MappedEntry[]): Pin[] {
  const pins: Pin[] = [];
  for (const entry of entries) {
    const point = pointOf(entry);
    if (entry.kind === 'missing' || point === null || Math.abs(point.lat) > MAX_LATITUDE) continue;
    pins.push({ ...point, scanId: entry.id, number: pins.length + 1 });
  }
  return pins.slice(0, MOST_PINS);
}

/** The address of a Mapbox static image, or null with no pin to show. */
export function staticMapUrl(
  pins: Pin[],
  size: { width: number; height: number },
  token: string,
): string | null {
  const [newest] = pins;
  if (newest === undefined) return null;

  // The last marker is drawn on top.
  const markers = pins.map(markerOf).reverse().join(',');
  const width = allowedSide(size.width);
  const height = allowedSide(size.height);
  const image = `${width}x${height}@2x?access_token=${encodeURIComponent(token)}`;

  if (spreadOf(pins) < LEAST_SPREAD_TO_FIT_M) {
    return `${STATIC_IMAGES}/${markers}/${lngLat(newest)},${STREET_ZOOM}/${image}`;
  }
  const padding = Math.floor(Math.min(width, height) / 5);
  return `${STATIC_IMAGES}/${markers}/auto/${image}&padding=${padding}`;
}

function markerOf(pin: Pin): string {
  const isNewest = pin.number === 1;
  const color = isNewest ? palettes.light.accent : palettes.light.textMuted;
  return `${isNewest ? 'pin-l' : 'pin-s'}-${pin.number}+${color.slice(1)}(${lngLat(pin)})`;
}

function spreadOf(points: Point[]): number {
  return Math.max(...points.flatMap((from) => points.map((to) => metersBetween(from, to))));
}

/** Five decimals are about a metre, and never come out with an exponent. */
function lngLat({ lng, lat }: Point): string {
  return `${lng.toFixed(5)},${lat.toFixed(5)}`;
}

function allowedSide(points: number): number {
  return Math.min(Math.max(Math.round(points), 1), MAX_SIDE_PX);
}
