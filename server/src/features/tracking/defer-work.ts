import { fromKysely, type JobInsert } from 'pg-boss';
import type { Write } from '../../db/write.ts';

export const TRACKING_QUEUE = 'tracking';

/** A company's scans wait for its current write, so one write takes on only this many records. */
export const RECORDS_PER_WRITE = 1000;

const IDS_PER_JOB = {
  remeasureAssets: RECORDS_PER_WRITE,
  reattributeScans: RECORDS_PER_WRITE,
  markStrays: RECORDS_PER_WRITE,
  // Each of these ids leads to many scans.
  markStraysAround: 50,
  recomputeBackdatedMoves: 50,
  adoptScansOfCodes: 50,
  // Each of these rewrites a whole row, and its entries in the search index.
  copyCategoryNames: 250,
  renewSignedFor: 250,
  // Each job takes one step of a merge, and queues the next.
  continueMerges: 1,
  renewPlaceSearchText: 500,
};

export type TrackingTask = keyof typeof IDS_PER_JOB;

export interface TrackingJob {
  companyId: string;
  task: TrackingTask;
  ids: string[];
}

/** Queues background jobs for these records. They run only if the write commits. */
export async function defer(write: Write, task: TrackingTask, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const { db, companyId, jobs } = write;
  if (jobs === undefined) throw new Error(`Cannot defer ${task} without the job queue.`);

  const size = IDS_PER_JOB[task];
  const chunks: JobInsert<TrackingJob>[] = [];
  for (let start = 0; start < ids.length; start += size) {
    const data = { companyId, task, ids: ids.slice(start, start + size) };
    chunks.push({ data, group: { id: companyId } });
  }
  await jobs.insert(TRACKING_QUEUE, chunks, { db: fromKysely(db.withoutPlugins()) });
}

/** Returns the ids of as many records as this write should handle, and defers the rest. */
export async function deferTheRest(
  write: Write,
  task: TrackingTask,
  records: { id: string }[],
): Promise<string[]> {
  const ids = records.map(({ id }) => id);
  await defer(write, task, ids.slice(IDS_PER_JOB[task]));
  return ids.slice(0, IDS_PER_JOB[task]);
}
