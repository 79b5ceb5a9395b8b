import type { ReactNode } from 'react';
import type { SyncFailure } from '../../store/sync-failure.ts';
import { Notice } from '../../ui/notice.tsx';

const KEEP_SCANNING = 'You can keep scanning. Your scans are safe here, and are sent afterwards.';

const WORDS: Record<SyncFailure['cause'], { title: string; advice: string }> = {
  noSignal: {
    title: "Can't reach the server",
    advice: 'There is no signal, or the server is not answering. The app keeps trying.',
  },
  diskFull: {
    title: "This phone's storage is full",
    advice: 'Free some space, so that the app can save scans and update its lists.',
  },
  serverError: {
    title: 'The server reported an error',
    advice: 'The app keeps trying. Tell your administrator if this goes on.',
  },
  unreadableReply: {
    title: "Can't read the server's reply",
    advice: 'This Wi-Fi may need a sign-in. Tell your administrator if it happens elsewhere too.',
  },
  appOutdated: {
    title: 'Update this app',
    advice: `It is older than your company's server. ${KEEP_SCANNING}`,
  },
  serverOutdated: {
    title: 'The server needs an update',
    advice: `It is older than this app, so tell your administrator. ${KEEP_SCANNING}`,
  },
  unexpected: {
    title: 'Something went wrong while syncing',
    advice: 'The app keeps trying. Tell your administrator if this goes on.',
  },
};

export function SyncFailureNotice({ failure }: { failure: SyncFailure }): ReactNode {
  const { title, advice } = WORDS[failure.cause];
  const message = failure.detail === undefined ? advice : `${advice} (${failure.detail})`;
  return <Notice tone="yellow" title={title} message={message} />;
}
