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
      created_at text as (record ->> 'createdAt') stored,
      last_scanned_at text as (record ->> 'lastScannedAt') stored,
      last_lat real as (record ->> 'lastLat') stored,
      distance_m real as (record ->> 'distanceM') stored,
      distance_is_reliable integer as (record ->> 'distanceIsReliable') stored,
      not_found_at text as (record ->> 'notFoundAt') stored
    )`,
    // Not unique: a code's new holder can arrive a page before its old holder gives it up.
    'create index assets_by_code on assets (code_key)',
    `create index assets_by_light on assets (
      last_scanned_at, created_at, last_lat, distance_m, distance_is_reliable, not_found_at
    )`,
    // Search text starts with the name. These two order, search and count without reading a record.
    `create index assets_by_name on assets (
      search_text, last_scanned_at, last_lat, distance_m, distance_is_reliable, not_found_at
    )`,
    `create index assets_by_location on assets (
      location_id, search_text, cost_cents,
      last_scanned_at, created_at, last_lat, distance_m, distance_is_reliable, not_found_at
    )`,
    'create index assets_changed_locally on assets (id) where local_record is not null',
  ],
];
