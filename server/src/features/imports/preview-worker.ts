import type { ErrorBody } from '@tracking/domain/schemas/error';
import { openDatabase } from '../../db/database.ts';
import { isDatabaseOutage } from '../../db/outage.ts';
import { ApiError, errors } from '../../errors.ts';
import { previewImport, type PreviewRequest } from './preview-import.ts';

export interface PreviewTask extends PreviewRequest {
  databaseUrl: string;
}

interface Refusal extends ErrorBody {
  status: number;
}

export interface PreviewResult {
  /** It is returned, since a thrown error loses its class on the way. */
  refusal: Refusal | null;
  /** The memory that the thread still holds. */
  threadBytes: number;
}

/** Runs in a worker thread. */
export default async function runPreview(task: PreviewTask): Promise<PreviewResult> {
  const refusal = await previewOrRefuse(task);
  const { heapUsed, external } = process.memoryUsage();
  return { refusal, threadBytes: heapUsed + external };
}

async function previewOrRefuse({ databaseUrl, ...request }: PreviewTask): Promise<Refusal | null> {
  try {
    await using db = await openDatabase(databaseUrl);
    await db.transaction().execute((transaction) => previewImport(transaction, request));
    return null;
  } catch (error) {
    const refusal = isDatabaseOutage(error) ? errors.databaseAway() : error;
    if (refusal instanceof ApiError) return { status: refusal.status, ...refusal.body };
    throw error;
  }
}
