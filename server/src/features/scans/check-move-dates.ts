import { checkMoveDate } from '@tracking/domain/asset-figures';
import { fromApiScan } from '@tracking/domain/captured-scan';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { dateIn } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { matchAssets } from './resolve-scans.ts';

/**
 * Finds the moves that are dated before their asset was bought, as a phone with a reset clock
 * sends them. They would change the tax of past years. Gives what is wrong, by the scan's id.
 */
export async function checkMoveDates(
  write: Write,
  timeZone: string,
  newScans: NewScan[],
): Promise<Map<string, string>> {
  const problems = new Map<string, string>();
  const moves = newScans.filter((scan) => scan.kind === 'move');
  if (moves.length === 0) return problems;

  const { scans, assets } = await matchAssets(write, moves.map(fromApiScan));
  for (const scan of scans) {
    const asset = assets.find(({ id }) => id === scan.assetId);
    const problem = asset && checkMoveDate(asset, dateIn(timeZone, scan.scannedAt));
    if (problem) problems.set(scan.id, problem);
  }
  return problems;
}
