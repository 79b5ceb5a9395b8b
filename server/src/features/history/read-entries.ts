import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { TimelineEntry } from '@tracking/domain/schemas/timeline';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectAttachments } from '../attachments/read-attachments.ts';
import { listScans } from '../scans/list-scans.ts';
import { readListedRecords } from '../service/read-records.ts';
import { readStays } from './list-stays.ts';
import type { TimelineEvent } from './timeline-sql.ts';

export type NamedEvent = TimelineEvent & { memberName: string | null };

type IdsOf = (kind: TimelineEvent['kind']) => string[];

/** Gives each event its scan, stay or record, and its photos. */
export async function readEntries(
  db: Database,
  { member, company }: Identity,
  assetId: string,
  events: NamedEvent[],
): Promise<TimelineEntry[]> {
  const idsOf: IdsOf = (kind) =>
    events.filter((event) => event.kind === kind).map((event) => event.recordId);

  const scanPage = await listScans(db, company, { limit: events.length }, idsOf('scan'));
  const scans = byId(scanPage.items);
  const stays = byId(await readStays(db, company, idsOf('stay'), {}));
  const records = byId(await readListedRecords(db, member, idsOf('service')));
  const files = await readAttachmentsByEntry(db, company.id, idsOf);
  const asset = await db
    .selectFrom('assets')
    .select('deleteReason')
    .where('companyId', '=', company.id)
    .where('id', '=', assetId)
    .executeTakeFirst();

  return events.flatMap(({ kind, recordId, at, memberName, working }): TimelineEntry | [] => {
    const id = `${kind}:${recordId}`;
    const entry = { id, at, memberName, attachments: files.get(id) ?? [] };
    const scan = scans.get(recordId);
    const stay = stays.get(recordId);
    const record = records.get(recordId);
    const deleteReason = asset?.deleteReason;

    if (kind === 'scan' && scan) return { ...entry, kind, scan };
    if (kind === 'stay' && stay) return { ...entry, kind, stay };
    if (kind === 'service' && record) return { ...entry, kind, record };
    if (kind === 'mark' && working !== null) return { ...entry, kind, working };
    if (kind === 'disposal' && deleteReason) return { ...entry, kind, deleteReason };
    return kind === 'file' ? { ...entry, kind } : [];
  });
}

function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function readAttachmentsByEntry(
  db: Database,
  companyId: string,
  idsOf: IdsOf,
): Promise<Map<string, Attachment[]>> {
  const attachments = await selectAttachments(db, companyId)
    .where((eb) =>
      eb.or([
        eb('id', '=', anyOf(idsOf('file'))),
        eb('scanId', '=', anyOf(idsOf('scan'))),
        eb('serviceRecordId', '=', anyOf(idsOf('service'))),
      ]),
    )
    .orderBy('addedAt')
    .orderBy('id')
    .execute();

  return Map.groupBy(attachments, ({ id, scanId, serviceRecordId }) => {
    if (scanId !== null) return `scan:${scanId}`;
    return serviceRecordId === null ? `file:${id}` : `service:${serviceRecordId}`;
  });
}
