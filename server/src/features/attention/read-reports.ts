import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import type { AttentionContext } from './attention-context.ts';

interface Report {
  memberName: string | null;
  note: string | null;
}

/** Who made each of these "not found" or "non-working" reports and what they wrote, by its id. */
export async function readReports(
  { db, member: { companyId } }: AttentionContext,
  scanIds: (string | null)[],
): Promise<Map<string | null, Report>> {
  const scans = await db
    .selectFrom('scans')
    .select(['id', 'note', nameOf('members', companyId, 'scans.memberId').as('memberName')])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(scanIds.filter((id) => id !== null)))
    .execute();
  return new Map(scans.map(({ id, ...report }) => [id, report]));
}
