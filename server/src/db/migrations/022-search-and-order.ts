import { sql, type Kysely } from 'kysely';

type Part = string | null | undefined;
type Row = Record<string, Part> & { name: string; extra?: Record<string, string | number> };

export async function up(db: Kysely<unknown>): Promise<void> {
  await addColumns(db);
  await rewriteAccounts(db);
  await rewriteLocations(db);
  await copyPlaceTextOnMoves(db);
  await rewriteAssets(db);
  await rewriteFiledCopies(db);
  await addIndexes(db);
}

async function addColumns(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop index accounts_search, locations_search, assets_search, locations_by_name;

    -- The _order columns hold what the domain's sort-order.ts gives, and the rest its search.ts.
    alter table accounts add name_order text collate "C",
      add contact_search_text text collate "C" not null default '',
      add extra_search jsonb not null default '{}';
    alter table locations add name_order text collate "C", add route_order text collate "C",
      add contact_search_text text collate "C" not null default '';
    alter table assets add code_order text collate "C", add name_order text collate "C",
      add category_order text collate "C",
      add place_search_text text collate "C" not null default '',
      add extra_search jsonb not null default '{}';

    -- A filed copy is never looked up by its key, only sorted.
    alter table filed_assets rename code_key to code_order;
    alter table filed_locations rename name_key to name_order;
    alter table filed_locations rename account_key to account_order;
  `.execute(db);
}

async function rewriteAccounts(db: Kysely<unknown>): Promise<void> {
  await rewrite(db, 'accounts', (account) => ({
    name_order: nameOrder(account.name),
    search_text: searchTextOf([account.name, account.customerNumber]),
    contact_search_text: searchTextOf([account.contactName, account.phone, account.email]),
    extra_search: extraSearchTexts(account),
  }));
}

async function rewriteLocations(db: Kysely<unknown>): Promise<void> {
  await rewrite(db, 'locations', ({ name, route, address, city, county, ...location }) => ({
    name_order: nameOrder(name),
    route_order: route ? nameOrder(route) : null,
    own_search_text: searchTextOf([
      name,
      address,
      city,
      county,
      location.state,
      location.postalCode,
    ]),
    contact_search_text: searchTextOf([location.contactName, location.phone]),
  }));
  await sql`
    update locations set account_search_text = accounts.search_text from accounts
    where (accounts.company_id, accounts.id) = (locations.company_id, account_id)
  `.execute(db);
}

/** Scans, desk moves, merges and imports all move assets, so none of them has to remember this. */
async function copyPlaceTextOnMoves(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function copy_place_search_text() returns trigger language plpgsql as $$
    begin
      new.place_search_text = coalesce((
        select search_text from locations where company_id = new.company_id and id = new.location_id
      ), '');
      return new;
    end $$;
    create trigger copy_place_search_text_of_new before insert on assets
      for each row execute function copy_place_search_text();
    -- The copy is empty only until this migration has rewritten the asset.
    create trigger copy_place_search_text_of_moved before update on assets
      for each row when (new.location_id <> old.location_id or new.place_search_text = '')
      execute function copy_place_search_text();
  `.execute(db);
}

async function rewriteAssets(db: Kysely<unknown>): Promise<void> {
  await rewrite(db, 'assets', ({ code, serial, make, model, category, ...asset }) => ({
    code_order: nameOrder(asset.codeKey ?? ''),
    name_order: textOrder(asset.name),
    category_order: category ? textOrder(category) : null,
    search_text: searchTextOf([asset.name, code, serial, make, model, category]),
    extra_search: extraSearchTexts(asset),
  }));
}

/** The old search text, one part a line, is all that a copy has of a serial or a customer number. */
async function rewriteFiledCopies(db: Kysely<unknown>): Promise<void> {
  await rewrite(db, 'filed_assets', ({ codeOrder, searchText, category }) => ({
    code_order: nameOrder(codeOrder ?? ''),
    search_text: searchTextOf([...(searchText ?? '').split('\n'), category]),
  }));
  await rewrite(db, 'filed_locations', ({ name, accountName, searchText }) => ({
    name_order: nameOrder(name),
    account_order: accountName ? nameOrder(accountName) : '',
    search_text: searchTextOf((searchText ?? '').split('\n')),
  }));
}

