import type { ErrorBody } from '@tracking/domain/schemas/error';
import { openDatabase } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';
import { previewImport, type PreviewRequest } from './preview-import.ts';

export interface PreviewTask extends PreviewRequest {
  databaseUrl: string;
}

export interface Refusal extends ErrorBody {
  status: number;
}

/** Runs in a worker thread. A refusal is returned, since a thrown error loses its class on the way. */
export default async function runPreview({
  databaseUrl,
  ...request
}: PreviewTask): Promise<Refusal | null> {
  await using db = await openDatabase(databaseUrl);
  try {
    await db.transaction().execute((transaction) => previewImport(transaction, request));
    return null;
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, ...error.body };
    throw error;
  }
}
