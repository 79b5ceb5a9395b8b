import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Fix } from '../../device/device.ts';
import type { Reading } from '../scanner/viewfinder.tsx';

export interface ScannedAsset {
  asset: AssetWithStatus;
  reading: Reading;
  /** Where its sticker was read. */
  fix: Fix | null;
}

export interface SavedSwap {
  /** Of the replacement's move. */
  scanId: string;
  /** Either sticker may still be in front of the camera. */
  codes: string[];
}

/** What the card of a broken asset hands to a swap. */
export interface SwapStart {
  broken: ScannedAsset;
  /** The location of the visit on which the broken asset was scanned. */
  visitedLocationId: string | null;
  onSwapped: (saved: SavedSwap) => void;
}
