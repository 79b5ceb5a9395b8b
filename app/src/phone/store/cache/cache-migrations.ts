import type { Migration } from '../migrate.ts';

/**
 * `server_record` is a record's JSON as the server last sent it. `local_record` is set while this
 * member's own scans have changed it since. Screens read `record` and the columns made from it.
 */
export const cacheMigrations: Migration[] = [
  [
    'create table saved_values (name text primary key, value text not null)',

    `create table accounts (
      id text primary key,
      search_text text not null,
      record text not null,
      name text as (record ->> 'name') stored
    )`,
    'create index accounts_by_name on accounts (search_text)',

    `create table locations (
      id text primary key,
      search_text text not null,
      server_record text not null,
      local_record text,
      record text as (coalesce(local_record, server_record)),
      account_id text as (record ->> 'accountId') stored,
      name text as (record ->> 'name') stored,
      route text as (record ->> 'route') stored,
      lat real as (record ->> 'lat') stored,
      lng real as (record ->> 'lng') stored,
      active integer as (record ->> 'active') stored
    )`,
    'create index locations_by_account on locations (account_id, active desc, search_text)',
    'create index locations_by_lat on locations (lat)',
    'create index locations_changed_locally on locations (id) where local_record is not null',

    `create table assets (
      id text primary key,
      code_key text not null,
      search_text text not null,
      server_record text not null,
      local_record text,
      record text as (coalesce(local_record, server_record)),
      location_id text as (record ->> 'locationId') stored,
      cost_cents integer as (record ->> 'costCents') stored,
      -- The rest is what a light depends on, as numbers, which are small and quick to compare.
      created_ms integer as (round(unixepoch(record ->> 'createdAt', 'subsec') * 1000)) stored,
      scanned_ms integer as (round(unixepoch(record ->> 'lastScannedAt', 'subsec') * 1000)) stored,
      is_not_found integer as (record ->> 'notFoundAt' is not null) stored,
      has_position integer as (record ->> 'lastLat' is not null) stored,
      distance_m real as (record ->> 'distanceM') stored,
      distance_is_reliable integer as (record ->> 'distanceIsReliable') stored
    )`,
    // Not unique: the asset that takes a code can arrive a page before the one that gave it up.
    'create index assets_by_code on assets (code_key)',
    `create index assets_by_light on assets (
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable, created_ms
    )`,
    // Search text starts with the name. These two order, search and count without reading a record.
    `create index assets_by_name on assets (
      search_text, scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable
    )`,
    `create index assets_by_location on assets (
      location_id, search_text, cost_cents,
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable, created_ms
    )`,
    'create index assets_changed_locally on assets (id) where local_record is not null',
  ],
  [
    `alter table assets add column accuracy_m real as (coalesce(record ->> 'lastAccuracyM', 0))`,
    `alter table assets add column is_from_visit_elsewhere integer as (
      (record ->> 'lastVisitedLocationId' <> location_id) is true
      and record ->> 'lastScanId' is not record ->> 'assignedByScanId'
    )`,
    'drop index assets_by_light',
    'drop index assets_by_name',
    'drop index assets_by_location',
    `create index assets_by_light on assets (
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable,
      accuracy_m, is_from_visit_elsewhere, created_ms
    )`,
    `create index assets_by_name on assets (
      search_text, scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable,
      accuracy_m, is_from_visit_elsewhere
    )`,
    `create index assets_by_location on assets (
      location_id, search_text, cost_cents,
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable,
      accuracy_m, is_from_visit_elsewhere, created_ms
    )`,

    // A row for each code that an asset gave up or was deleted with, holding the asset's JSON.
    'create table former_codes (code_key text not null, asset_id text not null, record text not null)',
    'create index former_codes_by_code on former_codes (code_key)',
    'create index former_codes_by_asset on former_codes (asset_id)',
  ],
  ['create table merged_records (id text primary key, survivor_id text not null)'],
  [
    // `name_order` is null until `rebuildKeys` has filled in the record's keys.
    'alter table accounts add column name_order text',
    'alter table locations add column name_order text',
    'alter table assets add column name_order text',
    // What finds the record itself, but not the locations and assets under it.
    `alter table accounts add column detail_search_text text not null default ''`,
    `alter table locations add column detail_search_text text not null default ''`,
    `alter table assets add column serial_key text not null default ''`,

    'drop index accounts_by_name',
    'drop index locations_by_account',
    'drop index assets_by_name',
    'drop index assets_by_location',
    'create index accounts_by_name on accounts (name_order, search_text, detail_search_text, id)',
    `create index locations_by_account on locations (
      account_id, active desc, name_order, search_text, id
    )`,
    `create index assets_by_name on assets (
      name_order, search_text, serial_key, location_id,
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable,
      accuracy_m, is_from_visit_elsewhere
    )`,
    `create index assets_by_location on assets (
      location_id, name_order, search_text, cost_cents,
      scanned_ms, is_not_found, distance_m, has_position, distance_is_reliable,
      accuracy_m, is_from_visit_elsewhere, created_ms
    )`,
  ],
  [
    // What decides whether a machine needs service. An older record lacks some, which reads as null.
    `alter table assets add column is_broken integer as (not record ->> 'working')`,
    `alter table assets add column category text as (record ->> 'category')`,
    `alter table assets add column installed_on text as (record ->> 'installedOn')`,
    `alter table assets add column maintained_or_moved_ms integer as (round(1000 * unixepoch(
      coalesce(record ->> 'lastMaintainedAt', record ->> 'arrivedAt'), 'subsec'
    )))`,
    `create index assets_by_service on assets (
      location_id, is_broken, category, maintained_or_moved_ms, installed_on, created_ms
    )`,
  ],
  [
    `create table tasks (
      id text primary key,
      server_record text not null,
      local_record text,
      record text as (coalesce(local_record, server_record)),
      kind text as (record ->> 'kind') stored,
      location_id text as (record ->> 'locationId') stored,
      assignee_id text as (record ->> 'assigneeId') stored,
      state text as (record ->> 'state') stored,
      closed_at text as (record ->> 'closedAt') stored,
      failed_at text as (record ->> '$.failure.failedAt') stored
    )`,
    'create index tasks_by_location on tasks (location_id)',
    'create index tasks_by_assignee on tasks (assignee_id, location_id)',
    'create index tasks_by_closing on tasks (closed_at)',
    'create index tasks_changed_locally on tasks (id) where local_record is not null',
  ],
];
