import type { NewScan } from '@tracking/domain/schemas/scan';

/**
 * - `locating`: stored, and still waiting for a fix.
 * - `waiting`: ready to send. The scan never changes from here on.
 * - `sent`: a reply has named it, but the phone's lists may not hold its effect yet.
 * - `synced`: a whole download has followed, so they do.
 * - `rejected`: the server refused it. It stays until a person retries or discards it.
 */
export type Stage = 'locating' | 'waiting' | 'sent' | 'synced' | 'rejected';

export interface QueuedScan {
  scan: NewScan;
  stage: Stage;
  /** How many tries to send it have failed. */
  attempts: number;
  /** Why the server refused it, fit to show. */
  rejection: string | null;
}

/** A scan is sent only as the member who made it, to the server that it was made for. */
export interface Owner {
  serverUrl: string;
  memberId: string;
  memberName: string;
}
