import {
  attachmentSchema,
  type Attachment,
  type AttachmentOwner,
} from '@tracking/domain/schemas/attachment';
import type { Instant } from '@tracking/domain/time';
import { fetchAllPages } from '../../store/fetch-all-pages.ts';
import type { Session } from '../../store/session.ts';

export interface ServerPhotos {
  /** Oldest first. */
  photos: Attachment[];
  askedAt: Instant;
}

export async function fetchPhotos(session: Session, of: AttachmentOwner): Promise<ServerPhotos> {
  const askedAt = session.device.clock.now();
  const attachments = await fetchAllPages(session, '/attachments', of, attachmentSchema);

  const photos = attachments.filter(({ contentType }) => contentType !== 'application/pdf');
  return { photos, askedAt };
}
