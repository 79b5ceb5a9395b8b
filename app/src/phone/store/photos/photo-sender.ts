import { isAxiosError } from 'axios';
import type { Stop } from '../../device/device.ts';
import { createBackoff } from '../backoff.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import { countPhotoFailure, readNextPhotoItem, type PhotoItem } from '../outbox/photos.ts';
import { saveResults } from '../outbox/write-outbox.ts';
import type { Session } from '../session.ts';
import { sendPhotoItem } from './send-photo-item.ts';

export interface PhotoSender {
  /** Sends photos one by one, until none is left or one fails. It never rejects, and retries. */
  send: () => Promise<void>;
  /** Cuts off the upload, which may be filling a weak signal that a scan needs. It goes again later. */
  giveWay: () => void;
  stop: Stop;
}

export function createPhotoSender(
  device: Session['device'],
  getSession: () => Session,
): PhotoSender {
  const refresh = (): void => void getSession().refresh();
  const retry = createBackoff(device.clock, refresh);
  let cancelPause: Stop | null = null;
  let run = new AbortController();

  async function send(): Promise<void> {
    if (cancelPause !== null) return;
    run = new AbortController();
    try {
      const sentCount = await sendAll(getSession(), run.signal);
      retry.reset();
      // An asset may have a new picture.
      if (sentCount > 0) refresh();
    } catch (error) {
      if (getSession().isClosed) return;
      const pauseMs = retryAfterMs(error);
      if (pauseMs > 0) cancelPause = device.clock.after(pauseMs, endPause);
      else retry.schedule();
    }
  }

  function endPause(): void {
    cancelPause = null;
    refresh();
  }

  function stop(): void {
    retry.reset();
    cancelPause?.();
    run.abort();
  }

  return { send: oneAtATime(send), giveWay: () => run.abort(), stop };
}

async function sendAll(session: Session, signal: AbortSignal): Promise<number> {
  let sentCount = 0;
  while (!session.isClosed) {
    const item = await readNextPhotoItem(session.device.outboxDb, session.owner);
    if (item === undefined) return sentCount;
    await sendAndRecord(session, item, signal);
    sentCount += 1;
  }
  return 0;
}

async function sendAndRecord(
  session: Session,
  item: PhotoItem,
  signal: AbortSignal,
): Promise<void> {
  const { outboxDb, clock } = session.device;
  try {
    const refusal = await sendPhotoItem(session, item, signal);
    const result = refusal
      ? ({ outcome: 'rejected', error: refusal } as const)
      : ({ outcome: 'saved' } as const);
    await saveResults(outboxDb, [{ clientId: item.id, ...result }], clock.now());
  } catch (error) {
    if (session.state.getState().isOnline) await countPhotoFailure(outboxDb, item.id);
    throw error;
  } finally {
    await session.showChanges();
  }
}

/** How long a busy server has asked to be left alone. Zero if it has not. */
function retryAfterMs(error: unknown): number {
  if (!isAxiosError(error)) return 0;
  const seconds = Number(error.response?.headers['retry-after']);
  return Number.isNaN(seconds) ? 0 : seconds * 1000;
}
