import type { CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import { isUnsent } from '../../store/outbox/items.ts';
import { listScansById } from '../../store/outbox/scans.ts';
import type { Session } from '../../store/session.ts';

export const SCAN_NOT_SENT = "Not saved. The tag's scan has yet to reach the server. Try again.";

/**
 * Under a corrected code, an asset takes only those scans of the tag that the server already has.
 * False while the save must wait for that.
 */
export async function sendScanIfCorrected(
  session: Session,
  scan: CapturedScan | undefined,
  code: string,
): Promise<boolean> {
  if (scan === undefined || codeKey(scan.rawCode) === codeKey(code)) return true;
  if (await isScanUnsent(session, scan)) await session.refresh();
  return !(await isScanUnsent(session, scan));
}

async function isScanUnsent({ device }: Session, scan: CapturedScan): Promise<boolean> {
  const [stored] = await listScansById(device.outboxDb, [scan.id]);
  return stored !== undefined && isUnsent(stored);
}
