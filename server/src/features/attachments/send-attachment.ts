import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { errors } from '../../errors.ts';
import type { FileStore } from '../../services.ts';
import { fileKeyOf, thumbnailKeyOf } from './file-keys.ts';
import { isPicture } from './file-types.ts';
import type { StoredAttachment } from './read-attachments.ts';

const DAY_IN_SECONDS = 24 * 60 * 60;
// A client that takes nothing for this long is cut off, to close its file.
const STALLED_MS = 60_000;

export async function sendAttachment(
  reply: FastifyReply,
  files: FileStore,
  attachment: StoredAttachment,
  size: 'whole' | 'thumbnail',
): Promise<void> {
  const { contentType, name, accountId } = attachment;
  if (size === 'thumbnail' && !isPicture(contentType)) throw errors.notFound('thumbnail');
  const file = await files.open(
    size === 'whole' ? fileKeyOf(attachment) : thumbnailKeyOf(attachment),
  );
  if (file === null) throw errors.fileMissing();

  if (size === 'whole') reply.header('Content-Disposition', contentDisposition(name));
  // A file never changes, so browsers may cache it. An account's may name prices, and is not cached.
  if (accountId === null) {
    reply.headers({ 'Cache-Control': `private, max-age=${DAY_IN_SECONDS}`, Vary: 'Authorization' });
  }
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  await reply
    .type(size === 'whole' ? contentType : 'image/jpeg')
    .header('Content-Length', file.bytes)
    .send(file.content);
}
