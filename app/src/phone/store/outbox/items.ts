import { toApiScan, type CapturedScan } from '@tracking/domain/captured-scan';
import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import type { NewReceipt } from '@tracking/domain/schemas/receipt';
import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import type { NewTaskFailure } from '@tracking/domain/schemas/task';

/** Its item has the id and the time of `putIn`. */
export interface Swap {
  takenOut: CapturedScan;
  putIn: CapturedScan;
}

/** What each kind of item holds. Phones store these as JSON, so a changed shape needs a migration. */
interface Payloads {
  scan: CapturedScan;
  service: NewServiceRecord;
  swap: Swap;
  receipt: NewReceipt;
  taskFailure: NewTaskFailure;
  /** Its file has the item's id. */
  photo: { of: AttachmentOwner };
  photoRemoval: { of: AttachmentOwner; photoId: string };
}

export type ItemKind = keyof Payloads;

/** These have a sender of their own, so that no other item waits behind an upload. */
export const PHOTO_KINDS = ['photo', 'photoRemoval'] as const;

export type BatchKind = Exclude<ItemKind, (typeof PHOTO_KINDS)[number]>;

interface BatchRoute<Payload> {
  /** Takes an array, is idempotent on `clientId`, and answers as `POST /scans` does. */
  path: string;
  /** The `clientId` must be the item's id. */
  toApi: (payload: Payload) => { clientId: string };
  /** For large items, fewer than usual. */
  batchSize?: number;
}

export const BATCH_ROUTES: { [Kind in BatchKind]: BatchRoute<Payloads[Kind]> } = {
  scan: { path: '/scans', toApi: toApiScan },
  service: { path: '/service-records', toApi: (record) => record },
  receipt: { path: '/receipts', toApi: (receipt) => receipt, batchSize: 3 },
  taskFailure: { path: '/task-failures', toApi: (failure) => failure },
  swap: {
    path: '/swaps',
    toApi: ({ takenOut, putIn }) => ({
      clientId: putIn.id,
      takenOut: toApiScan(takenOut),
      putIn: toApiScan(putIn),
    }),
  },
};

/** One piece of a member's work, kept on the phone until the server has it. */
export interface OutboxItem<Kind extends ItemKind = ItemKind> {
  id: string;
  kind: Kind;
  payload: Payloads[Kind];
}

/**
 * - `locating`: stored, and still waiting for a GPS fix.
 * - `waiting`: ready to send. The item never changes from here on.
 * - `sent`: a reply has named it, but the phone's lists may not show its effect yet.
 * - `synced`: a complete download has followed, so they do.
 * - `rejected`: the server refused it. It stays until a person retries or discards it.
 */
type SendStatus = 'locating' | 'waiting' | 'sent' | 'synced' | 'rejected';

export interface SendProgress {
  sendStatus: SendStatus;
  /** How many tries to send it have failed. */
  attempts: number;
  /** Why the server refused it, fit to show. */
  rejection: string | null;
}

/** Whether the server has yet to answer for the item. */
export function isUnsent({ sendStatus }: SendProgress): boolean {
  return sendStatus === 'locating' || sendStatus === 'waiting';
}
