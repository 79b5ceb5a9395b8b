import type { Identity } from '@tracking/domain/schemas/auth';
import { wholeNumber } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type { TimelineEntry, TimelineQuery } from '@tracking/domain/schemas/timeline';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { nameOf } from '../../db/names.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { readEntries, type NamedEvent } from './read-entries.ts';
import { eventsSql } from './timeline-sql.ts';

const positionSchema = z.tuple([
  z.iso.datetime({ precision: 3 }).refine((time) => time >= '1000'),
  wholeNumber(0, 9),
  sortKey,
]);

/** All that happened to an asset, the latest first. */
export async function listTimeline(
  db: Database,
  identity: Identity,
  { assetId, show, cursor, limit, ...dates }: TimelineQuery,
): Promise<Page<TimelineEntry>> {
  const { company } = identity;
  const isAfterCursor = cursor
    ? sql`(at, rank, record_id) < (${sql.join(decodeCursor(cursor, positionSchema))})`
    : sql`true`;

  const { rows } = await sql<NamedEvent>`
    select *, ${nameOf('members', company.id, 'events.memberId')} as member_name
    from ${eventsSql(company, assetId, show)} as events
    where ${isWithinDates('at', dates, company.timeZone)} and ${isAfterCursor}
    order by at desc, rank desc, record_id desc limit ${limit + 1}
  `.execute(db);

  const page = toPage(rows, limit, ({ at, rank, recordId }) => [at, rank, recordId]);
  return { ...page, items: await readEntries(db, identity, assetId, page.items) };
}
