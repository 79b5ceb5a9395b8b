import type { Identity } from '@tracking/domain/schemas/auth';
import type { Instant } from '@tracking/domain/time';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import type { CorrectedDevice } from './clock/corrected-clock.ts';
import type { LatestVersions } from './latest-versions.ts';
import type { SendProgress } from './outbox/items.ts';
import type { Owner } from './outbox/owner.ts';
import type { PhotoSender } from './photos/photo-sender.ts';
import type { SyncFailure } from './sync-failure.ts';

export interface SessionState extends Identity {
  /** Goes up whenever what screens read from SQLite may have changed. */
  revision: number;
  isOnline: boolean;
  activity: 'refreshing' | 'failed' | 'idle';
  /** Why the last sync failed. It stays during a retry, until one succeeds. */
  syncFailure: SyncFailure | null;
  /** When a download last reached its end. */
  updatedAt: Instant | null;
  isClockWrong: boolean;
  unsentCount: number;
  /** Sending has failed often enough to tell the user. It goes on all the same. */
  isSendingStuck: boolean;
  rejected: (SendProgress & { id: string })[];
}

/** One member's time signed in on this phone. The store's functions take it first. */
export interface Session {
  device: CorrectedDevice;
  api: AxiosInstance;
  serverUrl: string;
  token: string;
  owner: Owner;
  state: StoreApi<SessionState>;
  latestVersions: LatestVersions;
  photoSender: PhotoSender;
  /** The photos that an open screen has taken, and may yet store in the outbox. */
  heldPhotoIds: Set<string>;
  /** The fault photos that have been downloaded ahead since the session began. */
  downloadedPhotoIds: Set<string>;
  isClosed: boolean;
  /**
   * Sends, then downloads, then starts on the photos without waiting for them. It never rejects: a
   * failure shows in `syncFailure` and is retried.
   */
  refresh: () => Promise<void>;
  /** To be called after any write to the outbox or the cache. */
  showChanges: () => Promise<void>;
  close: () => void;
}

/** Until its first download has ended, the phone cannot call a code unknown. */
export function hasFinishedDownload(state: SessionState): boolean {
  return state.updatedAt !== null;
}
