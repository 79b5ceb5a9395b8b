import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type task_kind as enum ('deliver', 'pickUp', 'swap', 'service');
    create type task_state as enum ('open', 'done', 'failed', 'cancelled');
    create type work_action as enum ('arrived', 'left', 'stayed', 'serviced');

    create table tasks (
      company_id uuid not null,
      id uuid not null,
      version integer not null default 1,
      change_seq bigint not null,
      kind task_kind not null,
      location_id uuid not null,
      category_id uuid,
      -- Null if task_assets names its machines.
      count integer check (count > 0),
      assignee_id uuid,
      due_on date,
      note text,
      created_at timestamptz not null,
      created_by uuid,
      -- When it was last asked for again. Earlier failures no longer count.
      reopened_at timestamptz,
      closed_by_hand boolean not null default false,
      closed_by uuid,

      -- These follow from the work and the failures, unless it was closed by hand.
      state task_state not null default 'open',
      closed_at timestamptz,
      done_count integer not null default 0,
      wanted_count integer not null,

      primary key (company_id, id),
      foreign key (company_id, location_id) references locations,
      foreign key (company_id, category_id) references categories,
      foreign key (company_id, assignee_id) references members,
      foreign key (company_id, created_by) references members,
      foreign key (company_id, closed_by) references members,
      check ((closed_at is null) = (state in ('open', 'failed')))
    );
    create index tasks_by_change on tasks (company_id, change_seq, id);
    create index tasks_by_location on tasks (company_id, location_id);
    create index tasks_by_age on tasks (company_id, created_at, id);
    create index tasks_by_closing on tasks (company_id, closed_at);

    create table task_assets (
      company_id uuid not null,
      task_id uuid not null,
      asset_id uuid not null,
      primary key (company_id, task_id, asset_id),
      foreign key (company_id, task_id) references tasks on delete cascade,
      foreign key (company_id, asset_id) references assets
    );
    create index task_assets_by_asset on task_assets (company_id, asset_id);

    -- The work that counts for a task. The primary key lets none count twice.
    create table task_work (
      company_id uuid not null,
      id text not null,
      action work_action not null,
      task_id uuid not null,
      at timestamptz not null,
      asset_id uuid not null,
      is_replacement boolean not null,
      member_id uuid,
      primary key (company_id, id, action),
      foreign key (company_id, task_id) references tasks on delete cascade,
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, member_id) references members
    );
    create index task_work_by_task on task_work (company_id, task_id);
    create index task_work_by_asset on task_work (company_id, asset_id);

    create table task_failures (
      company_id uuid not null,
      -- The clientId that the phone gave it, so the primary key keeps out duplicates.
      id uuid not null,
      task_id uuid not null,
      member_id uuid not null,
      failed_at timestamptz not null,
      reason text not null,
      primary key (company_id, id),
      foreign key (company_id, task_id) references tasks on delete cascade,
      foreign key (company_id, member_id) references members
    );
    create index task_failures_by_task on task_failures (company_id, task_id, failed_at);

    alter type change_action add value 'addedTask';
    alter type change_action add value 'changedTask';
    alter type change_action add value 'closedTask';
    alter type change_action add value 'cancelledTask';
    alter type change_action add value 'reopenedTask';
    alter type change_action add value 'failedTask';
  `.execute(db);
}
