import type { Company } from '@tracking/domain/schemas/company';
import type { TimelineEntry, TimelineTopic } from '@tracking/domain/schemas/timeline';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate } from '../../db/date-range.ts';
import { startsSql, staysSql } from './stays-sql.ts';

type Sql = RawBuilder<unknown>;

/** What puts an entry in its place. The rest of it is read only for a page. */
export interface TimelineEvent {
  kind: TimelineEntry['kind'];
  recordId: string;
  at: Instant;
  /** Orders the events of one instant. */
  rank: number;
  memberId: string | null;
  working: boolean | null;
}

/** A subquery for all that happened to one asset, as rows of `TimelineEvent`. */
export function eventsSql(company: Company, assetId: string, topic?: TimelineTopic): Sql {
  const ofAsset = sql`company_id = ${company.id} and asset_id = ${assetId}`;
  const isTheAsset = sql`company_id = ${company.id} and id = ${assetId}`;
  const endOfDisposalDay = endOfDate(sql.ref('disposedOn'), company.timeZone);

  return sql`(
    select * from (
      select 'scan' as kind, id::text as record_id, scanned_at as at, 3 as rank, member_id,
        case when kind <> 'missing' then working end as working, kind = 'move' as is_move
      from scans where ${ofAsset}
      union all
      -- A move made on a phone is among the scans already.
      select 'stay', starts.id::text, sorted_at, (starts.placed_at is not null)::int, null, null, true
      from ${startsSql(company)} as starts
      where asset_id = ${assetId} and (placed_at is null or scan_id is null)
        and id in (select id from ${staysSql(company, sql`${assetId}`)} as stays)
      union all
      select 'mark', id::text,
        coalesce(marked_at, (select created_at from assets where ${isTheAsset})),
        2, member_id, working, false
      from desk_marks where ${ofAsset}
      union all
      select 'service', id::text, done_at, 4, member_id, null, false
      from service_records where ${ofAsset} and removed_at is null
      union all
      select 'receipt', id::text, signed_at, 5, member_id, null, false
      from receipts
      where company_id = ${company.id}
        and id = any(array(select receipt_id from receipt_lines where ${ofAsset}))
      union all
      select 'file', id::text, added_at, 5, member_id, null, false
      from attachments where ${ofAsset}
      union all
      select 'disposal', id::text, least(deleted_at, ${endOfDisposalDay} - interval '1 millisecond'),
        6, null, null, true
      from assets where ${isTheAsset} and deleted_at is not null
    ) as events
    where ${topic ? isAbout(company.id, topic) : sql`true`}
  )`;
}

function isAbout(companyId: string, topic: TimelineTopic): Sql {
  switch (topic) {
    case 'scans':
      return sql`kind = 'scan'`;
    case 'moves':
      return sql`is_move`;
    case 'service':
      return sql`(kind = 'service' or working is not null)`;
    case 'photos': {
      const attachments = sql`select from attachments where company_id = ${companyId}`;
      return sql`case kind
        when 'scan' then exists (${attachments} and scan_id = record_id::uuid)
        when 'service' then exists (${attachments} and service_record_id = record_id::uuid)
        else kind in ('file', 'receipt')
      end`;
    }
  }
}
