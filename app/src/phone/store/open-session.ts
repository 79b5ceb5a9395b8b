import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createBackoff } from './backoff.ts';
import { readValue } from './cache/saved-values.ts';
import type { CorrectedDevice } from './clock/corrected-clock.ts';
import { downloadChanges } from './download-changes.ts';
import { createLatestVersions } from './latest-versions.ts';
import { oneAtATime } from './one-at-a-time.ts';
import { ownerOf } from './outbox/owner.ts';
import { sendOutbox } from './outbox/send-outbox.ts';
import { downloadFaultPhotos } from './photos/download-fault-photos.ts';
import { deleteUnusedFiles } from './photos/photo-files.ts';
import { createPhotoSender } from './photos/photo-sender.ts';
import { resumeLocating } from './record-scan.ts';
import type { SavedSignIn } from './saved-sign-in.ts';
import type { Session, SessionState } from './session.ts';
import { showChanges } from './show-changes.ts';
import { syncFailureOf, type SyncFailure } from './sync-failure.ts';

/** Starts sending and downloading for a member, and keeps at it until the session is closed. */
export async function openSession(
  device: CorrectedDevice,
  { api, serverUrl, token, identity }: SavedSignIn & { api: AxiosInstance },
): Promise<Session> {
  const updatedAt = await readValue(device.cacheDb, 'updatedAt');
  const state = createStore<SessionState>(() => ({
    ...identity,
    revision: 0,
    isOnline: true,
    activity: 'refreshing',
    syncFailure: null,
    updatedAt,
    isClockWrong: false,
    unsentCount: 0,
    isSendingStuck: false,
    rejected: [],
  }));
  const session: Session = {
    device,
    api,
    serverUrl,
    token,
    owner: ownerOf(identity),
    state,
    latestVersions: createLatestVersions(),
    photoSender: createPhotoSender(device, () => session),
    heldPhotoIds: new Set(),
    downloadedPhotoIds: new Set(),
    isClosed: false,
    refresh,
    showChanges: oneAtATime(() => showChanges(session)),
    close,
  };

  // Sending and downloading run independently, so that a long first download holds up no scan.
  const send = oneAtATime(() => sendOutbox(session));
  const download = oneAtATime(() => downloadChanges(session));
  const downloadPhotos = oneAtATime(() => downloadFaultPhotos(session).catch(console.error));
  const retry = createBackoff(device.clock, () => void refresh());
  let refreshesRunning = 0;

  async function refresh(): Promise<void> {
    refreshesRunning += 1;
    state.setState({ activity: 'refreshing' });
    const sendFailure = await catchFailure(send());
    const isSignalTooWeak = sendFailure?.cause === 'noSignal';
    if (isSignalTooWeak) session.photoSender.giveWay();
    const downloadFailure = await catchFailure(download());
    // Only a download tells of a restore, after which a photo's scan must go again first.
    if (downloadFailure === null && !isSignalTooWeak) {
      void session.photoSender.send().then(downloadPhotos);
    }
    refreshesRunning -= 1;
    if (refreshesRunning > 0 || session.isClosed) return;

    const syncFailure = sendFailure ?? downloadFailure;
    state.setState({ syncFailure, isClockWrong: device.clock.isPhoneClockWrong() });
    if (syncFailure === null) {
      retry.reset();
      state.setState({ activity: 'idle' });
    } else {
      retry.schedule();
      // Lights change with time even when nothing was downloaded, so screens read again.
      state.setState(({ revision }) => ({ activity: 'failed', revision: revision + 1 }));
    }
  }

  function close(): void {
    if (session.isClosed) return;
    session.isClosed = true;
    retry.reset();
    session.photoSender.stop();
    stopWatchingForeground();
    stopWatchingNetwork();
  }

  // The app may have been closed between a write to the outbox and its effect on the cache.
  await session.showChanges();
  await resumeLocating(session);
  void deleteUnusedFiles(session);

  const stopWatchingForeground = device.onForeground(() => {
    void refresh().then(() => deleteUnusedFiles(session));
  });
  const stopWatchingNetwork = device.network.watch((isOnline) => {
    const hasReconnected = isOnline && !state.getState().isOnline;
    state.setState({ isOnline });
    if (hasReconnected) void refresh();
  });
  void refresh();
  return session;
}

async function catchFailure(work: Promise<void>): Promise<SyncFailure | null> {
  try {
    await work;
    return null;
  } catch (error) {
    return syncFailureOf(error);
  }
}
