import { sql, type Kysely } from 'kysely';

const NEW_CHOICES = {
  addNew: true,
  clearEmpty: false,
  // An earlier preview showed its renames, so its commit must make them.
  renameAccounts: true,
  locationChange: null,
  movedOn: null,
  skipRows: [],
  letThrough: [],
  letThroughRows: [],
};

const NEW_FINDINGS = {
  holds: [],
  warnings: [],
  warningCount: 0,
  lookAlikes: [],
  lookAlikeCount: 0,
  moveCount: 0,
  otherNameCount: 0,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The day on which the asset's first stay began.
    alter table assets add installed_on date;
    alter type change_action add value 'correctedLocation';

    alter type row_outcome add value 'held';
    alter type row_outcome add value 'skipped';
    alter table imports
      add held_rows integer not null default 0,
      add skipped_rows integer not null default 0;
  `.execute(db);

  // The JSON is edited as text, because it may hold a character that jsonb cannot.
  await sql`
    update imports set preview = regexp_replace(
      preview::text,
      '"choices":[{]',
      ${`${entriesOf(NEW_FINDINGS)},"choices":{${entriesOf(NEW_CHOICES)},`}
    )::json
  `.execute(db);
}

/** The JSON of an object, without its braces. */
function entriesOf(values: object): string {
  return JSON.stringify(values).slice(1, -1);
}
