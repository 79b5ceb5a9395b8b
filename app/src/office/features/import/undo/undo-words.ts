import { describeMonths } from '@tracking/domain/month-words';
import type { Import } from '@tracking/domain/schemas/import';
import type { Leftover, UndoPreview } from '@tracking/domain/schemas/import-undo';
import { countOf } from '@tracking/domain/text';

const IN_USE: Record<Leftover['recordType'], string> = {
  asset: 'It is in use',
  location: 'An asset that stays is there, or has been',
  account: 'It has a location that stays',
  category: 'An asset that stays has this category',
};

export function describeReason({ recordType, field, reason }: Leftover): string {
  const words: Record<Leftover['reason'], string> = {
    scanned: recordType === 'asset' ? 'It has been scanned since' : 'A scan has named it since',
    serviced: 'Service has been logged for it since',
    signedFor: 'A signed receipt names it',
    changed: field === null ? 'It has been changed since' : 'It has changed again since',
    taxPaid: 'A use tax payment is recorded',
    inUse: IN_USE[recordType],
    filed: 'A filed tax year has an asset there',
    hasTasks: 'A task names it',
    hasFiles: 'A photo or document has been added to it',
    hasRevenue: 'It has monthly revenue',
    mergedInto: `Another ${recordType} has been merged into it`,
    taken: `Another ${recordType} has the ${field === 'disposal' ? 'code' : 'earlier value'} now`,
    deleted: 'What it was before has been deleted',
    conflict: 'The earlier value does not fit a later change',
    holdsAssets: 'It holds assets now',
    accountDeactivated: 'Its account is deactivated',
  };
  return words[reason];
}

/** Such as "60 assets, 12 accounts and 1 category". Empty when there are none. */
export function describeCounts(counts: Partial<UndoPreview['removed']>): string {
  const { asset = 0, location = 0, account = 0, category = 0 } = counts;
  const parts = [
    asset > 0 && countOf(asset, 'asset'),
    location > 0 && countOf(location, 'location'),
    account > 0 && countOf(account, 'account'),
    category > 0 && `${category.toLocaleString()} ${category === 1 ? 'category' : 'categories'}`,
  ];
  return new Intl.ListFormat('en-US').format(parts.filter((part) => part !== false));
}

export function describeLeftovers({ keptRecordCount, leftFieldCount }: UndoPreview): string {
  const parts = [
    keptRecordCount > 0 && countOf(keptRecordCount, 'record'),
    leftFieldCount > 0 && countOf(leftFieldCount, 'field'),
  ];
  return parts.filter((part) => part !== false).join(' and ');
}

export function describeProgress({ kind, removedRecords, restoredRecords }: Import): string {
  if (kind === 'revenue') return `${countOf(restoredRecords, 'month')} taken back.`;
  return `${countOf(removedRecords, 'record')} removed, ${restoredRecords.toLocaleString()} restored.`;
}

export function hasWork({ removed, restored, months }: UndoPreview): boolean {
  if (months) return months.undone.length > 0;
  return [...Object.values(removed), ...Object.values(restored)].some((count) => count > 0);
}

export function describeKeptMonths(months: string[]): string {
  return `A later import has changed ${describeMonths(months)}, which this undo leaves alone.`;
}
