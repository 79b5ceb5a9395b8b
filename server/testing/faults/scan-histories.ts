import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ScanInput } from '@tracking/domain/schemas/scan';
import { addMinutes } from '@tracking/domain/time';
import { daysAgo, metersNorthOf, PIN, scanOf } from '../values.ts';

const FAR = metersNorthOf(PIN, 5000);

// Each would get another light from any scan before its last.
const ENDINGS = [
  { status: 'green', daysOld: 1, last: PIN, earlier: FAR },
  { status: 'red', daysOld: 1, last: FAR, earlier: PIN },
  { status: 'yellow', daysOld: 40, last: PIN, earlier: FAR },
] as const;

interface ScanHistory {
  scans: ScanInput[];
  /** What the asset must show once all of them are stored. */
  outcome: Partial<AssetWithStatus>;
}

/** An asset's scans, in an order that puts the last one somewhere else for each `index`. */
export function scanHistoryOf(asset: AssetWithStatus, index: number, length: number): ScanHistory {
  const ending = ENDINGS[index % ENDINGS.length] ?? ENDINGS[0];
  const lastScannedAt = daysAgo(ending.daysOld);
  const last = scanOf(asset, { at: ending.last, scannedAt: lastScannedAt });
  const earlier = Array.from({ length: length - 1 }, (_, age) =>
    scanOf(asset, { at: ending.earlier, scannedAt: addMinutes(lastScannedAt, -1 - age) }),
  );
  return {
    scans: earlier.toSpliced(index % length, 0, last),
    outcome: { id: asset.id, status: ending.status, lastScanId: last.clientId, lastScannedAt },
  };
}
