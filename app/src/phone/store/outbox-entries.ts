import type { CapturedScan } from '@tracking/domain/captured-scan';
import { fullPlaceName } from '@tracking/domain/place-name';
import { SERVICE_KIND_NAMES } from '@tracking/domain/service';
import type { Instant } from '@tracking/domain/time';
import { listOf, sql } from '../device/sql.ts';
import { selectAssetsWithStatus } from './cache/read-assets.ts';
import { isUnsent, type SendProgress } from './outbox/items.ts';
import { listUnsynced } from './outbox/read-outbox.ts';
import { listUnsyncedReceipts } from './outbox/receipts.ts';
import { listUnsyncedService } from './outbox/service-records.ts';
import { listUnsyncedSwaps } from './outbox/swaps.ts';
import { readPhotoEntries } from './photos/photo-entries.ts';
import { readOutcomes } from './scan-outcomes.ts';
import type { Session } from './session.ts';
import { readTaskFailureEntries } from './tasks/task-entries.ts';

/** An outbox item of any kind, in the words that a person knows it by. */
export interface OutboxEntry extends SendProgress {
  id: string;
  /** What was done, such as "Move". */
  noun: string;
  madeAt: Instant;
  /** What it was done to. */
  name: string;
  code: string | null;
  /** Set for a photo, which goes after the scan or service record that it belongs to. */
  photo?: { parentId?: string };
}

/** The member's work that the server does not have, newest first. */
export async function readOutbox(
  session: Session,
): Promise<{ rejected: OutboxEntry[]; waiting: OutboxEntry[] }> {
  const entries = [
    ...(await readPhotoEntries(session)),
    ...(await readReceiptEntries(session)),
    ...(await readServiceEntries(session)),
    ...(await readSwapEntries(session)),
    ...(await readTaskFailureEntries(session)),
    ...(await readScanEntries(session)),
  ];
  entries.sort((one, other) => Date.parse(other.madeAt) - Date.parse(one.madeAt));
  return {
    rejected: entries.filter(({ sendStatus }) => sendStatus === 'rejected'),
    waiting: entries.filter(isUnsent),
  };
}

async function readScanEntries(session: Session): Promise<OutboxEntry[]> {
  const unsynced = await listUnsynced(session.device.outboxDb, session.owner);
  const ids = unsynced.filter(({ kind }) => kind === 'scan').map(({ id }) => id);
  const outcomes = await readOutcomes(session, ids);
  return outcomes.map(({ scan, asset, sendStatus, attempts, rejection }) => ({
    id: scan.id,
    noun: nounOf(scan),
    madeAt: scan.scannedAt,
    name: asset?.name ?? scan.rawCode,
    code: asset?.code ?? null,
    sendStatus,
    attempts,
    rejection,
  }));
}

function nounOf({ kind, working }: CapturedScan): string {
  switch (kind) {
    case 'move':
      return 'Move';
    case 'missing':
      return 'Not-found report';
    case 'confirm':
    case 'quick':
    case 'unknown':
      return working === false ? 'Non-working report' : 'Scan';
  }
}

async function readSwapEntries(session: Session): Promise<OutboxEntry[]> {
  const unsynced = await listUnsyncedSwaps(session.device.outboxDb, session.owner);
  return unsynced.map(({ swap: { takenOut, putIn }, ...progress }) => ({
    ...progress,
    id: putIn.id,
    noun: 'Swap',
    madeAt: putIn.scannedAt,
    name: `${putIn.rawCode} replaces ${takenOut.rawCode}`,
    code: null,
  }));
}

async function readServiceEntries(session: Session): Promise<OutboxEntry[]> {
  const unsynced = await listUnsyncedService(session.device.outboxDb, session.owner);
  const assetIds = unsynced.map(({ record }) => record.assetId);
  const assets = await selectAssetsWithStatus(session, sql`where assets.id in ${listOf(assetIds)}`);

  return unsynced.map(({ record, ...progress }) => {
    const asset = assets.find(({ id }) => id === record.assetId);
    return {
      ...progress,
      id: record.clientId,
      noun: SERVICE_KIND_NAMES[record.kind],
      madeAt: record.doneAt,
      name: asset?.name ?? 'An asset that is not in your list',
      code: asset?.code ?? null,
    };
  });
}

async function readReceiptEntries(session: Session): Promise<OutboxEntry[]> {
  const unsynced = await listUnsyncedReceipts(session.device.outboxDb, session.owner);
  return unsynced.map(
    ({ receipt: { clientId, signedAt, signerName, shownPlace }, ...progress }) => ({
      ...progress,
      id: clientId,
      noun: 'Receipt',
      madeAt: signedAt,
      name: shownPlace
        ? `${signerName}, ${fullPlaceName(shownPlace.accountName, shownPlace.locationName)}`
        : signerName,
      code: null,
    }),
  );
}
