import { listAllPhotoIds, type TakenPhoto } from '../outbox/photos.ts';
import type { Session } from '../session.ts';

/** Stores the file of a new photo. It stays until released, and after that only for the outbox. */
export async function holdPhoto(session: Session, jpeg: ArrayBuffer): Promise<TakenPhoto> {
  const { newId, clock, photoFiles } = session.device;
  const photo = { id: newId(), takenAt: clock.now() };
  session.heldPhotoIds.add(photo.id);
  try {
    await photoFiles.save(photo.id, jpeg);
    return photo;
  } catch (error) {
    await releasePhotos(session, [photo]);
    throw error;
  }
}

export async function releasePhotos(session: Session, photos: TakenPhoto[]): Promise<void> {
  if (photos.length === 0) return;
  for (const { id } of photos) session.heldPhotoIds.delete(id);
  await deleteUnusedFiles(session);
}

/** Deletes each file that neither a screen nor the outbox holds. A failure is left to the next time. */
export async function deleteUnusedFiles(session: Session): Promise<void> {
  const { photoFiles, outboxDb } = session.device;
  try {
    // A photo is held, then stored in the outbox, then released. Read in this order, none is missed.
    const fileIds = await photoFiles.listIds();
    const unheldIds = fileIds.filter((id) => !session.heldPhotoIds.has(id));
    // After a sign-out, the next member's open form may hold some of them.
    if (session.isClosed || unheldIds.length === 0) return;
    const storedIds = new Set(await listAllPhotoIds(outboxDb));

    for (const id of unheldIds) {
      if (!storedIds.has(id)) await photoFiles.delete(id);
    }
  } catch (error) {
    console.error(error);
  }
}
