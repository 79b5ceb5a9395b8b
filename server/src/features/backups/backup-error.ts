import type { BackupFailure } from '../../db/tables.ts';

/** Its message is for the operator, and can name paths and hosts. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, reason: unknown) {
    super(reason instanceof Error ? reason.message : String(reason));
    this.failure = failure;
  }
}

/** Waits for one step of a backup, and names the failure if it fails. */
export async function failingAs<Result>(
  failure: BackupFailure,
  step: Promise<Result>,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError(failure, error);
  }
}
