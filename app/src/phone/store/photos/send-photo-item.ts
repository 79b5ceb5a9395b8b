import { attachmentSchema } from '@tracking/domain/schemas/attachment';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import { isAxiosError } from 'axios';
import { failureOf } from '../../../common/api-failure.ts';
import { isUnsent } from '../outbox/items.ts';
import type { PhotoItem } from '../outbox/photos.ts';
import { moveToBack } from '../outbox/write-outbox.ts';
import type { Session } from '../session.ts';

// A photo of 500 kB takes about four minutes at 16 kbit/s.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

const FINAL_REFUSALS = [
  'unsupported_file',
  'file_too_large',
  'damaged_file',
  'forbidden',
  'conflict',
  'invalid',
];

const FILE_GONE = { code: 'file_gone', message: 'Its file is no longer on this phone.' };

/** Gives the refusal, or null once the server has it. Throws when it should be tried again. */
export async function sendPhotoItem(
  session: Session,
  item: PhotoItem,
  signal: AbortSignal,
): Promise<ErrorBody | null> {
  try {
    return await (item.kind === 'photo' ? upload(session, item, signal) : remove(session, item));
  } catch (error) {
    const failure = failureOf(error);
    if (isFinal(failure, item)) return failure;
    if (mayBeCausedByItem(error)) await moveToBack(session.device.outboxDb, item.id);
    throw error;
  }
}

/** A restored server may lack the photo's scan. The sync before the second try sends that again. */
function isFinal({ code }: ErrorBody, item: PhotoItem): boolean {
  return code === 'not_found' ? item.failuresAlone > 0 : FINAL_REFUSALS.includes(code);
}

/** A 413 that gets this far is a proxy's. Its limit can be raised, so the photo is kept. */
function mayBeCausedByItem(error: unknown): boolean {
  if (!isAxiosError(error)) return true;
  const status = error.response?.status;
  return status === 404 || status === 413 || status === 500;
}

async function upload(
  session: Session,
  item: PhotoItem,
  signal: AbortSignal,
): Promise<ErrorBody | null> {
  if (!isUnsent(item) && (await isOnServer(session, item.id))) return null;

  const jpeg = await session.device.photoFiles.read(item.id);
  if (jpeg === null) return FILE_GONE;
  const reply = await session.api.put<unknown>(`/attachments/${item.id}`, jpeg, {
    params: { ...item.of, addedAt: item.madeAt },
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
  attachmentSchema.parse(reply.data);
  return null;
}

/** Recent work is sent again at each sign-in too. For photos, asking first saves the data plan. */
async function isOnServer({ api, device }: Session, id: string): Promise<boolean> {
  const reply = await api.head(`/attachments/${id}/file`, {
    // No cache on the way may answer for the server.
    params: { at: device.clock.now() },
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  return reply.status === 200 && reply.headers['content-type'] === 'image/jpeg';
}

async function remove({ api }: Session, { photoId }: PhotoItem): Promise<null> {
  try {
    await api.delete(`/attachments/${photoId}`);
  } catch (error) {
    // It never arrived, or is removed already.
    if (failureOf(error).code !== 'not_found') throw error;
  }
  return null;
}
