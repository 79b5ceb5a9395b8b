import type { ServiceListFilter, WaitingAsset } from '@tracking/domain/schemas/service';
import { brokenSince } from '@tracking/domain/service';
import { dateIn } from '@tracking/domain/time';
import { rankWaiting, readWaiting } from '../../service/list-waiting.ts';
import { date, number, text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { ACCOUNT_AND_LOCATION, CODE_AND_NAME, fieldColumn } from './shared-columns.ts';

const WAITING: Column<WaitingAsset>[] = [
  ...ACCOUNT_AND_LOCATION,
  ...CODE_AND_NAME,
  fieldColumn('make'),
  fieldColumn('model'),
  fieldColumn('serial'),
  fieldColumn('working'),
  yesOrNo('Maintenance due', (asset) => asset.isDue),
  number('Days waiting', (asset) => asset.daysWaiting),
  time('Fault reported', (asset) => (asset.working ? null : brokenSince(asset))),
  text('Reported by', (asset) => asset.fault?.reportedBy),
  text('Fault', (asset) => asset.fault?.note),
  date('Service due', (asset) => asset.serviceDueOn),
  fieldColumn('warrantyEndsOn'),
];

export async function serviceListTable(
  exportContext: ExportContext,
  filter: ServiceListFilter,
): Promise<Table<WaitingAsset>> {
  const { company, now } = exportContext;
  const context = { ...exportContext, today: dateIn(company.timeZone, now) };
  const ranked = new Map((await rankWaiting(context, filter)).map((row) => [row.id, row]));

  const rows = rowsByIds([...ranked.keys()], (ids) =>
    readWaiting(
      context,
      ids.flatMap((id) => ranked.get(id) ?? []),
    ),
  );
  return { columns: WAITING, rows };
}
