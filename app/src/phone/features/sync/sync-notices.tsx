import { countOf } from '@tracking/domain/text';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionState } from '../../hooks/use-session.ts';
import { needsUpdate } from '../../store/sync-failure.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SyncFailureNotice } from './sync-failure-notice.tsx';

/** Whatever about sending needs the user's attention. Usually nothing. */
export function SyncNotices(): ReactNode {
  const router = useRouter();
  const { isSendingStuck, isClockWrong, rejected, syncFailure } = useSessionState((state) => state);
  const versionFailure = needsUpdate(syncFailure) ? syncFailure : null;
  const openOutbox = (): void => router.navigate('/outbox');

  return (
    <>
      {versionFailure && <SyncFailureNotice failure={versionFailure} />}
      {rejected.length > 0 && (
        <Notice tone="red" title={`The server refused ${countOf(rejected.length, 'item')}`}>
          <Button label="See why" variant="plain" onPress={openOutbox} />
        </Notice>
      )}
      {isSendingStuck && !versionFailure && (
        <Notice
          tone="yellow"
          title="Some scans not sent"
          message="Your work is safe on this phone, which keeps trying."
        >
          <Button label="See what is waiting" variant="plain" onPress={openOutbox} />
        </Notice>
      )}
      {isClockWrong && (
        <Notice
          tone="yellow"
          title="This phone's clock is wrong"
          message="It is over 5 minutes off. The app corrects the time of your scans, but with no signal it can only estimate. Set the date and time to automatic."
        />
      )}
    </>
  );
}
