import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ImportKey } from './stored-imports.ts';

const SLICE_BYTES = 256 * 1024;

export async function saveFile(db: Database, key: ImportKey, file: Uint8Array): Promise<void> {
  for (let start = 0; start < file.length; start += SLICE_BYTES) {
    const bytes = sql<Buffer>`${file.subarray(start, start + SLICE_BYTES)}`;
    await db
      .insertInto('importSlices')
      .values({ companyId: key.companyId, importId: key.id, start, bytes })
      .execute();
  }
}

export async function loadFile(db: Database, key: ImportKey): Promise<Uint8Array<ArrayBuffer>> {
  const slices = db
    .selectFrom('importSlices')
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id);
  const { length } = await slices
    .select(sql<number>`sum(length(bytes))`.as('length'))
    .executeTakeFirstOrThrow();

  const file = new Uint8Array(length);
  for (let start = 0; start < length; start += SLICE_BYTES) {
    const slice = await slices.select('bytes').where('start', '=', start).executeTakeFirstOrThrow();
    file.set(slice.bytes, start);
  }
  return file;
}
