import { writeCompany } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { commitChunk } from './commit-chunk.ts';
import { PlaceCache } from './deciding/place-cache.ts';
import { lockImport, updateImport, type ImportKey } from './stored-imports.ts';
import { saveFirstErrors } from './stored-rows.ts';
import { watchTableGrowth } from './table-growth.ts';

// The company's scans wait for as long as a chunk takes, so its size follows the machine's pace.
const CHUNK_MS = 200;
const EFFORT = { least: 100, first: 250, most: 2000 };

/**
 * Stores the rows that are left, and says whether it got to the end. It may be run again after
 * any failure, and any number of times at once.
 */
export async function commitImport(
  services: Pick<Services, 'db' | 'clock'>,
  key: ImportKey,
  pause: AbortSignal,
): Promise<boolean> {
  const { db } = services;
  const { state, committedBy } = await lockImport(db, key);
  if (state !== 'running') return true;

  const author = { companyId: key.companyId, id: committedBy };
  const growth = await watchTableGrowth(db, key.companyId);
  const placeCache = new PlaceCache();
  let effort = EFFORT.first;

  while (!pause.aborted) {
    const rowCount = await writeCompany(services, author, async (write) => {
      const start = performance.now();
      const rowCount = await commitChunk(write, key, effort, placeCache);
      effort = nextEffort(effort, performance.now() - start);
      return rowCount;
    });

    if (rowCount === 0) {
      await saveFirstErrors(db, key);
      await updateImport(db, key).set({ state: 'done' }).execute();
      await growth.finish();
      return true;
    }
    growth.add(rowCount);
  }
  return false;
}

function nextEffort(effort: number, tookMs: number): number {
  const fitting = Math.round((effort * CHUNK_MS) / tookMs);
  return Math.max(EFFORT.least, Math.min(fitting, 2 * effort, EFFORT.most));
}
