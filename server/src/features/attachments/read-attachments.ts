import { canSeeAttachments } from '@tracking/domain/attachment-access';
import type { Attachment, AttachmentQuery } from '@tracking/domain/schemas/attachment';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import type { Attachments, DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

const positionSchema = z.object({ addedAt: instant, id });

export type StoredAttachment = Selectable<Attachments>;

export function selectAttachments(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'attachments', Attachment> {
  return db
    .selectFrom('attachments')
    .select(['id', 'name', 'contentType', 'bytes', 'addedAt', 'memberId', 'removedAt'])
    .select(['assetId', 'scanId', 'serviceRecordId', 'locationId', 'accountId'])
    .select(nameOf('members', companyId, 'attachments.memberId').as('memberName'))
    .where('companyId', '=', companyId);
}

/** Oldest first. A removed attachment has no owner, so it is in no list. */
export async function listAttachments(
  db: Database,
  member: Member,
  { cursor, limit, assetId, ...otherOwner }: AttachmentQuery,
): Promise<Page<Attachment>> {
  if (!canSeeAttachments(member, otherOwner)) throw errors.forbidden();

  let attachments = selectAttachments(db, member.companyId).where((eb) =>
    assetId ? isOfAsset(member.companyId, assetId) : eb.and(otherOwner),
  );
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    attachments = attachments.where(sql<boolean>`(added_at, id) > (${last.addedAt}, ${last.id})`);
  }

  const rows = await attachments
    .orderBy('addedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => ({ addedAt: row.addedAt, id: row.id }));
}

/** The asset's own, and those of its faults and service. With `any(array(…))`, each uses an index. */
function isOfAsset(companyId: string, assetId: string): RawBuilder<boolean> {
  const ofAsset = sql`company_id = ${companyId} and asset_id = ${assetId}`;
  return sql`(
    asset_id = ${assetId}
    or scan_id = any(array(select id from scans where ${ofAsset}))
    or service_record_id = any(array(select id from service_records where ${ofAsset}))
  )`;
}

/** The whole row, of a removed attachment too. It is never sent to a member. */
export function findStoredAttachment(
  db: Database,
  companyId: string,
  attachmentId: string,
): Promise<StoredAttachment | undefined> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', attachmentId)
    .executeTakeFirst();
}

export async function getVisibleAttachment(
  db: Database,
  member: Member,
  attachmentId: string,
): Promise<StoredAttachment> {
  const attachment = await findStoredAttachment(db, member.companyId, attachmentId);
  if (attachment === undefined || attachment.removedAt !== null) throw errors.notFound('file');
  if (!canSeeAttachments(member, attachment)) throw errors.forbidden();
  return attachment;
}
