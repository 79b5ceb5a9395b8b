import type { Member } from '@tracking/domain/schemas/member';
import type { Selectable } from 'kysely';
import type { Logins } from '../../db/tables.ts';
import { writeCompany } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { editMember } from '../members/edit-member.ts';
import { getMember } from '../members/read-members.ts';
import { lockPassword } from './log-in.ts';

/**
 * An administrator can invite any address and accept the copied link. The mailbox's owner gets the
 * login back with a reset, and must not then need that administrator's consent to go elsewhere.
 */
export async function leaveCompany(
  services: Services,
  member: Member,
  login: Selectable<Logins>,
): Promise<void> {
  await writeCompany(services, member, async (write) => {
    await lockPassword(write.db, login);
    const { version } = await getMember(write.db, write.companyId, member.id);
    await editMember(write, member.id, { version, active: false });
  });
}
