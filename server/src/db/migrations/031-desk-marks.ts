import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each time that a form or a file said whether an asset works.
    create table desk_marks (
      company_id uuid not null,
      asset_id uuid not null,
      id bigint generated always as identity,
      -- Null for an asset that was added as non-working.
      marked_at timestamptz,
      working boolean not null,
      member_id uuid,
      primary key (company_id, asset_id, id),
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, member_id) references members
    );

    create index scans_marks on scans (company_id, asset_id, scanned_at, id) include (working)
      where working is not null and kind <> 'missing';
  `.execute(db);
  await copyMarksFromChangeLog(db);
}

/** The log also has the changes that scans made: as they arrived, or as an asset got their code. */
async function copyMarksFromChangeLog(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into desk_marks (company_id, asset_id, marked_at, working, member_id)
    select logged.company_id, record_id, case when action = 'edited' then changed_at end,
      mark.working, member_id
    from changes as logged
      join assets on assets.company_id = logged.company_id and assets.id = record_id,
      lateral (select fields -> 'working' ->> 'to' = 'true' as working) as mark
    where record_type = 'asset' and mark.working is not null and case action
      when 'created' then not mark.working
      when 'edited' then changed_at is not distinct from desk_working_at or not exists (
        select from scans
        where scans.company_id = logged.company_id and asset_id = record_id
          and scans.working = mark.working and kind <> 'missing'
          and (received_at = changed_at or exists (
            select from changes as coded
            where coded.company_id = logged.company_id and coded.record_id = logged.record_id
              and coded.changed_at = logged.changed_at and coded.id < logged.id
              and coded.fields -> 'code' is not null
          ))
      )
    end
    order by logged.id;

    analyze desk_marks;
  `.execute(db);
}
