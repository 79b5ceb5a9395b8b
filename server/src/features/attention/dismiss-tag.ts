import { hash } from 'node:crypto';
import { codeKey, shortCode } from '@tracking/domain/code';
import { logAction } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { dismissFindsOfCode } from '../assets/decide-finds.ts';

/**
 * Keeps a code out of Attention for good, but for later finds of a lost or stolen asset. Its scans
 * stay, for an asset that may yet take it.
 */
export async function dismissTag(write: Write, code: string): Promise<void> {
  const key = codeKey(code);
  await dismissFindsOfCode(write, key);

  const added = await write.db
    .insertInto('dismissedTags')
    .values({ companyId: write.companyId, codeHash: hash('sha256', key), codeKey: key })
    .onConflict((conflict) => conflict.doNothing())
    .returning('codeHash')
    .executeTakeFirst();
  if (added === undefined) return;

  await logAction(
    write,
    'dismissedTag',
    'company',
    { id: write.companyId },
    { dismissedTag: shortCode(code) },
  );
}
