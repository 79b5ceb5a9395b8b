import type { ReactNode } from 'react';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { RejectedScan } from './rejected-scan.tsx';

/** Whatever about sending needs the user's attention. Usually nothing. */
export function SyncNotices(): ReactNode {
  const { refresh } = useSession();
  const { activity, isSendingStuck, isClockWrong, rejected } = useSessionState((state) => state);

  return (
    <>
      {isSendingStuck && (
        <Notice
          tone="yellow"
          title="Some scans not sent"
          message="They are safe on this phone, which keeps trying."
        >
          <Button
            label="Send now"
            variant="plain"
            busy={activity === 'refreshing'}
            onPress={() => void refresh()}
          />
        </Notice>
      )}
      {isClockWrong && (
        <Notice
          tone="yellow"
          title="This phone's clock is wrong"
          message="It is over 5 minutes off, so scans get the wrong time. Set the date and time to automatic."
        />
      )}
      {rejected.map((queued) => (
        <RejectedScan key={queued.scan.clientId} queued={queued} />
      ))}
    </>
  );
}
