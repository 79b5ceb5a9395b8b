// A hash tells whether a created record has changed, without a copy of it. Its version would not
// do: that also rises when its category is renamed, or when a later import is made and undone.
import {
  ACCOUNT_FIELDS,
  ASSET_FIELDS,
  fieldNames,
  LOCATION_FIELDS,
} from '@tracking/domain/record-fields';
import { sql, type RawBuilder } from 'kysely';
import { TABLE_OF } from '../../../db/record-tables.ts';

export type CreatedType = keyof typeof TABLE_OF;

const HASHED_COLUMNS: Record<CreatedType, string[]> = {
  asset: [
    ...fieldNames(ASSET_FIELDS).filter((field) => field !== 'category'),
    ...['categoryId', 'extra', 'installedOn', 'lastMaintainedAt'],
    ...['deleteReason', 'disposedOn', 'proceedsCents', 'deleteNote'],
  ],
  location: [...fieldNames(LOCATION_FIELDS), 'name', 'active', 'rateDates', 'datedRates'],
  account: [...fieldNames(ACCOUNT_FIELDS), 'name', 'active', 'extra'],
  category: ['name', 'icon', 'usefulLifeYears', 'serviceIntervalDays'],
};

const ofThisAsset = sql`(company_id, asset_id) = (record.company_id, record.id)`;

const stays = sql`(
  select string_agg(concat(location_id, coalesce(day_start, placed_at)), ',' order by id)
  from placements where ${ofThisAsset}
)`;

/** For a row named `record`. Null columns are skipped, so adding a column changes no hash. */
export function fingerprintOf(recordType: CreatedType): RawBuilder<string> {
  const parts = HASHED_COLUMNS[recordType].map(
    (column) => sql`${sql.lit(column)} || quote_literal(${sql.ref(`record.${column}`)})`,
  );
  if (recordType === 'asset') parts.push(stays);
  return sql`md5(concat(${sql.join(parts)}))`;
}

/** For a row named `record`. */
export function scanCountOf(recordType: CreatedType): RawBuilder<number> {
  return recordType === 'asset' ? sql`(select count(*) from scans where ${ofThisAsset})` : sql`0`;
}
