import { meansUnknown, type Ask } from '@tracking/domain/import/column';
import { isOwnField } from '@tracking/domain/import/column-fields';
import { disposalReasonIn } from '@tracking/domain/import/disposal-cell';
import { headerKey } from '@tracking/domain/import/header-text';
import { countOf, plainlyTyped } from '@tracking/domain/text';
import { textAt } from './file-rows.ts';
import type { Table, UsedColumn } from './table.ts';

const STATUS_HEADER = /^(?:asset|equipment|machine)?status$/;

/** An asset that a register calls "Disposed", with no date for it, must not come back to life unasked. */
export function markGoneAssets({ headers, records }: Table, used: UsedColumn[], ask: Ask): void {
  const status = headers.findIndex((header) => STATUS_HEADER.test(headerKey(header)));
  const isRead = used.some(({ index, field }) => index === status && isOwnField(field));
  // In our own export, a status is one of the company's extra fields, and means nothing to us.
  if (status === -1 || isRead || used.some(({ field }) => field === 'recordId')) return;

  const date = used.find(({ field }) => field === 'disposedOn')?.index ?? -1;
  const gone = records.filter(
    (record) =>
      !record.problem && saysGone(textAt(record, status)) && meansUnknown(textAt(record, date)),
  );
  const [first, ...others] = gone;
  if (!first) return;

  const andOthers = others.length > 0 ? `, like ${countOf(others.length, 'more row')}` : '';
  const answer = ask('gone', {
    message: `Row ${first.row} says "${plainlyTyped(textAt(first, status))}" and has no disposal date${andOthers}. What should become of such a row?`,
    options: [
      { value: 'reject', label: 'Reject it, to be given its date' },
      { value: 'keep', label: 'Import it as an asset that you still have' },
    ],
  });
  if (answer === 'keep') return;
  for (const record of gone) record.problem = 'This asset is gone. Give its disposal date.';
}

function saysGone(status: string): boolean {
  return !/^other$/i.test(status) && disposalReasonIn(status) !== undefined;
}
