import { randomUUID } from 'node:crypto';
import type { MaybePoint, Point } from '@tracking/domain/distance';
import type { ScanInput } from '@tracking/domain/schemas/scan';
import { addDays, type Instant } from '@tracking/domain/time';

export const PASSWORD = 'a long enough password';
export const NEW_PASSWORD = 'another long password';

/** Where test locations are pinned, and where scans are made, unless a test says otherwise. */
export const PIN: Point = { lat: 47.6062, lng: -122.3321 };

const METERS_PER_DEGREE_NORTH = 111_195.08;

/** Well outside the default radius around `PIN`. */
export const FAR_AWAY = metersNorthOf(PIN, 1000);

export type ScanOptions = Partial<ScanInput> & { at?: MaybePoint | null };

export function metersNorthOf({ lat, lng }: MaybePoint, meters: number): Point {
  if (lat === null || lng === null) throw new Error('This location has no pin.');
  return { lat: lat + meters / METERS_PER_DEGREE_NORTH, lng };
}

export function daysAgo(days: number): Instant {
  return addDays(new Date().toISOString(), -days);
}

export function unique(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

export function newEmail(): string {
  return `${unique('person')}@example.com`;
}

export function urlWith(address: string, parameter: string, value: string): string {
  const url = new URL(address);
  url.searchParams.set(parameter, value);
  return url.href;
}

export function tokenOf(link: string): string {
  return link.slice(link.indexOf('#token=') + '#token='.length);
}

/** A confirming scan, made now with a good fix at `PIN`. `at: null` gives one with no position. */
export function scanOf(
  asset: { code: string; id?: string },
  { at = PIN, ...fields }: ScanOptions = {},
): ScanInput {
  const position = at === null ? {} : { lat: at.lat, lng: at.lng, accuracyM: 10 };
  return {
    clientId: randomUUID(),
    assetId: asset.id,
    rawCode: asset.code,
    kind: 'confirm',
    scannedAt: daysAgo(0),
    ...position,
    ...fields,
  };
}
