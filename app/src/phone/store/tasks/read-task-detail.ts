import type { Account } from '@tracking/domain/schemas/account';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Task } from '@tracking/domain/schemas/task';
import { mayReportFailure } from '@tracking/domain/tasks';
import { findAccount } from '../cache/browse-accounts.ts';
import { listAssetsById } from '../cache/read-assets.ts';
import { listMyRoutes } from '../cache/read-my-routes.ts';
import { listSites, type Site } from '../cache/read-sites.ts';
import type { Session } from '../session.ts';
import { findOpenVisit } from '../visit/open-visit.ts';
import { listTasksById } from './read-tasks.ts';

export interface TaskDetail {
  task: Task;
  site: Site;
  /** The site's own, or else its account's. */
  contact: Pick<Account, 'contactName' | 'phone'>;
  /** The machines that it names, and any others whose move or service counts for it. */
  assets: AssetWithStatus[];
  isBeingVisited: boolean;
  /** The member may say that it could not be done. */
  mayReport: boolean;
}

export async function readTaskDetail(session: Session, id: string): Promise<TaskDetail | null> {
  const [task] = await listTasksById(session, [id]);
  if (task === undefined) return null;
  const [site] = await listSites(session, [task.locationId]);
  if (site === undefined) return null;

  const account = site.accountId === null ? null : await findAccount(session, site.accountId);
  const hasOwnContact = Boolean(site.contactName ?? site.phone);
  const assetIds = [...task.assetIds, ...task.work.map(({ assetId }) => assetId)];
  const visit = await findOpenVisit(session);
  const drivesItsRoute = (await listMyRoutes(session)).some((route) => route === site.route);
  return {
    task,
    site,
    contact: hasOwnContact ? site : (account ?? site),
    assets: await listAssetsById(session, assetIds),
    isBeingVisited: visit?.locationId === site.id && !visit.hasExpired,
    mayReport: mayReportFailure(session.state.getState().member, task, { drivesItsRoute }),
  };
}