async function addIndexes(db: Kysely<unknown>): Promise<void> {
  const extraText = sql`
    case when extra_search = '{}' then '' else jsonb_path_query_array(extra_search, '$.*')::text end
  `;
  await sql`
    alter table accounts alter name_order set not null;
    alter table locations alter name_order set not null;
    alter table assets alter code_order set not null, alter name_order set not null;

    create index accounts_by_name on accounts (company_id, name_order);
    create index locations_by_name on locations (company_id, name_order, id);
    create index assets_by_code on assets (company_id, code_order) where deleted_at is null;

    create index accounts_search on accounts using gin (
      (search_text || contact_search_text || ${extraText}) gin_trgm_ops
    ) with (gin_pending_list_limit = 64);
    create index locations_search on locations using gin (
      (search_text || contact_search_text) gin_trgm_ops
    ) with (gin_pending_list_limit = 64);
    -- Each search reads the whole pending list, and each scan adds to it, so it is kept short.
    create index assets_search on assets using gin (
      (search_text || place_search_text || ${extraText}) gin_trgm_ops
    ) with (gin_pending_list_limit = 1024);

    analyze accounts, locations, assets, filed_assets, filed_locations;
  `.execute(db);
}

/** Gives every row of a table new values, a few thousand rows at a time. */
async function rewrite(
  db: Kysely<unknown>,
  tableName: string,
  valuesOf: (row: Row) => object,
): Promise<void> {
  const table = sql.table(tableName);
  const names = Object.keys(valuesOf({ name: '' }));
  const columns = sql.join(names.map((name) => sql.ref(name)));

  await sql`declare unwritten cursor for select ctid, * from ${table}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch 5000 from unwritten`.execute(db);
    if (rows.length === 0) break;
    await sql`
      update ${table}
      set (${columns}) = (select ${columns} from json_populate_record(null::${table}, new_values))
      from unnest(
        ${rows.map((row) => row.ctid)}::tid[],
        ${rows.map((row) => JSON.stringify(valuesOf(row)))}::json[]
      ) as given (place, new_values)
      where ${table}.ctid = given.place
    `.execute(db);
  }
  await sql`close unwritten`.execute(db);
}

// The domain's rules for searching and sorting, as they were when this migration was written.

const SPELT_OUT: Record<string, string> = {
  ...{ æ: 'ae', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l' },
  ...{ ø: 'o', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ' },
};

function plainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʼ]/gu, '')
    .replace(/[^ -~]/g, (letter) => SPELT_OUT[letter] ?? letter);
}

function searchTextOf(parts: Part[]): string {
  const pieces = parts.flatMap((part) => {
    if (!part) return [];
    const words = plainLetters(part).match(/[a-z]+|0+|\d+|[\p{L}\p{N}]/gu) ?? [];
    const starts = words.map((word, index) => firstOf(word + (words[index + 1] ?? ''), 2));
    return [words.join(''), ...starts.slice(1)];
  });
  return [...new Set(pieces)].map((piece) => ` ${piece}`).join('');
}

function extraSearchTexts({ extra = {} }: Pick<Row, 'extra'>): object {
  const entries = Object.entries(extra);
  return Object.fromEntries(entries.map(([id, value]) => [id, searchTextOf([String(value)])]));
}

function textOrder(text: string): string {
  const parts = (plainLetters(text).match(/\d+|\p{L}+/gu) ?? []).map((part) => {
    if (!/^\d/.test(part)) return part;
    const number = part.replace(/^0+/, '');
    return String(number.length).padStart(2, '0') + number;
  });
  return firstOf(parts.join(' '), 150);
}

function nameOrder(name: string): string {
  return `${textOrder(name)}\t${name}`;
}

function firstOf(text: string, characterCount: number): string {
  return Array.from(text).slice(0, characterCount).join('');
}
