import type { ReactNode } from 'react';
import { formatExactTime } from '../../../common/format-time.ts';
import { useSession } from '../../hooks/use-session.ts';
import type { QueuedScan } from '../../store/queue/queued-scan.ts';
import { discardRejected, retryRejected } from '../../store/rejected-scans.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

export function RejectedScan({ queued: { scan, rejection } }: { queued: QueuedScan }): ReactNode {
  const session = useSession();
  const subject = `${scan.kind === 'move' ? 'move' : 'scan'} of ${scan.rawCode}`;

  async function confirmDiscard(): Promise<void> {
    const isAgreed = await session.device.confirm({
      title: `Discard the ${subject}?`,
      message: `It was made on ${formatExactTime(scan.scannedAt)}, and cannot be brought back.`,
      confirmLabel: 'Discard',
    });
    if (isAgreed) await discardRejected(session, scan.clientId);
  }

  return (
    <Notice tone="red" title={`The ${subject} was refused`} message={rejection}>
      <Button
        label="Retry"
        variant="plain"
        onPress={() => void retryRejected(session, scan.clientId)}
      />
      <Button label="Discard" variant="plain" onPress={() => void confirmDiscard()} />
    </Notice>
  );
}
