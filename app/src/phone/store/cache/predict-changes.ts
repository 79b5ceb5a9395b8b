import type { CapturedScan } from '@tracking/domain/captured-scan';
import { pointOf, type Point } from '@tracking/domain/distance';
import { isNearAnyPin, maySetPin, missingPinFrom } from '@tracking/domain/pins';
import {
  assetMatcher,
  attributedLocationId,
  dropUnknownLocations,
} from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { PinChange } from '@tracking/domain/schemas/pin';
import { applyScan, measure, type AttributedScan } from '@tracking/domain/tracking';

interface Records {
  assets: Asset[];
  locations: Location[];
}

/**
 * What the server will make of these scans, taken oldest first: the records that they change.
 * `locations` must hold those near any scan that could set a pin.
 */
export function predictChanges({ assets, locations }: Records, scans: CapturedScan[]): Records {
  const assetOf = assetMatcher(assets);
  const locationsById = new Map(locations.map((location) => [location.id, location]));
  const scanned = new Map<string, Asset>();
  const pinned: Location[] = [];

  for (const captured of scans) {
    const original = assetOf(captured);
    if (original === null) continue;
    const asset = scanned.get(original.id) ?? original;
    const checked = dropUnknownLocations(captured, (id) => locationsById.has(id));
    const locationId = attributedLocationId(checked, asset);
    const scan = { ...checked, locationId: locationId ?? asset.locationId };
    scanned.set(asset.id, withArrival(asset, applyScan(asset, scan)));

    if (locationId === null || scan.namedUnknownLocation) continue;
    const location = locationsById.get(locationId);
    const pin = location && pinFrom(scan, asset, location, locationsById);
    if (pin) {
      const withPin = { ...location, ...pin, lastPinChange: pinChangeBy(scan, asset) };
      locationsById.set(location.id, withPin);
      pinned.push(withPin);
    }
  }

  const measured = [...scanned.values()].map((asset) => {
    const location = locationsById.get(asset.locationId);
    return location ? measure(asset, location) : asset;
  });
  return { assets: measured, locations: pinned };
}

function withArrival(before: Asset, after: Asset): Asset {
  return after.locationId === before.locationId ? after : { ...after, arrivedAt: after.assignedAt };
}

function pinFrom(
  scan: CapturedScan & AttributedScan,
  asset: Asset,
  location: Location,
  locationsById: Map<string, Location>,
): Point | null {
  const pin = missingPinFrom(scan, location);
  if (pin === null) return null;

  const otherPins = [...locationsById.values()].flatMap((other) => pointOf(other) ?? []);
  const context = {
    isNewTag: asset.assignedAt === null && asset.assignedByScanId === scan.id,
    isStorage: location.accountId === null,
    isNearAnotherPin: isNearAnyPin(pin, otherPins),
    pinRemovedAt: location.lastPinChange?.changedAt ?? null,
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
