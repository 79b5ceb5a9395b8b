import { backupStatusSchema, type BackupStatus } from '@tracking/domain/schemas/backups';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { findState } from './backup-state.ts';
import { isOverdue } from './timetable.ts';

export function backupRoutes(api: Api, services: Services): void {
  api.get('/backups', {
    config: { access: 'administer' },
    schema: { summary: 'Read the state of the backups', response: { 200: backupStatusSchema } },
    handler: () => readStatus(services),
  });
}

async function readStatus({ db, clock }: Services): Promise<BackupStatus> {
  const state = await findState(db);
  if (state === undefined)
    return { localAt: null, offSiteAt: null, lastFailure: null, problem: null };

  const { localAt, offSiteAt, failure, failedAt, isFailing } = state;
  const lastFailure = failure && failedAt ? { at: failedAt, problem: failure } : null;
  const currentFailure = isFailing ? failure : null;
  const problem = isOverdue(state, clock.now()) ? 'overdue' : currentFailure;
  return { localAt, offSiteAt, lastFailure, problem };
}
