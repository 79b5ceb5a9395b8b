import type { ImportChoices } from '@tracking/domain/schemas/import';
import { dateIn, type Instant } from '@tracking/domain/time';
import type { Transaction } from 'kysely';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { getCompany } from '../settings/read-company.ts';
import { noEarlierRows, type Deciding, type ListRow } from './deciding/decision.ts';
import { PlaceCache } from './deciding/place-cache.ts';
import { inBatches } from './in-batches.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { readList } from './reading/read-list.ts';
import type { Upload } from './receive-upload.ts';
import { addRows, deleteRows } from './row-blocks.ts';
import { loadFile, saveFile } from './stored-file.ts';
import {
  lockImport,
  updateImport,
  type ImportKey,
  type Preview,
  type RowCounts,
  type StoredImport,
} from './stored-imports.ts';
import { saveFirstErrors } from './stored-rows.ts';

const BATCH = { rows: 2000, characters: 500_000 };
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
    const { file, ...description } = upload;
    await db
      .insertInto('imports')
      .values({ ...key, ...description, createdAt: now })
      .execute();
    await saveFile(db, key, file);
  }
  const stored = await lockImport(db, key);
  if (stored.state !== 'preview') {
    throw errors.conflict('state', 'This import has been started, so it can no longer be changed.');
  }

  const { timeZone, currency } = await getCompany(db, companyId);
  const today = dateIn(timeZone, now);
  const file = upload?.file ?? (await loadFile(db, key));
  const { kind, encoding } = stored;
  const { rows, ...list } = await readList(file, { kind, encoding, choices, today, currency });
  // Frees the bytes, which the request would otherwise hold to the end.
  file.buffer.transfer(0);

  const deciding = {
    db,
    companyId,
    today,
    choices,
    columns: list.columns,
    placeCache: new PlaceCache(),
    ...noEarlierRows(),
  };
  const counts = await replaceRows(deciding, stored, rows);
  const preview: Preview = {
    ...list,
    choices,
    unknownPlaces: deciding.unknownPlaces.values().take(MAX_LISTED_PLACES).toArray(),
    unknownPlaceCount: deciding.unknownPlaces.size,
  };
  await updateImport(db, key)
    .set({ ...counts, preview: JSON.stringify(preview) })
    .execute();
  await saveFirstErrors(db, key);
}

async function replaceRows(
  deciding: Deciding,
  stored: StoredImport,
  rows: Iterable<ListRow>,
): Promise<RowCounts> {
  await deleteRows(deciding.db, stored);

  const counts: RowCounts = { newRows: 0, updatedRows: 0, unchangedRows: 0, rejectedRows: 0 };
  let saved = 0;
  for (const batch of inBatches(rows, BATCH)) {
    const decisions = await LIST_KINDS[stored.kind].decide(deciding, batch);
    const decided = decisions.map(({ row }) => row);
    for (const row of decided) counts[`${row.outcome}Rows`] += 1;
    await addRows(deciding.db, stored, saved, decided);
    saved += batch.length;
  }
  return counts;
}
