import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NonWorkingAsset } from '@tracking/domain/schemas/attention';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { readTasksNaming } from '../task-progress/read-tasks.ts';
import type { AttentionContext } from './attention-context.ts';
import { pageOfGroup } from './page-of-group.ts';
import { readReports } from './read-reports.ts';

export async function listNonWorking(
  context: AttentionContext,
  query: PageQuery,
): Promise<Page<NonWorkingAsset>> {
  const page = await pageOfGroup(context, 'nonWorking', query);
  return { ...page, items: await addReports(context, page.items) };
}

/** Says of each non-working asset who reported it and when, and what has been asked. */
export async function addReports(
  context: AttentionContext,
  assets: AssetWithStatus[],
): Promise<NonWorkingAsset[]> {
  const scanIds = assets.map((asset) => asset.workingSetByScanId);
  const reports = await readReports(context, scanIds);
  const scope = { db: context.db, companyId: context.member.companyId };
  const assetIds = assets.map((asset) => asset.id);
  const tasks = await readTasksNaming(scope, assetIds, ['service', 'swap', 'pickUp']);

  return assets.map((asset) => {
    const report = reports.get(asset.workingSetByScanId);
    return {
      ...asset,
      since: asset.workingSetAt ?? asset.createdAt,
      reportedBy: report?.memberName ?? null,
      note: report?.note ?? null,
      task: tasks.get(asset.id) ?? null,
    };
  });
}
