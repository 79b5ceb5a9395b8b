import {
  isGoodFix,
  metersBetween,
  pointOf,
  type Place,
  type Point,
  type ScanPosition,
} from './distance.ts';
import type { Instant } from './time.ts';
import type { AttributedScan } from './tracking.ts';

/** A scan this close to another location's pin may well have been made at that location. */
export const NEAR_ANOTHER_PIN_M = 100;

/** What is known around a scan that could give its location a first pin. */
export interface PinContext {
  /** The asset was tagged on the phone by this scan. */
  isNewTag: boolean;
  /** The location is the company's own. */
  isStorage: boolean;
  isNearAnotherPin: boolean;
  /** Null when the location never had a pin. */
  pinRemovedAt: Instant | null;
  /** Where the phone showed the asset as assigned, if it said. */
  shownLocationId?: string;
}

/** The pin that a scan could give to a place that lacks one. `maySetPin` says whether it does. */
export function missingPinFrom(scan: ScanPosition, place: Place): Point | null {
  const needsPin = !place.isVehicle && pointOf(place) === null;
  return needsPin && isGoodFix(scan.accuracyM) ? pointOf(scan) : null;
}

export function isNearAnyPin(point: Point, pins: Point[]): boolean {
  return pins.some((pin) => metersBetween(point, pin) <= NEAR_ANOTHER_PIN_M);
}

/** Whether a scan shows that the member stood at the location that its asset is assigned to. */
export function maySetPin(
  scan: Pick<AttributedScan, 'kind' | 'scannedAt' | 'locationId' | 'visitedLocationId'>,
  { isNewTag, isStorage, isNearAnotherPin, pinRemovedAt, shownLocationId }: PinContext,
): boolean {
  if (scan.kind === 'missing') return false;
  if (pinRemovedAt !== null && scan.scannedAt < pinRemovedAt) return false;
  if (scan.visitedLocationId !== null) return scan.visitedLocationId === scan.locationId;
  // A machine that is tagged at a customer's may be on its way to storage.
  if (isNewTag) return !(isStorage && isNearAnotherPin);

  switch (scan.kind) {
    case 'confirm':
      // The scan card tells the member that Confirm sets the pin of the location that it shows.
      // That is another location if the phone had not yet downloaded a move.
      return shownLocationId === undefined || shownLocationId === scan.locationId;
    case 'quick':
      return !isNearAnotherPin;
    case 'move':
    case 'unknown':
      return false;
  }
}
