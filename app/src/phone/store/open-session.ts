import type { Identity } from '@tracking/domain/schemas/auth';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createBackoff } from './backoff.ts';
import { readValue } from './cache/saved-values.ts';
import type { CorrectedDevice } from './clock/corrected-clock.ts';
import { downloadChanges } from './download-changes.ts';
import { createLatestVersions } from './latest-versions.ts';
import { oneAtATime } from './one-at-a-time.ts';
import type { Owner } from './queue/queued-scan.ts';
import { resumeLocating } from './record-scan.ts';
import { sendScans } from './send-scans.ts';
import type { Session, SessionState } from './session.ts';
import { showChanges } from './show-changes.ts';

/** Starts sending and downloading for a member, and keeps at it until the session is closed. */
export async function openSession(
  device: CorrectedDevice,
  { api, owner, identity }: { api: AxiosInstance; owner: Owner; identity: Identity },
): Promise<Session> {
  const updatedAt = await readValue(device.cacheDb, 'updatedAt');
  const state = createStore<SessionState>(() => ({
    ...identity,
    revision: 0,
    isOnline: true,
    activity: 'refreshing',
    updatedAt,
    isClockWrong: false,
    unsentCount: 0,
    isSendingStuck: false,
    rejected: [],
  }));
  const session: Session = {
    device,
    api,
    owner,
    state,
    latestVersions: createLatestVersions(),
    isClosed: false,
    refresh,
    showChanges: oneAtATime(() => showChanges(session)),
    close,
  };

  // Each has a lane of its own, so that a long first download holds up no scan.
  const send = oneAtATime(() => sendScans(session));
  const download = oneAtATime(() => downloadChanges(session));
  const retry = createBackoff(device.clock, () => void refresh());
  let refreshesRunning = 0;

  async function refresh(): Promise<void> {
    refreshesRunning += 1;
    state.setState({ activity: 'refreshing' });
    const hasSent = await succeeds(send());
    const hasDownloaded = await succeeds(download());
    refreshesRunning -= 1;
    if (refreshesRunning > 0 || session.isClosed) return;

    state.setState({ isClockWrong: device.clock.isPhoneClockWrong() });
    if (hasSent && hasDownloaded) {
      retry.reset();
      state.setState({ activity: 'idle' });
    } else {
      retry.schedule();
      // Lights age with no news from the server too, so screens read again.
      state.setState(({ revision }) => ({ activity: 'failed', revision: revision + 1 }));
    }
  }

  function close(): void {
    if (session.isClosed) return;
    session.isClosed = true;
    retry.reset();
    stopWatchingForeground();
    stopWatchingNetwork();
  }

  // The app may have been closed between a write to the queue and its effect on the cache.
  await session.showChanges();
  await resumeLocating(session);

  const stopWatchingForeground = device.onForeground(() => void refresh());
  const stopWatchingNetwork = device.network.watch((isOnline) => {
    const hasReconnected = isOnline && !state.getState().isOnline;
    state.setState({ isOnline });
    if (hasReconnected) void refresh();
  });
  void refresh();
  return session;
}

async function succeeds(work: Promise<void>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch {
    return false;
  }
}
