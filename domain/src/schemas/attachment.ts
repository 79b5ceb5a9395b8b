import { z } from 'zod';
import { id, instant, text } from './fields.ts';
import { pageQuery } from './page.ts';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

export const ATTACHMENT_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'application/pdf',
] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

/** What an attachment belongs to. Exactly one is set. A fault is the scan that reported it. */
const ownerSchema = z.object({
  assetId: z.guid().nullable(),
  scanId: z.guid().nullable(),
  serviceRecordId: z.guid().nullable(),
  locationId: z.guid().nullable(),
  accountId: z.guid().nullable(),
});
type OwnerField = keyof z.output<typeof ownerSchema>;

/** A photo or a PDF. */
export const attachmentSchema = ownerSchema.extend({
  id: z.guid(),
  name: z.string(),
  contentType: z.enum(ATTACHMENT_TYPES),
  bytes: z.int(),
  addedAt: z.iso.datetime(),
  memberId: z.guid(),
  memberName: z.string().nullable(),
  /** Set only in the reply to sending one again that has been removed since. */
  removedAt: z.iso.datetime().nullable(),
});
export type Attachment = z.output<typeof attachmentSchema>;

const ownerQuerySchema = z.object({
  assetId: id.optional(),
  scanId: id.optional(),
  serviceRecordId: id.optional(),
  locationId: id.optional(),
  accountId: id.optional(),
});
/** Names one owner, as in `{ assetId }`. */
export type AttachmentOwner = z.output<typeof ownerQuerySchema>;

const OWNER_FIELDS: OwnerField[] = ownerSchema.keyof().options;

const exactlyOneOwner = z.refine<AttachmentOwner>(
  (query) => OWNER_FIELDS.filter((field) => query[field] !== undefined).length === 1,
  { path: ['assetId'], error: `Give exactly one of ${OWNER_FIELDS.join(', ')}.` },
);

export const newAttachmentSchema = ownerQuerySchema
  .extend({
    name: text(255).optional(),
    addedAt: instant.optional().describe('When the photo was taken, if it is sent later.'),
  })
  .check(exactlyOneOwner);
export type NewAttachment = z.output<typeof newAttachmentSchema>;

export const attachmentQuerySchema = pageQuery
  .extend(ownerQuerySchema.shape)
  .check(exactlyOneOwner);
export type AttachmentQuery = z.output<typeof attachmentQuerySchema>;
