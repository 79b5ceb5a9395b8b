import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { TimelineEntry } from '@tracking/domain/schemas/timeline';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectAttachments } from '../attachments/read-attachments.ts';
import { selectReceipts } from '../receipts/read-receipts.ts';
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

  const scans = await readById(idsOf('scan'), async (ids) => {
    const page = await listScans(db, company, { limit: ids.length }, ids);
    return page.items;
  });
  const stays = await readById(idsOf('stay'), (ids) => readStays(db, company, ids, { assetId }));
  const records = await readById(idsOf('service'), (ids) => readListedRecords(db, member, ids));
  const receipts = await readById(idsOf('receipt'), (ids) =>
    selectReceipts(db, company.id).where('id', '=', anyOf(ids)).execute(),
  );
  const disposals = await readById(idsOf('disposal'), (ids) =>
    db
      .selectFrom('assets')
      .select(['id', 'deleteReason'])
      .where('companyId', '=', company.id)
      .where('id', '=', anyOf(ids))
      .execute(),
  );
  const files = await readAttachmentsByEntry(db, company.id, idsOf);

  return events.flatMap(({ kind, recordId, at, memberName, working }): TimelineEntry | [] => {
    const id = `${kind}:${recordId}`;
    const entry = { id, at, memberName, attachments: files.get(id) ?? [] };
    const scan = scans.get(recordId);
    const stay = stays.get(recordId);
    const record = records.get(recordId);
    const receipt = receipts.get(recordId);
    const deleteReason = disposals.get(recordId)?.deleteReason;

    if (kind === 'scan' && scan) return { ...entry, kind, scan };
    if (kind === 'stay' && stay) return { ...entry, kind, stay };
    if (kind === 'service' && record) return { ...entry, kind, record };
    if (kind === 'receipt' && receipt) return { ...entry, kind, receipt };
    if (kind === 'mark' && working !== null) return { ...entry, kind, working };
    if (kind === 'disposal' && deleteReason) return { ...entry, kind, deleteReason };
    return kind === 'file' ? { ...entry, kind } : [];
  });
}

/** With no ids, nothing is asked of the database. */
async function readById<Row extends { id: string }>(
  ids: string[],
  read: (ids: string[]) => Promise<Row[]>,
): Promise<Map<string, Row>> {
  const rows = ids.length === 0 ? [] : await read(ids);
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
