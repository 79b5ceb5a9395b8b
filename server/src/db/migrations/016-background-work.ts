import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await replaceBacklog(db);
  await correctReleasedScans(db);
  await dropLastScanTrigger(db);
}

async function replaceBacklog(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type upgrade_task as enum (
      'remeasureAssets', 'reattributeScans', 'recomputeBackdatedMoves', 'markStraysAround'
    );

    -- Corrections that need the server's code. It moves them to the job queue when it starts.
    create table upgrade_tasks (
      company_id uuid not null references companies,
      id bigint generated always as identity,
      task upgrade_task not null,
      record_ids uuid[] not null,
      primary key (company_id, id)
    );

    -- The job queue replaces the backlog, and takes over its unfinished work.
    insert into upgrade_tasks (company_id, task, record_ids)
    select company_id, 'remeasureAssets', record_ids from backlog where task = 'remeasureAssets';
    insert into upgrade_tasks (company_id, task, record_ids)
    select company_id, 'reattributeScans', record_ids from backlog where task = 'refileScans';
    drop table backlog;
    drop type backlog_task;
  `.execute(db);
}

/** The first release gave a backdated move all the scans of its day, and marked no strays. */
async function correctReleasedScans(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into upgrade_tasks (company_id, task, record_ids)
    select company_id, 'recomputeBackdatedMoves', array_agg(distinct asset_id)
    from placements where day_start is not null group by company_id;
    insert into upgrade_tasks (company_id, task, record_ids)
    select company_id, 'markStraysAround', array_agg(id) from locations group by company_id;
  `.execute(db);
}

/** `recordScans` saves a member's last scan itself. */
async function dropLastScanTrigger(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop trigger note_last_scan_of_members on scans;
    drop function note_last_scan_of_members;
  `.execute(db);
}
