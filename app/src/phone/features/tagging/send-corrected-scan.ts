import { codeKey } from '@tracking/domain/code';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { listByIds } from '../../store/queue/read-queue.ts';
import type { Session } from '../../store/session.ts';

export const SCAN_NOT_SENT = "Not saved. The tag's scan has yet to reach the server. Try again.";

/**
 * Under a corrected code, an asset takes only those scans of the tag that the server already has.
 * False while the save must wait for that.
 */
export async function sendScanIfCorrected(
  session: Session,
  scan: NewScan | undefined,
  code: string,
): Promise<boolean> {
  if (scan === undefined || codeKey(scan.rawCode) === codeKey(code)) return true;
  if (await isUnsent(session, scan)) await session.refresh();
  return !(await isUnsent(session, scan));
}

async function isUnsent({ device }: Session, scan: NewScan): Promise<boolean> {
  const [queued] = await listByIds(device.queueDb, [scan.clientId]);
  return queued?.stage === 'locating' || queued?.stage === 'waiting';
}
