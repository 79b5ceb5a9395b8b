import {
  attachmentSchema,
  type Attachment,
  type AttachmentOwner,
} from '@tracking/domain/schemas/attachment';
import { pageOf } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import type { Session } from '../../store/session.ts';

const PAGE_SIZE = 200;
const pageSchema = pageOf(attachmentSchema);

export interface ServerPhotos {
  /** Oldest first. */
  photos: Attachment[];
  askedAt: Instant;
}

export async function fetchPhotos(
  { api, device }: Session,
  of: AttachmentOwner,
): Promise<ServerPhotos> {
  const askedAt = device.clock.now();
  const attachments: Attachment[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { ...of, cursor, limit: PAGE_SIZE };
    const page = pageSchema.parse((await api.get<unknown>('/attachments', { params })).data);
    attachments.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);

  const photos = attachments.filter(({ contentType }) => contentType !== 'application/pdf');
  return { photos, askedAt };
}
