import type { Identity } from '@tracking/domain/schemas/auth';
import { sql, type Sql, type Statement } from '../../device/sql.ts';

/**
 * Whose work an item or a visit is. It is sent only as that member, to that company, at whatever
 * address the company's server has by then.
 */
export interface Owner {
  companyId: string;
  memberId: string;
  memberName: string;
}

export function ownerOf({ company, member }: Identity): Owner {
  return { companyId: company.id, memberId: member.id, memberName: member.name ?? member.email };
}

export function ownedBy(owner: Owner): Statement {
  return sql`company_id = ${owner.companyId} and member_id = ${owner.memberId}`;
}

/**
 * A restored server has forgotten whoever joined after its backup, and a new invite gives them a
 * new id. In one company an e-mail address is one member, so the work under the old id is theirs.
 */
export async function reclaimOutboxItems(db: Sql, { company, member }: Identity): Promise<void> {
  const underFormerId = sql`company_id = ${company.id} and member_id in (
    select member_id from known_members
    where company_id = ${company.id} and email = ${member.email} and member_id <> ${member.id}
  )`;
  await db.write([
    sql`update outbox set member_id = ${member.id} where ${underFormerId}`,
    sql`update or ignore visits set member_id = ${member.id} where ${underFormerId}`,
    sql`delete from visits where ${underFormerId}`,
    sql`update or ignore member_choices set member_id = ${member.id} where ${underFormerId}`,
    sql`replace into known_members (company_id, member_id, email)
        values (${company.id}, ${member.id}, ${member.email})`,
  ]);
}
