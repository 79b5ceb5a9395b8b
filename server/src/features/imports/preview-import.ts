import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { dateIn, type Instant } from '@tracking/domain/time';
import type { Transaction } from 'kysely';
import { getCompany } from '../../db/read-company.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { withRateQuestion } from './deciding/rate-question.ts';
import { dropOldPreviews } from './drop-old-previews.ts';
import { loadListFields } from './list-fields.ts';
import { previewRows, type PreviewedFile } from './preview-rows.ts';
import { readList, type ReadOptions } from './reading/read-list.ts';
import type { Upload } from './receive-upload.ts';
import { loadLayouts, rememberLayout } from './remembered-layouts.ts';
import { previewRevenue } from './revenue/preview-revenue.ts';
import {
  loadFile,
  lockImport,
  updateImport,
  type ImportKey,
  type Preview,
} from './stored-imports.ts';
import { saveFirstErrors } from './stored-rows.ts';

export interface PreviewRequest {
  key: ImportKey;
  choices: ImportChoices;
  now: Instant;
  /** For a new import. Without it, the stored file is previewed anew. */
  upload?: Upload;
}

/**
 * Reads the file and saves what would become of each row. It changes no record, so it does not
 * go through `writeCompany`, and holds up no scan however long it takes.
 */
export async function previewImport(
  db: Transaction<DB>,
  { key, choices: given, now, upload }: PreviewRequest,
): Promise<void> {
  const { companyId } = key;
  if (upload) {
    await db
      .insertInto('imports')
      .values({ ...key, ...upload, file: Buffer.from(upload.file), createdAt: now })
      .execute();
    await dropOldPreviews(db, key);
  }
  const stored = await lockImport(db, key);
  if (stored.state !== 'preview') {
    throw errors.conflict('state', 'This import has been started, so it can no longer be changed.');
  }

  const { timeZone, currency } = await getCompany(db, companyId);
  const today = dateIn(timeZone, now);
  const file = upload?.file ?? (await loadFile(db, key));
  const { kind, encoding } = stored;
  const { extraFields } = await loadListFields(db, companyId, kind);
  const layouts = upload ? await loadLayouts(db, stored) : [];
  // A company with no accounts has nothing to match a name to, so its first list creates them.
  const isFirstList = upload && kind !== 'revenue' && !(await hasAccounts(db, companyId));
  const asked = isFirstList ? { ...given, createPlaces: true } : given;
  const options = { kind, extraFields, encoding, choices: asked, layouts, today, currency };
  const { list, counts, findings } =
    kind === 'revenue'
      ? await previewRevenue(db, key, file, options)
      : await previewRecords(db, key, file, { ...options, timeZone });
  const { layout, ...described } = list;
  if (!upload) await rememberLayout(db, stored, layout, now);

  const choices = { ...asked, ...list.choices };
  const preview: Preview = { ...described, ...findings, choices, extraFields };
  await updateImport(db, key)
    .set({ ...counts, preview: JSON.stringify(preview) })
    .execute();
  await saveFirstErrors(db, key);
}

async function hasAccounts(db: Transaction<DB>, companyId: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('companyId', '=', companyId)
    .limit(1)
    .executeTakeFirst();
  return account !== undefined;
}

async function previewRecords(
  db: Transaction<DB>,
  key: ImportKey,
  file: Uint8Array,
  options: ReadOptions & { choices: ImportChoices; timeZone: string },
): Promise<PreviewedFile> {
  const { kind, extraFields, timeZone, today } = options;
  const { companyId } = key;
  const { rowCount, readRows, ...list } = await readList(file, options);
  const choices = { ...options.choices, ...list.choices };

  const { columns } = list;
  const settings = { db, companyId, kind, extraFields, timeZone, today, choices, columns };
  const { replacedRateCount, ...rows } = await previewRows(settings, key, { rowCount, readRows });
  const questions = withRateQuestion(list, choices.answers, replacedRateCount);
  return { list: { ...list, ...questions }, ...rows };
}
