import { sql, type Kysely } from 'kysely';

interface Asset {
  companyId: string;
  id: string;
  code: string;
  isLive: boolean;
}

/** Only a code with such a character changes, and few have one. */
const NOT_ASCII = '[^ -~]';

/** Codes and their keys lose invisible characters, and get plain dashes and spaces. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await listNewKeys(db);
  await rekeyScansAndTags(db);
  await rekeyFormerCodes(db);
  await recodeAssets(db);
  await queueUnknownScans(db);
}

async function listNewKeys(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ key: string }>`
    select distinct key from (
      select code_key from assets
      union all select code_key from scans
      union all select code_key from dismissed_tags
      union all select former ->> 'codeKey' from assets, jsonb_array_elements(former_codes) as former
    ) as stored (key)
    where key ~ ${NOT_ASCII}
  `.execute(db);
  const oldKeys = rows.map(({ key }) => key).filter((key) => keyOf(key) !== key);

  await sql`
    create temporary table new_keys on commit drop as
    select old_key collate "C", new_key collate "C"
    from unnest(${oldKeys}::text[], ${oldKeys.map(keyOf)}::text[]) as given (old_key, new_key)
  `.execute(db);
  await sql`analyze new_keys`.execute(db);
}

async function rekeyScansAndTags(db: Kysely<unknown>): Promise<void> {
  await sql`
    update scans set code_key = new_key from new_keys where code_key = old_key;

    with old_tags as (
      delete from dismissed_tags using new_keys where code_key = old_key
      returning company_id, new_key
    )
    insert into dismissed_tags (company_id, code_hash, code_key)
    select company_id, encode(sha256(convert_to(new_key, 'UTF8')), 'hex'), new_key from old_tags
    on conflict do nothing;
  `.execute(db);
}

async function rekeyFormerCodes(db: Kysely<unknown>): Promise<void> {
  await sql`
    update assets set former_codes = (
      select jsonb_agg(
        former || jsonb_build_object('codeKey', coalesce(new_key, former ->> 'codeKey'))
        order by position
      )
      from jsonb_array_elements(former_codes) with ordinality as listed (former, position)
        left join new_keys on old_key = former ->> 'codeKey'
    )
    where former_codes::text ~ ${NOT_ASCII}
  `.execute(db);
}

/** Of assets that come to share a code, the one that had it plainly keeps it, or else the oldest. */
async function recodeAssets(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Asset>`
    select company_id, id, code, deleted_at is null as is_live
    from assets where code ~ ${NOT_ASCII} order by created_at, id
  `.execute(db);

  for (const asset of rows.filter(({ code }) => plainCode(code) !== code)) {
    const plain = plainCode(asset.code);
    let code = plain;
    for (let number = 2; asset.isLive && (await isTaken(db, asset, code)); number += 1) {
      code = `${Array.from(plain).slice(0, 58).join('')} (${number})`.trim();
    }
    await saveCode(db, asset, code);
    if (code !== plain) await explainNewCode(db, asset, code);
  }
  await sql`
    update company_counters set change_seq = change_seq + 1
    where change_seq < (select max(change_seq) from assets where company_id = company_counters.company_id)
  `.execute(db);
}

async function isTaken(db: Kysely<unknown>, asset: Asset, code: string): Promise<boolean> {
  const { rows } = await sql`
    select id from assets
    where company_id = ${asset.companyId} and code_key = ${keyOf(code)} and deleted_at is null
      and id <> ${asset.id}
  `.execute(db);
  return rows.length > 0 || code === '';
}

async function saveCode(db: Kysely<unknown>, asset: Asset, code: string): Promise<void> {
  await sql`
    update assets set code = ${code}, code_key = ${keyOf(code)}, version = version + 1,
      change_seq = (select change_seq + 1 from company_counters where company_id = ${asset.companyId})
    where company_id = ${asset.companyId} and id = ${asset.id}
  `.execute(db);
}

async function explainNewCode(db: Kysely<unknown>, asset: Asset, code: string): Promise<void> {
  const note =
    `An update changed this code to ${code}, because another asset's code looked the same. ` +
    'If both are one machine, delete one as entered by mistake. If not, give this one a new sticker.';
  await sql`
    with noted as (
      update assets set notes = concat_ws(chr(10), notes, ${note}::text)
      where company_id = ${asset.companyId} and id = ${asset.id}
    )
    insert into changes (company_id, changed_at, record_type, record_id, action, fields)
    values (
      ${asset.companyId}, date_trunc('milliseconds', now()), 'asset', ${asset.id}, 'edited',
      ${{ code: { from: asset.code, to: code } }}
    )
  `.execute(db);
}

/** The sticker of such an asset was an unknown tag until now. The server gives it those scans. */
async function queueUnknownScans(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A value that is added to a type cannot be used in the same transaction, so it is made anew.
    alter table upgrade_tasks alter task type text;
    drop type upgrade_task;
    create type upgrade_task as enum (
      'remeasureAssets', 'reattributeScans', 'recomputeBackdatedMoves', 'markStraysAround',
      'adoptScansOfCodes'
    );
    alter table upgrade_tasks alter task type upgrade_task using task::upgrade_task;

    insert into upgrade_tasks (company_id, task, record_ids)
    select company_id, 'adoptScansOfCodes', array_agg(id) from assets
    where deleted_at is null and code_key in (select new_key from new_keys)
    group by company_id;
  `.execute(db);
}

// The domain's `plainCode` and `codeKey`, as they were when this migration was written.

function plainCode(code: string): string {
  return code
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\p{Zs}/gu, ' ')
    .trim();
}

function keyOf(code: string): string {
  const printed = plainCode(code.replace(/\p{Cc}/gu, '')).toUpperCase();
  const content = printed.replace(/^\][A-Z][0-9]/, '').trim();
  return /^0\d{12}$/.test(content) ? content.slice(1) : content;
}
