import type { Point } from '@tracking/domain/distance';
import { isNearAnyPin, maySetPin, missingPinFrom } from '@tracking/domain/pins';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { isAfter, momentOf } from '@tracking/domain/tracking';
import { logEdit } from '../../db/change-log.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { listNearestPins } from './nearest-pins.ts';
import { addPinChanges, readLastPinChangeTime } from './pin-changes.ts';
import { createdItsAsset, placementAt, type Placements, type ScanOfAsset } from './placements.ts';
import { remeasureAssetsAt } from './remeasure.ts';

/** Gives each unpinned location the position of its first suitable scan. True if it set any. */
export async function setMissingPins(
  write: Write,
  scans: (ScanOfAsset & Pick<NewScan, 'shownLocationId'>)[],
  placements: Placements,
): Promise<boolean> {
  const oldestFirst = scans.toSorted((a, b) => (isAfter(momentOf(a), momentOf(b)) ? 1 : -1));
  const pinned = new Set<string>();

  for (const scan of oldestFirst) {
    const placement = placementAt(placements, scan);
    const { locationId } = placement;
    const pin = missingPinFrom(scan, placement);
    if (pin === null || pinned.has(locationId)) continue;

    const context = {
      isNewTag: createdItsAsset(placements, scan),
      isStorage: placement.accountId === null,
      isNearAnotherPin: isNearAnyPin(pin, await listNearestPins(write, pin, 1)),
      pinRemovedAt: await readLastPinChangeTime(write, locationId),
      shownLocationId: scan.shownLocationId,
    };
    if (maySetPin({ ...scan, locationId }, context)) {
      await setPin(write, locationId, pin, scan);
      pinned.add(locationId);
    }
  }
  return pinned.size > 0;
}

async function setPin(write: Write, id: string, pin: Point, scan: ScanOfAsset): Promise<void> {
  await write.db
    .updateTable('locations')
    .set({ ...pin, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'location', { id }, pin);
  await addPinChanges(write, [{ locationId: id, source: 'scan', scan }]);
  await remeasureAssetsAt(write, id);
}
