import { RECORD_TYPE_OF } from '@tracking/domain/import/column-fields';
import type { ImportChoices } from '@tracking/domain/schemas/import';
import { dateIn, type Instant } from '@tracking/domain/time';
import type { Transaction } from 'kysely';
import { getCompany } from '../../db/read-company.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { listFieldsOf } from '../fields/read-fields.ts';
import { noEarlierRows, type ImportContext } from './deciding/decision.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { readList, type List } from './reading/read-list.ts';
import type { Upload } from './receive-upload.ts';
import {
  loadFile,
  lockImport,
  updateImport,
  type ImportKey,
  type Preview,
  type RowCounts,
  type StoredImport,
} from './stored-imports.ts';
import { deleteRows, saveFirstErrors, saveRows } from './stored-rows.ts';

const BATCH_SIZE = 2000;
const MAX_LISTED_PLACES = 200;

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
  { key, choices, now, upload }: PreviewRequest,
): Promise<void> {
  const { companyId } = key;
  if (upload) {
    await db
      .insertInto('imports')
      .values({ ...key, ...upload, file: Buffer.from(upload.file), createdAt: now })
      .execute();
  }
  const stored = await lockImport(db, key);
  if (stored.state !== 'preview') {
    throw errors.conflict('state', 'This import has been started, so it can no longer be changed.');
  }

  const { timeZone, currency } = await getCompany(db, companyId);
  const today = dateIn(timeZone, now);
  const file = upload?.file ?? (await loadFile(db, key));
  const { kind, encoding } = stored;
  const recordType = RECORD_TYPE_OF[kind];
  const extraFields = recordType ? await listFieldsOf({ db, companyId }, recordType) : [];
  const options = { kind, extraFields, encoding, choices, today, currency };
  const { rowCount, readRows, ...list } = await readList(file, options);

  const context = { db, companyId, today, choices, columns: list.columns, ...noEarlierRows() };
  const counts = await replaceRows(context, stored, { rowCount, readRows });
  const preview: Preview = {
    ...list,
    choices,
    extraFields,
    unknownPlaces: context.unknownPlaces.values().take(MAX_LISTED_PLACES).toArray(),
    unknownPlaceCount: context.unknownPlaces.size,
  };
  await updateImport(db, key)
    .set({ ...counts, preview: JSON.stringify(preview) })
    .execute();
  await saveFirstErrors(db, key);
}

async function replaceRows(
  context: ImportContext,
  stored: StoredImport,
  { rowCount, readRows }: Pick<List, 'rowCount' | 'readRows'>,
): Promise<RowCounts> {
  await deleteRows(context.db, stored);

  const counts: RowCounts = { newRows: 0, updatedRows: 0, unchangedRows: 0, rejectedRows: 0 };
  for (let start = 0; start < rowCount; start += BATCH_SIZE) {
    const batch = readRows(start, start + BATCH_SIZE);
    const decisions = await LIST_KINDS[stored.kind].decide(context, batch);
    for (const { row } of decisions) counts[`${row.outcome}Rows`] += 1;

    const decided = decisions.map(({ row }, index) => ({
      position: start + index + 1,
      content: row,
    }));
    await saveRows(context.db, stored, decided);
  }
  return counts;
}
