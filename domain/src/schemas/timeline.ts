import { z } from 'zod';
import { assetSchema } from './asset.ts';
import { attachmentSchema } from './attachment.ts';
import { id } from './fields.ts';
import { dateRange, datesInOrder, staySchema } from './history.ts';
import { pageQuery } from './page.ts';
import { listedReceiptSchema } from './receipt.ts';
import { scanSchema } from './scan.ts';
import { listedServiceRecordSchema } from './service.ts';

const timelineTopicSchema = z.enum(
  ['scans', 'moves', 'service', 'photos'],
  'Choose scans, moves, service or photos.',
);
export type TimelineTopic = z.output<typeof timelineTopicSchema>;

export const timelineQuerySchema = pageQuery
  .extend({ ...dateRange.shape, assetId: id, show: timelineTopicSchema.optional() })
  .check(datesInOrder);
export type TimelineQuery = z.output<typeof timelineQuerySchema>;

const entry = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  /** Null where nobody is on record. */
  memberName: z.string().nullable(),
  attachments: z.array(attachmentSchema),
});

/** One thing that happened to an asset. A move or a fault from a phone is a `scan`. */
export const timelineEntrySchema = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('scan'), scan: scanSchema }),
  /** Its first stay, or one that began with a move entered at a desk. */
  entry.extend({ kind: z.literal('stay'), stay: staySchema }),
  /** A form or a file said whether it works. */
  entry.extend({ kind: z.literal('mark'), working: z.boolean() }),
  entry.extend({ kind: z.literal('service'), record: listedServiceRecordSchema }),
  entry.extend({ kind: z.literal('receipt'), receipt: listedReceiptSchema }),
  /** A photo or a document of the asset itself. */
  entry.extend({ kind: z.literal('file') }),
  entry.extend({
    kind: z.literal('disposal'),
    deleteReason: assetSchema.shape.deleteReason.unwrap(),
  }),
]);
export type TimelineEntry = z.output<typeof timelineEntrySchema>;
