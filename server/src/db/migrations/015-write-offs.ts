import { codeKey } from '@tracking/domain/code';
import { sql, type Kysely } from 'kysely';

/** Adds "stolen" and a note to write-offs, replaced codes, and scans of written-off assets. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Migrations share a transaction, and PostgreSQL lets none of them use a value added in it.
    alter type delete_reason add value 'stolen' after 'lost';

    alter table assets
      add column delete_note text,
      -- [{ "codeKey": <text>, "replacedAt": <instant> }], oldest first.
      add column former_codes jsonb not null default '[]';
    create index assets_by_former_code on assets using gin (former_codes jsonb_path_ops)
      where former_codes <> '[]';
    create index assets_deleted_by_code on assets (company_id, code_key)
      where deleted_at is not null;

    -- A scan of a written-off asset's sticker. The scan itself may belong to another asset, or none.
    create table finds (
      company_id uuid not null,
      scan_id uuid not null,
      asset_id uuid not null,
      dismissed boolean not null default false,
      primary key (company_id, scan_id),
      foreign key (company_id, scan_id) references scans,
      foreign key (company_id, asset_id) references assets
    );
    create index finds_by_asset on finds (company_id, asset_id);
  `.execute(db);
  await recoverFormerCodes(db);
  await recoverFinds(db);
}

interface Replacement {
  companyId: string;
  assetId: string;
  changeId: number;
  code: string;
  newCode: string;
  replacedAt: string;
}

async function recoverFormerCodes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Replacement>`
    select company_id as "companyId", record_id as "assetId", id as "changeId",
      fields -> 'code' ->> 'from' as code, fields -> 'code' ->> 'to' as "newCode",
      changed_at as "replacedAt"
    from changes
    where record_type = 'asset' and fields -> 'code' ->> 'from' is not null
  `.execute(db);
  const replacements = rows
    .map((row) => ({ ...row, codeKey: codeKey(row.code) }))
    .filter((row) => row.codeKey !== codeKey(row.newCode));

  await sql`
    update assets set former_codes = replaced.codes
    from (
      select "companyId", "assetId", jsonb_agg(
        jsonb_build_object('codeKey', "codeKey", 'replacedAt', "replacedAt") order by "changeId"
      ) as codes
      from json_to_recordset(${JSON.stringify(replacements)}) as replacement (
        "companyId" uuid, "assetId" uuid, "changeId" bigint, "codeKey" text, "replacedAt" text
      )
      group by "companyId", "assetId"
    ) as replaced
    where (assets.company_id, assets.id) = (replaced."companyId", replaced."assetId")
  `.execute(db);
}

/** The scans of a code between its asset's write-off and the next asset to be made with it. */
async function recoverFinds(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into finds (company_id, scan_id, asset_id)
    select distinct on (scans.company_id, scans.id) scans.company_id, scans.id, written_off.id
    from assets as written_off
      join scans
        on (scans.company_id, scans.code_key) = (written_off.company_id, written_off.code_key)
      left join assets as successor
        on (successor.company_id, successor.id) = (scans.company_id, scans.asset_id)
    where written_off.delete_reason <> 'mistake' and scans.kind <> 'missing'
      and scans.scanned_at between written_off.deleted_at
        and coalesce(successor.created_at, 'infinity')
    order by scans.company_id, scans.id, written_off.deleted_at desc;

    -- Whoever dismissed the code after such a scan arrived has already decided.
    update finds set dismissed = true
    from scans join changes on changes.company_id = scans.company_id
    where (scans.company_id, scans.id) = (finds.company_id, finds.scan_id)
      and changes.record_id = scans.company_id and changes.changed_at >= scans.received_at
      and upper(changes.fields -> 'dismissedTag' ->> 'to') = scans.code_key;
  `.execute(db);
}
