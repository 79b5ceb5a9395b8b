import type { Month } from '@tracking/domain/month';
import type { ImportRow } from '@tracking/domain/schemas/import';
import type { FileRow } from '../reading/file-rows.ts';

export interface Amount {
  /** Null when the file does not say, or cannot be read. */
  month: Month | null;
  cents: number;
}

/** A row of a revenue file. */
export interface SalesLine {
  record: FileRow;
  /** `other` is a title, a footer or a heading with no amount. */
  role: 'sale' | 'subtotal' | 'total' | 'other';
  /** Its customer, or the words of a heading or a total. Empty if it has none. */
  name: string;
  customerNumber?: string;
  /** How far its name is indented. */
  depth: number;
  /** The customer at the top of its group, if it is a sub-customer. */
  parentName?: string;
  /** The month or the date in its own cell. */
  soldIn?: string;
  amounts: Amount[];
  /** Beside a column for each month, the file's own sum of them. */
  rowTotalCents?: number;
  /** Why its amounts are no revenue. */
  whyIgnored?: string;
  errors: ImportRow['errors'];
}

/** For each line that heads a group, the position of the group's last line. */
export type GroupEnds = Map<SalesLine, number>;

export function sumOf(amounts: Amount[]): number {
  return amounts.reduce((sum, { cents }) => sum + cents, 0);
}

export function isRejected({ errors }: SalesLine): boolean {
  return Object.keys(errors).length > 0;
}
