import type { DistanceUnit } from '@tracking/domain/distance';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { TimelineEntry, TimelineQuery } from '@tracking/domain/schemas/timeline';
import { placeOfEntry, titleOfEntry, workingOfEntry } from '@tracking/domain/timeline';
import { listTimeline } from '../../history/list-timeline.ts';
import { money, text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsAtOnce } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { scanColumns } from './history.ts';

const ENTRY: Column<TimelineEntry>[] = [
  time('When', (entry) => entry.at),
  text('What', titleOfEntry),
  text(FIELD_LABELS.accountName, (entry) => placeOfEntry(entry)?.accountName),
  text(FIELD_LABELS.locationName, (entry) => placeOfEntry(entry)?.locationName),
  text('By', (entry) => entry.memberName),
  yesOrNo(FIELD_LABELS.working, workingOfEntry),
  text('Note', noteOf),
  money('Service cost', (entry) => (entry.kind === 'service' ? entry.record.costCents : null)),
  text('Files', (entry) => entry.attachments.map(({ name }) => name).join('; ')),
];

const SAID_ALREADY = ['Scan', 'Asset', ...ENTRY.map(({ header }) => header)];

/** The rest of what the export of scans holds, such as the position. */
function scanDetails(unit: DistanceUnit): Column<TimelineEntry>[] {
  return scanColumns(unit)
    .filter(({ header }) => !SAID_ALREADY.includes(header))
    .map((column) => ({
      ...column,
      read: (entry) => (entry.kind === 'scan' ? column.read(entry.scan) : null),
    }));
}

export async function timelineTable(
  { db, member, company }: ExportContext,
  query: TimelineQuery,
): Promise<Table<TimelineEntry>> {
  const rows = await rowsAtOnce((page) =>
    listTimeline(db, { member, company }, { ...query, ...page }),
  );
  return { columns: [...ENTRY, ...scanDetails(company.distanceUnit)], rows };
}

function noteOf(entry: TimelineEntry): string | null {
  if (entry.kind === 'scan') return entry.scan.note;
  return entry.kind === 'service' ? entry.record.note : null;
}
