import type { LightLimits } from '@tracking/domain/light';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Instant } from '@tracking/domain/time';
import type { Services } from '../../services.ts';
import type { Column } from './columns.ts';
import type { Rows } from './rows.ts';

export interface Table<Row> {
  columns: Column<Row>[];
  rows: Rows<Row>;
}

/** Who asks for a table, and the one moment by which all its lights are judged. */
export interface ExportContext extends Pick<Services, 'db' | 'clock'>, Identity {
  now: Instant;
  limits: LightLimits;
}
