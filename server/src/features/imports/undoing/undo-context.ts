import { sql, type RawBuilder } from 'kysely';
import type { CompanyScope } from '../../../db/database.ts';

/**
 * What a preview's earlier steps would have done. It is empty in the undo itself, whose earlier
 * steps are in the database.
 */
export interface Foreseen {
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
  foreseen: Foreseen;
}

/** Records are taken in the order of their ids. */
export interface Slice {
  afterId: string;
  limit: number;
}

export const BEFORE_FIRST_ID = '00000000-0000-0000-0000-000000000000';

export function nothingForeseen(): Foreseen {
  return { removedIds: [], placementIds: [], recategorizedIds: [], reactivatedIds: [] };
}

/** For a query of one table of records. */
export function isNotRemoved({ removedIds }: Foreseen): RawBuilder<boolean> {
  return sql`id <> all(${removedIds})`;
}
