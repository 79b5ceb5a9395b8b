import { canAddDocument, canSeeAttachments } from '@tracking/domain/attachment-access';
import type { Attachment, NewAttachment } from '@tracking/domain/schemas/attachment';
import type { Member } from '@tracking/domain/schemas/member';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { createFairQueue } from '../../http/fair-queue.ts';
import type { Requester } from '../../http/requester.ts';
import type { FileServices, FileStore } from '../../services.ts';
import { allKeysOf, fileKeyOf, thumbnailKeyOf, type FileOwner } from './file-keys.ts';
import { fileNameOf, isPicture } from './file-types.ts';
import { findOwner } from './find-owner.ts';
import { prepareFile } from './prepare-file.ts';
import {
  findStoredAttachment,
  selectAttachments,
  type StoredAttachment,
} from './read-attachments.ts';
import type { SentFile } from './receive-file.ts';
import { updateAssetOf } from './update-asset.ts';

// One at a time, since the largest picture takes a core for seconds, and 700 MB.
const queueFile = createFairQueue({ total: 1, perCompany: 1 });

interface Upload {
  id: string;
  query: NewAttachment;
  file: SentFile;
  requester: Requester;
}

/** The files are stored before the row, so that no row ever names a file that is not there. */
export async function addAttachment(
  services: FileServices,
  member: Member,
  upload: Upload,
): Promise<Attachment> {
  const { db, files } = services;
  const { companyId } = member;
  const { id, query, file } = upload;
  const sent = { companyId, id, contentType: file.contentType, sentHash: file.sentHash };

  const earlier = await findStoredAttachment(db, companyId, id);
  if (earlier === undefined) {
    if (!isPicture(file.contentType) && !canAddDocument(member, query)) throw errors.photosOnly();
    const owner = await findOwner(db, companyId, query);
    const bytes = owner === null ? 0 : await storeFiles(files, sent, upload);
    await writeCompany(services, member, (write) => insertOnce(write, member, sent, bytes, query));
  } else {
    checkRepeat(member, earlier, sent);
    if (await lacksFiles(files, earlier)) await storeFiles(files, sent, upload);
  }
  return selectAttachments(db, companyId).where('id', '=', id).executeTakeFirstOrThrow();
}

function checkRepeat(member: Member, earlier: StoredAttachment, sent: FileOwner): void {
  if (earlier.sentHash !== sent.sentHash) throw errors.conflict('id', 'Another file has this id.');
  if (!canSeeAttachments(member, earlier)) throw errors.forbidden();
}

/** After a restore, the database may know of a file that the backup did not hold. */
async function lacksFiles(files: FileStore, attachment: StoredAttachment): Promise<boolean> {
  if (attachment.removedAt !== null) return false;
  const present = await Promise.all(allKeysOf(attachment).map((key) => files.has(key)));
  return present.includes(false);
}

/** Gives the size of the stored file. */
function storeFiles(files: FileStore, sent: FileOwner, upload: Upload): Promise<number> {
  return queueFile(upload.requester, async () => {
    const { content, thumbnail } = await prepareFile(await upload.file.read(), sent.contentType);
    await files.add(fileKeyOf(sent), content);
    if (thumbnail !== null) await files.add(thumbnailKeyOf(sent), thumbnail);
    return content.length;
  });
}

async function insertOnce(
  write: Write,
  member: Member,
  sent: FileOwner,
  bytes: number,
  query: NewAttachment,
): Promise<void> {
  const earlier = await findStoredAttachment(write.db, write.companyId, sent.id);
  if (earlier !== undefined) return checkRepeat(member, earlier, sent);

  const owner = await findOwner(write.db, write.companyId, query);
  // A photo of a record that has been removed is stored as removed, so its phone stops sending it.
  const ownerColumns = owner ?? { removedAt: write.now };
  const name = fileNameOf(query.name, sent.contentType);
  const addedAt = query.addedAt && query.addedAt < write.now ? query.addedAt : write.now;
  await write.db
    .insertInto('attachments')
    .values({ ...sent, ...ownerColumns, memberId: member.id, name, bytes, addedAt })
    .execute();
  if (owner) await updateAssetOf(write, owner);
}
