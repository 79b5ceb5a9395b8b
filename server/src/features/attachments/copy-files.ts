import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { FileStore } from '../../services.ts';
import { allKeysOf, type FileOwner } from './file-keys.ts';

const PAGE_SIZE = 1000;

/** A file that neither store has. */
interface MissingFile {
  key: string;
  /** Its attachment's name. */
  name: string;
}

export interface CopyResult {
  copied: number;
  missing: MissingFile[];
}

/** Copies each file that the database names, and that `to` lacks. */
export async function copyFiles(db: Database, from: FileStore, to: FileStore): Promise<CopyResult> {
  const result: CopyResult = { copied: 0, missing: [] };
  for await (const attachment of allAttachments(db)) {
    for (const key of allKeysOf(attachment)) {
      if (await to.has(key)) continue;
      const file = await from.open(key);
      if (file === null) {
        result.missing.push({ key, name: attachment.name });
        continue;
      }
      await to.add(key, file.content).finally(() => file.content.destroy());
      result.copied += 1;
    }
  }
  return result;
}

/** A page at a time, so that a long copy holds no connection. */
async function* allAttachments(db: Database): AsyncGenerator<FileOwner & { name: string }> {
  // A backup before an upgrade, or an old dump, may come from before there were any.
  const { rows } = await sql`select where to_regclass('attachments') is not null`.execute(db);
  if (rows.length === 0) return;

  const firstPage = db
    .selectFrom('attachments')
    .select(['companyId', 'id', 'sentHash', 'contentType', 'name'])
    .where('removedAt', 'is', null)
    .orderBy('companyId')
    .orderBy('id')
    .limit(PAGE_SIZE);

  let page = await firstPage.execute();
  for (let last = page.at(-1); last !== undefined; last = page.at(-1)) {
    yield* page;
    page = await firstPage
      .where(sql<boolean>`(company_id, id) > (${last.companyId}, ${last.id})`)
      .execute();
  }
}
