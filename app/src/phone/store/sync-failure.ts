import { APP_OUTDATED, SERVER_OUTDATED } from '@tracking/domain/protocol';
import { AxiosError, isAxiosError } from 'axios';
import { ZodError } from 'zod';
import { failureOf } from '../../common/api-failure.ts';

export interface SyncFailure {
  cause:
    | 'noSignal'
    | 'diskFull'
    | 'serverError'
    | 'unreadableReply'
    | 'appOutdated'
    | 'serverOutdated'
    | 'unexpected';
  /** What support would ask for, where the cause alone does not say enough. */
  detail?: string;
}

/** The reply to a batch did not name every item in it. */
export class IncompleteReplyError extends Error {}

// SQLite's own words for SQLITE_FULL. op-sqlite passes them on inside its message.
const DISK_FULL = 'database or disk is full';

export function syncFailureOf(error: unknown): SyncFailure {
  if (isAxiosError(error)) return requestFailureOf(error);
  if (error instanceof ZodError || error instanceof IncompleteReplyError) {
    return { cause: 'unreadableReply' };
  }
  const detail = String(error);
  return detail.includes(DISK_FULL) ? { cause: 'diskFull' } : { cause: 'unexpected', detail };
}

/** Retrying does not help until the app or the server is updated. */
export function needsUpdate(failure: SyncFailure | null): boolean {
  return failure?.cause === 'appOutdated' || failure?.cause === 'serverOutdated';
}

function requestFailureOf(error: AxiosError): SyncFailure {
  const { code } = failureOf(error);
  if (code === APP_OUTDATED.code) return { cause: 'appOutdated' };
  if (code === SERVER_OUTDATED.code) return { cause: 'serverOutdated' };
  if (error.response) return { cause: 'serverError', detail: `HTTP ${error.response.status}` };
  return { cause: error.code === AxiosError.ERR_BAD_RESPONSE ? 'unreadableReply' : 'noSignal' };
}
