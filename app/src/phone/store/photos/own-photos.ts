import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { sql } from '../../device/sql.ts';
import { commitToOutbox } from '../commit-to-outbox.ts';
import {
  addPhotoStatements,
  listPhotoItems,
  type PhotoItem,
  type TakenPhoto,
} from '../outbox/photos.ts';
import { addItemStatements } from '../outbox/write-outbox.ts';
import type { Session } from '../session.ts';
import { deleteUnusedFiles } from './photo-files.ts';

/** What the member has lately done to photos, which the server may not know yet. */
export interface OwnPhotos {
  /** Oldest first. Their files are on the phone. */
  added: PhotoItem[];
  removedIds: string[];
}

export async function readOwnPhotos({ device, owner }: Session): Promise<OwnPhotos> {
  const items = await listPhotoItems(device.outboxDb, owner);
  const removals = items.filter(
    ({ kind, sendStatus }) => kind === 'photoRemoval' && sendStatus !== 'rejected',
  );
  return {
    added: items.filter(({ kind }) => kind === 'photo'),
    removedIds: removals.map(({ photoId }) => photoId),
  };
}

/** For a record that the server has. The photos of a scan are stored with the scan. */
export async function addPhotos(
  session: Session,
  photos: TakenPhoto[],
  of: AttachmentOwner,
): Promise<void> {
  if (photos.length > 0)
    await commitToOutbox(session, addPhotoStatements(session.owner, photos, of));
}

/** The server is told even of one that still waits, since its upload may have got through. */
export async function removePhoto(
  session: Session,
  photoId: string,
  of: AttachmentOwner,
): Promise<void> {
  const { device, owner } = session;
  await commitToOutbox(session, [
    sql`delete from outbox where id = ${photoId} and kind = 'photo'`,
    ...addItemStatements(owner, {
      id: device.newId(),
      kind: 'photoRemoval',
      payload: { of, photoId },
      madeAt: device.clock.now(),
      sendStatus: 'waiting',
    }),
  ]);
  await deleteUnusedFiles(session);
}
