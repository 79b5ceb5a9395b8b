import { lightLimits, type LightLimits } from '@tracking/domain/light';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Instant } from '@tracking/domain/time';
import type { Services } from '../../services.ts';
import type { Column } from './columns.ts';
import type { Batches, Rows } from './rows.ts';

export interface Listing<Row> {
  columns: Column<Row>[];
  rows: Batches<Row>;
}

/**
 * A listing whose rows can be counted first. A streamed file needs that, since it is too late to
 * refuse it as too long once sending has begun.
 */
export interface Table<Row> extends Listing<Row> {
  rows: Rows<Row>;
}

/** Who asks for a table, and the one moment by which all its lights are judged. */
export interface ExportContext extends Pick<Services, 'db' | 'clock'>, Identity {
  now: Instant;
  limits: LightLimits;
}

export function exportContextOf(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { member, company }: Identity,
): ExportContext {
  const now = clock.now();
  return { db, clock, member, company, now, limits: lightLimits(company, now) };
}
