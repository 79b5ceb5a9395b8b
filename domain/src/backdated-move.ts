import { metersIfFar, pointOf, type Place } from './distance.ts';
import { metersToPin, usablePointOf } from './seen-at.ts';
import { earliest, type Instant } from './time.ts';
import { isAfter, type AttributedScan, type Moment, type Placement } from './tracking.ts';

/** Both are set for a backdated move, of which only the day is known, and neither for any other. */
export interface MoveDay {
  dayStart: Instant | null;
  dayEnd: Instant | null;
}

export interface DatedPlacement extends Placement, Place, MoveDay {
  /** Rises in the order in which placements were entered. */
  id: number;
}

type Scan = Omit<AttributedScan, 'locationId'>;

/**
 * A backdated move takes effect just after the last scan of its day that shows the asset still at
 * the old location, or else when the day starts. It never leaves its day or passes another move,
 * so where the asset stood at the end of any day is the same whatever the scans say.
 */
export function timeOfMove(
  move: DatedPlacement,
  placements: DatedPlacement[],
  scans: Scan[],
  radiusMeters: number,
): Instant | null {
  const { dayStart, dayEnd } = move;
  if (dayStart === null || dayEnd === null) return move.at;

  const inOrder = [...placements].sort(compareAsEntered);
  // Of several moves backdated to one day, only the last takes effect. They share their time.
  const ofThatDay = inOrder.filter((placement) => placement.dayStart === dayStart);
  const index = inOrder.findIndex((placement) => placement.dayStart === dayStart);
  const from = inOrder[index - 1];
  const to = ofThatDay.at(-1);
  const next = inOrder[index + ofThatDay.length];
  if (!from || !to || from.locationId === to.locationId) return dayStart;

  const limit = earliest([dayEnd, next?.dayStart ?? next?.at ?? dayEnd]);
  let time = dayStart;
  for (const scan of scans) {
    const justAfter = new Date(Date.parse(scan.scannedAt) + 1).toISOString();
    const isInTime = justAfter > time && justAfter < limit;
    if (isInTime && showsAssetAtOldLocation(scan, from, to, radiusMeters)) time = justAfter;
  }
  return time;
}

function showsAssetAtOldLocation(
  scan: Scan,
  from: DatedPlacement,
  to: DatedPlacement,
  radiusMeters: number,
): boolean {
  if (scan.kind === 'missing') return false;
  if (scan.id === from.scanId) return true;
  if (wasOnVisitTo(to, scan, radiusMeters)) return false;
  if (wasOnVisitTo(from, scan, radiusMeters)) return true;
  // A vehicle or a location with no pin could be anywhere, so the new location's pin decides.
  if (pointOf(from) === null) return metersIfFar(scan, to, radiusMeters) !== null;

  const point = usablePointOf(scan, radiusMeters);
  if (point === null) return false;
  const distanceM = metersToPin(point, from);
  return distanceM <= radiusMeters && distanceM < metersToPin(point, to);
}

function wasOnVisitTo(placement: DatedPlacement, scan: Scan, radiusMeters: number): boolean {
  const isFar = metersIfFar(scan, placement, radiusMeters) !== null;
  return scan.visitedLocationId === placement.locationId && !isFar;
}

/** Oldest first, with each backdated move at the start of its day. */
function compareAsEntered(a: DatedPlacement, b: DatedPlacement): number {
  if (isAfter(enteredMomentOf(a), enteredMomentOf(b))) return 1;
  if (isAfter(enteredMomentOf(b), enteredMomentOf(a))) return -1;
  return a.id - b.id;
}

function enteredMomentOf({ dayStart, at, scanId }: DatedPlacement): Moment {
  return { at: dayStart ?? at, scanId };
}
