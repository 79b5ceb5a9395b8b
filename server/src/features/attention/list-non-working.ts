import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { NonWorkingAsset } from '@tracking/domain/schemas/attention';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import type { Inbox } from './inbox.ts';
import { pageOfGroup } from './page-of-group.ts';

export async function listNonWorking(
  inbox: Inbox,
  query: PageQuery,
): Promise<Page<NonWorkingAsset>> {
  const page = await pageOfGroup(inbox, 'nonWorking', query);
  return { ...page, items: await addReports(inbox, page.items) };
}

/** Says of each non-working asset who reported it, and when. */
export async function addReports(inbox: Inbox, assets: LitAsset[]): Promise<NonWorkingAsset[]> {
  const { companyId } = inbox.member;
  const reports = await inbox.db
    .selectFrom('scans')
    .select(['id', 'note', nameOf('members', companyId, 'scans.memberId').as('memberName')])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(assets.flatMap((asset) => asset.workingSetByScanId ?? [])))
    .execute();

  return assets.map((asset) => {
    const report = reports.find((scan) => scan.id === asset.workingSetByScanId);
    return {
      ...asset,
      since: asset.workingSetAt ?? asset.createdAt,
      reportedBy: report?.memberName ?? null,
      note: report?.note ?? null,
    };
  });
}
