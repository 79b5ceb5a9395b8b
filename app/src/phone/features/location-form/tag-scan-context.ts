import { isGoodFix, pointOf, type Point, type ScanPosition } from '@tracking/domain/distance';
import { createContext, use } from 'react';

/** The scan of the asset that is being tagged or moved, for the sheets that add its location. */
export const TagScanContext = createContext<ScanPosition | null>(null);

/** Where that tag was scanned, if the fix was good enough for a pin. */
export function useScannedPoint(): Point | null {
  const scan = use(TagScanContext);
  return scan && isGoodFix(scan.accuracyM) ? pointOf(scan) : null;
}
