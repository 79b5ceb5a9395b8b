import type { DistanceUnit } from '@tracking/domain/distance';
import type { ReceiptLine, Receipt } from '@tracking/domain/schemas/receipt';
import type { CalendarDate, Instant } from '@tracking/domain/time';

export interface StatementLine extends Pick<ReceiptLine, 'code' | 'name' | 'serial'> {
  /** Null when neither a move nor an install date says when it came. */
  movedInAt: Instant | null;
  addedAt: Instant;
  lastSeenAt: Instant | null;
  signerName: string | null;
  signedAt: Instant | null;
  /** Null when it is unknown, or the statement shows no cost. */
  costCents: number | null;
}

interface StatementSite {
  name: string;
  address: string | null;
  lines: StatementLine[];
}

/** What an account held at the end of a day. */
export interface Statement {
  companyName: string;
  timeZone: string;
  /** Null for a statement that shows no cost. */
  currency: string | null;
  date: CalendarDate;
  madeAt: Instant;
  accountName: string;
  customerNumber: string | null;
  agreementNumber: string | null;
  sites: StatementSite[];
}

export type DocumentJob =
  { receipt: Receipt; distanceUnit: DistanceUnit } | { statement: Statement };
