import type { NewScan, ScanInput } from './schemas/scan.ts';

/**
 * A scan as it was made, before it is matched to any record. The API's `locationId` is a move's
 * target but any other scan's visited location. This file translates it, so no other code has to.
 */
export interface CapturedScan extends Omit<NewScan, 'clientId' | 'locationId'> {
  id: string;
  /** Null for every kind but a move. */
  movedToLocationId: string | null;
  /** The location at which the member says they stand. */
  visitedLocationId: string | null;
}

/** A captured scan whose optional fields may be left out. */
export type CapturedScanInput = Pick<CapturedScan, 'id' | 'kind' | 'rawCode' | 'scannedAt'> &
  Partial<CapturedScan>;

export function fromApiScan({ clientId: id, locationId, ...scan }: NewScan): CapturedScan {
  if (scan.kind === 'move') return { ...scan, id, movedToLocationId: locationId };

  const visitedLocationId = locationId ?? scan.visitedLocationId;
  return { ...scan, id, movedToLocationId: null, visitedLocationId };
}

export function toApiScan(captured: CapturedScanInput): ScanInput {
  const { id: clientId, movedToLocationId, visitedLocationId, ...scan } = captured;
  if (scan.kind === 'move') {
    return { ...scan, clientId, locationId: movedToLocationId, visitedLocationId };
  }
  return { ...scan, clientId, locationId: visitedLocationId };
}
