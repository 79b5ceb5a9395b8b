import type { ScanKind } from './schemas/scan.ts';

export const SCAN_KIND_NAMES: Record<ScanKind, string> = {
  confirm: 'Scanned',
  quick: 'Quick scan',
  move: 'Moved here',
  missing: 'Reported not found',
  unknown: 'Unknown tag',
};
