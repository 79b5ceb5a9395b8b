import type { ListFields } from '@tracking/domain/import/column-fields';
import type { ImportColumn, UnknownPlace } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { CalendarDate } from '@tracking/domain/time';
import type { Write } from '../../../db/write.ts';
import type { MatchedAccount, MatchedLocation } from './load-places.ts';
import type { CustomerSurvey } from './survey-customers.ts';

/** What is remembered from row to row, to find duplicates and to plan each new record once. */
interface EarlierRows {
  /** The first row that gave each code, name, number or serial. */
  firstRows: Map<string, number>;
  unknownPlaces: Map<string, UnknownPlace>;
  /** The first row that names each account that the company lacks, by the place's key. */
  unknownAccounts: Map<string, { name: string; row: number }>;
  /** The same for locations. The account may be a new one, and is null for storage. */
  unknownLocations: Map<string, { name: string; row: number; accountId: string | null }>;
  /** The accounts to be created, by `nameKey` and by customer number. */
  newAccounts: Map<string, MatchedAccount>;
  newAccountsByNumber: Map<string, MatchedAccount>;
  /** The locations to be created, by their account's id. Storage is under null. */
  newLocations: Map<string | null, MatchedLocation[]>;
  /** The first spelling of each category to be created, by `nameKey`. */
  newCategories: Map<string, string>;
}

export interface ImportContext extends Pick<Write, 'db' | 'companyId'>, ListFields, EarlierRows {
  timeZone: string;
  today: CalendarDate;
  choices: ImportChoices;
  columns: ImportColumn[];
  customers: CustomerSurvey;
  /** Only a preview warns and holds rows back. The rows that reach a commit have passed that. */
  isPreview: boolean;
}

export function noEarlierRows(): EarlierRows {
  return {
    firstRows: new Map(),
    unknownPlaces: new Map(),
    unknownAccounts: new Map(),
    unknownLocations: new Map(),
    newAccounts: new Map(),
    newAccountsByNumber: new Map(),
    newLocations: new Map(),
    newCategories: new Map(),
  };
}
