import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ModelFigures, ModelQuery } from '@tracking/domain/schemas/model-report';
import type { ListedServiceRecord, ServiceRecordQuery } from '@tracking/domain/schemas/service';
import { knownServiceCents, SERVICE_KIND_NAMES } from '@tracking/domain/service';
import { rankModels } from '../../reports/rank-models.ts';
import { matchingRecords } from '../../service/filter-records.ts';
import { listRecords } from '../../service/read-records.ts';
import { date, money, number, text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsAtOnce, rowsByPages } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { ACCOUNT_AND_LOCATION, fieldColumn } from './shared-columns.ts';

const RECORD: Column<ListedServiceRecord>[] = [
  time('When', (record) => record.doneAt),
  text(FIELD_LABELS.code, (record) => record.assetCode),
  text('Asset', (record) => record.assetName),
  fieldColumn('make'),
  fieldColumn('model'),
  ...ACCOUNT_AND_LOCATION,
  text('Work', (record) => SERVICE_KIND_NAMES[record.kind]),
  text('By', (record) => record.memberName),
  text('Note', (record) => record.note),
  money('Service cost', (record) => record.costCents),
  yesOrNo('Working again', (record) => record.workingAgain),
];

const MODEL: Column<ModelFigures>[] = [
  fieldColumn('make'),
  fieldColumn('model'),
  number('Machines', (row) => row.machineCount),
  number('Of these, disposed of', (row) => row.goneCount),
  number('Faults', (row) => row.faultCount),
  number('Faults per machine', (row) => Number(row.faultsPerMachine.toFixed(4))),
  number('Days out of order', (row) => row.daysOutOfOrder),
  money('Service cost', knownServiceCents),
  number('Service records', (row) => row.recordCount),
  number('Records without a cost', (row) => row.lackingCostCount),
];

export function serviceRecordTable(
  { db, member, company }: ExportContext,
  query: ServiceRecordQuery,
): Table<ListedServiceRecord> {
  const rows = rowsByPages(matchingRecords(db, company, query), (page) =>
    listRecords(db, { member, company }, { ...query, ...page }),
  );
  return { columns: RECORD, rows };
}

export async function modelTable(
  { db, company, now }: ExportContext,
  query: ModelQuery,
): Promise<Table<ModelFigures>> {
  const rows = await rowsAtOnce((page) => rankModels(db, company, now, { ...query, ...page }));
  const period = [date('From', () => query.from), date('To', () => query.to)];
  return { columns: [...MODEL, ...period], rows };
}
