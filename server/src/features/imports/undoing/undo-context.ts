import { sql, type RawBuilder } from 'kysely';
import type { CompanyScope } from '../../../db/database.ts';

/**
 * A preview changes nothing, so it notes here what its earlier steps would have done. In the real
 * undo this is empty, because those steps are in the database.
 */
export interface Simulated {
  removedIds: string[];
  /** The placements that are deleted, or put back to another location. */
  placementIds: number[];
  /** The assets that get their earlier category back. */
  recategorizedIds: string[];
  /** The accounts that become active again. */
  reactivatedIds: string[];
}

export interface UndoContext extends CompanyScope {
  importId: string;
  simulated: Simulated;
}

/** Records are taken in the order of their ids. */
export interface Slice {
  afterId: string;
  limit: number;
}

export const BEFORE_FIRST_ID = '00000000-0000-0000-0000-000000000000';

export function nothingSimulated(): Simulated {
  return { removedIds: [], placementIds: [], recategorizedIds: [], reactivatedIds: [] };
}

/** For a query of one table of records. */
export function isNotRemoved({ removedIds }: Simulated): RawBuilder<boolean> {
  return sql`id <> all(${removedIds})`;
}
