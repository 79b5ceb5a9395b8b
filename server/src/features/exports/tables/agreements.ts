import { AGREEMENT_FIELDS } from '@tracking/domain/agreement';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { EndingAgreement } from '@tracking/domain/schemas/agreement';
import { dateIn } from '@tracking/domain/time';
import { listEndingAgreements } from '../../attention/list-ending-agreements.ts';
import { money, number, text, type Column } from '../columns.ts';
import { rowsAtOnce } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { fieldColumn } from './shared-columns.ts';

const ENDING_AGREEMENT: Column<EndingAgreement>[] = [
  text(FIELD_LABELS.accountName, (account) => account.name),
  fieldColumn('customerNumber'),
  fieldColumn('contactName'),
  fieldColumn('phone'),
  fieldColumn('email'),
  ...AGREEMENT_FIELDS.map(fieldColumn),
  number('Assets', (account) => account.assetCount),
  money('Value', ({ assetCount, unknownCostCount, valueCents }) =>
    unknownCostCount === assetCount ? null : valueCents,
  ),
  number('Without a cost', (account) => account.unknownCostCount),
];

export async function endingAgreementTable(
  context: ExportContext,
): Promise<Table<EndingAgreement>> {
  const today = dateIn(context.company.timeZone, context.now);
  const rows = await rowsAtOnce((page) => listEndingAgreements(context, today, page));
  return { columns: ENDING_AGREEMENT, rows };
}
