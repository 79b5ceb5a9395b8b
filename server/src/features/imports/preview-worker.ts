import type { ErrorBody } from '@tracking/domain/schemas/error';
import { openDatabase } from '../../db/database.ts';
import { isDatabaseOutage } from '../../db/outage.ts';
import { ApiError, errors } from '../../errors.ts';
import { previewImport, type PreviewRequest } from './preview-import.ts';

export interface PreviewTask extends PreviewRequest {
  databaseUrl: string;
}

export interface Refusal extends ErrorBody {
  status: number;
}

/** Runs in a worker thread. A refusal is returned, because a thrown error would lose its class. */
export default async function runPreview({
  databaseUrl,
  ...request
}: PreviewTask): Promise<Refusal | null> {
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
