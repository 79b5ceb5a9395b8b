import { pointOf, withoutZeroPoint, type Point } from './distance.ts';

const PIN = /^(-?\d+(?:\.\d+)?)°?\s*([NS])?[\s,;]+(-?\d+(?:\.\d+)?)°?\s*([EW])?$/;
const DEGREES_AND_MINUTES = /(\d+)°\s*([\d.]+)['′’](?:\s*([\d.]+)(?:["″”]|''))?/g;
const ONE_NUMBER_WITH_A_DECIMAL_COMMA = /^-?\d+,\d+$/;

/** To five decimals, which is about a metre. Maps take this form in every locale. */
export function formatPin({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/**
 * Reads a position as maps copy it: `47.6062, -122.3321`, `47.6062° N, 122.3321° W` or
 * `47°36'22.3"N 122°19'55.6"W`. Gives null for anything else, and for 0, 0.
 */
export function parsePin(typed: string): Point | null {
  const text = withDecimalDegrees(typed)
    .replace(/[()]/g, '')
    .replace(/−/g, '-')
    .trim()
    .toUpperCase();
  const [, latText, northOrSouth, lngText, eastOrWest] = PIN.exec(text) ?? [];
  if (!latText || !lngText || ONE_NUMBER_WITH_A_DECIMAL_COMMA.test(text)) return null;
  // A minus beside a compass letter could be meant either way.
  if (text.includes('-') && (northOrSouth || eastOrWest)) return null;

  const lat = northOrSouth === 'S' ? -Number(latText) : Number(latText);
  const lng = eastOrWest === 'W' ? -Number(lngText) : Number(lngText);
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  return pointOf(withoutZeroPoint({ lat, lng }));
}

/** Minutes or seconds that cannot be right are left as they are, and so are refused. */
function withDecimalDegrees(text: string): string {
  return text.replace(
    DEGREES_AND_MINUTES,
    (angle, degrees: string, minutes: string, seconds: string | undefined) => {
      const isValid = Number(minutes) < 60 && Number(seconds ?? 0) < 60;
      const decimal = Number(degrees) + Number(minutes) / 60 + Number(seconds ?? 0) / 3600;
      return isValid ? `${decimal.toFixed(6)}°` : angle;
    },
  );
}
