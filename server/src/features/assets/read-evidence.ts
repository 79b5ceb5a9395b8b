import type { AssetEvidence } from '@tracking/domain/schemas/asset';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import { errors } from '../../errors.ts';

export async function getEvidence(
  db: Database,
  companyId: string,
  id: string,
): Promise<AssetEvidence> {
  function reporterOf(scanIdColumn: string): RawBuilder<AssetEvidence['lastSeen']> {
    const memberName = nameOf('members', companyId, 'scans.memberId');
    return sql`(
      select json_build_object('memberName', ${memberName}, 'note', note) from scans
      where scans.company_id = ${companyId} and scans.id = ${sql.ref(scanIdColumn)}
    )`;
  }

  return db
    .selectFrom('assets')
    .select([
      reporterOf('assets.lastScanId').as('lastSeen'),
      reporterOf('assets.notFoundScanId').as('notFound'),
      reporterOf('assets.workingSetByScanId').as('working'),
    ])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('asset'));
}
