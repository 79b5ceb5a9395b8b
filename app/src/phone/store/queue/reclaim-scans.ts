import type { Identity } from '@tracking/domain/schemas/auth';
import type { Sql } from '../../device/sql.ts';

/**
 * A restored server has forgotten whoever joined after its backup, and a new invite gives them a
 * new id. In one company an address is one member, so the scans under the old id are theirs.
 */
export async function reclaimScans(
  db: Sql,
  serverUrl: string,
  { company, member }: Identity,
): Promise<void> {
  const params = [serverUrl, company.id, member.email, member.id];
  await db.write([
    [
      `update scans set member_id = ?4
       where server_url = ?1 and member_id = (
         select member_id from known_members
         where server_url = ?1 and company_id = ?2 and email = ?3 and member_id <> ?4
       )`,
      params,
    ],
    [
      'replace into known_members (server_url, company_id, email, member_id) values (?, ?, ?, ?)',
      params,
    ],
  ]);
}
