import { sql, type Kysely } from 'kysely';

interface Spelling {
  companyId: string;
  category: string;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addDetails(db);
  await addExtraFields(db);
  await addCategories(db);
  await joinSpellings(db);
}

async function addDetails(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table accounts add contact_name text, add phone text, add email text, add notes text;
    alter table locations add city text, add county text, add state text, add postal_code text,
      add contact_name text, add phone text;
    alter table assets add make text, add model text, add warranty_ends_on date, add notes text;
  `.execute(db);
}

async function addExtraFields(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type record_type add value 'field';
    create type field_owner as enum ('asset', 'account');
    create type field_type as enum ('text', 'number', 'date', 'choice');

    create table extra_fields (
      company_id uuid not null references companies,
      id uuid not null,
      version integer not null default 1,
      position bigint generated always as identity,
      record_type field_owner not null,
      name text not null,
      name_key text collate "C" not null,
      type field_type not null,
      options text[] not null default '{}',
      for_everyone boolean not null default false,
      -- The records keep a deleted field's values, which are hidden when they are read.
      deleted_at timestamptz,
      primary key (company_id, id)
    );
    create unique index extra_fields_unique_name on extra_fields (company_id, record_type, name_key)
      where deleted_at is null;

    alter table accounts add extra jsonb not null default '{}';
    alter table assets add extra jsonb not null default '{}';
  `.execute(db);
}

async function addCategories(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type record_type add value 'category';
    alter type change_action add value 'merged';

    create table categories (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      version integer not null default 1,
      name text not null,
      name_key text collate "C" not null,
      icon text not null default 'box',
      useful_life_years integer check (useful_life_years between 1 and 40),
      -- A merged category stays, hidden, to say where its assets and filed copies now belong.
      merged_into_id uuid,
      primary key (company_id, id),
      foreign key (company_id, merged_into_id) references categories
    );
    create unique index categories_unique_name on categories (company_id, name_key)
      where merged_into_id is null;

    -- From here on, assets.category is a copy of the category's name.
    alter table assets add category_id uuid;
    alter table filed_assets add category_id uuid;
  `.execute(db);
}

/** Spellings that differ only in case or spacing become one category, named by the commonest. */
async function joinSpellings(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Spelling>`
    select company_id, category from (
      select company_id, category, created_at from assets
      union all
      select company_id, category, null from filed_assets
    ) as used
    where category is not null
    group by company_id, category
    order by count(created_at) desc, min(created_at), category collate "C"
  `.execute(db);

  await sql`
    create temporary table spellings on commit drop as
    select * from unnest(
      ${rows.map(({ companyId }) => companyId)}::uuid[],
      ${rows.map(({ category }) => category)}::text[],
      ${rows.map(({ category }) => keyOf(category))}::text[]
    ) with ordinality as given (company_id, spelling, name_key, rank)
  `.execute(db);

  await sql`
    insert into categories (company_id, name, name_key)
    select distinct on (company_id, name_key) company_id, spelling, name_key
    from spellings order by company_id, name_key, rank;
    analyze spellings, categories;

    update assets set category_id = categories.id, category = categories.name
    from spellings join categories using (company_id)
    where categories.name_key = spellings.name_key collate "C"
      and (assets.company_id, assets.category) = (spellings.company_id, spelling);

    update filed_assets set category_id = categories.id
    from spellings join categories using (company_id)
    where categories.name_key = spellings.name_key collate "C"
      and (filed_assets.company_id, filed_assets.category) = (spellings.company_id, spelling);

    alter table assets add foreign key (company_id, category_id) references categories;
    create index assets_by_category on assets (company_id, category_id);
    analyze assets, filed_assets;
  `.execute(db);
}

/** The domain's `nameKey`, as it was when this migration was written. */
function keyOf(name: string): string {
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Dash}/gu, '-')
    .normalize('NFC')
    .toLowerCase();
}
