import { pointOf, type Point } from '@tracking/domain/distance';
import { isNearAnyPin, maySetPin, missingPinFrom } from '@tracking/domain/pins';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { PinChange } from '@tracking/domain/schemas/pin';
import type { NewScan } from '@tracking/domain/schemas/scan';
import {
  applyScan,
  locationsNamedBy,
  measure,
  type AttributedScan,
} from '@tracking/domain/tracking';
import { assetMatcher } from './match-scans.ts';

interface Records {
  assets: Asset[];
  locations: Location[];
}

/**
 * What the server will make of these scans, taken oldest first: the records that they change.
 * `locations` must hold those near any scan that could set a pin.
 */
export function foldScans({ assets, locations }: Records, scans: NewScan[]): Records {
  const assetOf = assetMatcher(assets);
  const places = new Map(locations.map((location) => [location.id, location]));
  const scanned = new Map<string, Asset>();
  const pinned: Location[] = [];

  for (const scan of scans) {
    const original = assetOf(scan);
    if (original === null) continue;
    const asset = scanned.get(original.id) ?? original;
    const attributed = attributeScan(scan, asset, places);
    scanned.set(asset.id, applyScan(asset, attributed));

    const place = places.get(attributed.locationId);
    const pin = place && pinFrom(attributed, asset, place, places);
    if (pin) {
      const withPin = { ...place, ...pin, lastPinChange: pinChangeBy(attributed, asset) };
      places.set(place.id, withPin);
      pinned.push(withPin);
    }
  }

  const measured = [...scanned.values()].map((asset) => {
    const place = places.get(asset.locationId);
    return place ? measure(asset, place) : asset;
  });
  return { assets: measured, locations: pinned };
}

function attributeScan(
  scan: NewScan,
  asset: Asset,
  places: Map<string, Location>,
): NewScan & AttributedScan {
  const { movedToLocationId, visitedLocationId } = locationsNamedBy(scan);
  const attributed = {
    ...scan,
    id: scan.clientId,
    locationId: asset.locationId,
    visitedLocationId,
  };
  if (scan.kind !== 'move') return attributed;

  const target = places.get(movedToLocationId ?? '');
  return target ? { ...attributed, locationId: target.id } : { ...attributed, kind: 'confirm' };
}

function pinFrom(
  scan: NewScan & AttributedScan,
  asset: Asset,
  place: Location,
  places: Map<string, Location>,
): Point | null {
  const pin = missingPinFrom(scan, place);
  const wasAssignedThere = asset.assignedAt === null || asset.assignedAt <= scan.scannedAt;
  if (pin === null || !wasAssignedThere) return null;

  const otherPins = [...places.values()].flatMap((other) => pointOf(other) ?? []);
  const context = {
    isNewTag: asset.assignedAt === null && asset.assignedByScanId === scan.id,
    isStorage: place.accountId === null,
    isNearAnotherPin: isNearAnyPin(pin, otherPins),
    pinRemovedAt: place.lastPinChange?.changedAt ?? null,
    shownLocationId: scan.shownLocationId,
  };
  return maySetPin(scan, context) ? pin : null;
}

/** The member's name is added by the server. */
function pinChangeBy(scan: AttributedScan, asset: Asset): PinChange {
  return {
    source: 'scan',
    changedAt: scan.scannedAt,
    memberName: null,
    scan: { id: scan.id, assetId: asset.id, assetName: asset.name, assetCode: asset.code },
    earlierPin: null,
  };
}
