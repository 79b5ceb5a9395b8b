import {
  INVITE_DAYS,
  inviteSchema,
  type Identity,
  type Invite,
  type SentInvite,
} from '@tracking/domain/schemas/auth';
import type { Member } from '@tracking/domain/schemas/member';
import { addDays } from '@tracking/domain/time';
import { logAction, logCreations } from '../../db/change-log.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { noteDelivery } from '../../jobs/invite-delivery.ts';
import type { Mail, Services } from '../../services.ts';
import { getMember, MEMBER_COLUMNS, selectMembers } from '../members/read-members.ts';
import { hashLinkToken, newLinkToken } from './link-tokens.ts';

export async function inviteMember(
  services: Services,
  inviter: Identity,
  invite: Invite,
): Promise<SentInvite> {
  return writeCompany(services, inviter.member, (write) =>
    sendInvite(services, write, inviter, invite),
  );
}

/** Only a link's hash is kept, so resending an invite and copying its link both make a new one. */
export async function renewInvite(
  services: Services,
  inviter: Identity,
  { memberId, mail }: { memberId: string; mail: boolean },
): Promise<SentInvite> {
  return writeCompany(services, inviter.member, async (write) => {
    const invite = inviteSchema.parse(await getMember(write.db, write.companyId, memberId));
    if (mail) return sendInvite(services, write, inviter, invite);

    const { member, link } = await createInvite(write, invite, services.config.publicUrl);
    return {
      member,
      link,
      mailed: false,
      message: 'Nothing was sent. Copy the link and pass it on.',
    };
  });
}

async function sendInvite(
  { config, mailQueue }: Services,
  write: Write,
  inviter: Identity,
  invite: Invite,
): Promise<SentInvite> {
  const { member, link, tokenHash } = await createInvite(write, invite, config.publicUrl);
  if (mailQueue === null) {
    const message = 'No mail server is set, so nothing was sent. Copy the link and pass it on.';
    return { member, link, mailed: false, message };
  }

  await mailQueue.add(write.db, inviteMail(inviter, member, link), tokenHash);
  await noteDelivery(write.db, tokenHash, { mailStatus: 'waiting', mailProblem: null });
  const message = `The invite will be mailed to ${member.email}. The list of users shows whether it was sent.`;
  return { member, link, mailed: true, message };
}

/** Inviting an address again replaces its permissions and cancels its earlier link. */
export async function createInvite(
  write: Write,
  invite: Invite,
  publicUrl: string,
): Promise<{ member: Member; link: string; tokenHash: string }> {
  const member = await saveInvitedMember(write, invite);
  const token = newLinkToken();
  const tokenHash = hashLinkToken(token);
  const expiresAt = addDays(write.now, INVITE_DAYS);
  const newLink = { tokenHash, expiresAt, mailStatus: null, mailProblem: null };

  await write.db
    .insertInto('invites')
    .values({ companyId: write.companyId, memberId: member.id, ...newLink })
    .onConflict((conflict) => conflict.columns(['companyId', 'memberId']).doUpdateSet(newLink))
    .execute();

  // Browsers keep the fragment to themselves, so the token reaches no server's log.
  return { member, link: `${publicUrl}/invite#token=${token}`, tokenHash };
}

async function saveInvitedMember(write: Write, invite: Invite): Promise<Member> {
  const earlier = await selectMembers(write.db, write.companyId)
    .where('email', '=', invite.email)
    .executeTakeFirst();
  if (earlier?.authUserId) {
    const advice = earlier.active ? '' : ' Reactivate them instead.';
    throw errors.conflict('email', `This person is already a member.${advice}`);
  }

  const invited = { ...invite, active: true };
  const member = await write.db
    .insertInto('members')
    .values({ ...invited, companyId: write.companyId })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'email'])
        .doUpdateSet((eb) => ({ ...invited, version: eb('members.version', '+', 1) })),
    )
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();

  if (earlier) {
    const details = { ...invited, inviteLink: 'renewed' };
    await logAction(write, 'renewedInvite', 'member', earlier, details);
  } else {
    await logCreations(write, 'member', [{ id: member.id, ...invited }]);
  }
  return member;
}

function inviteMail({ member: inviter, company }: Identity, member: Member, link: string): Mail {
  const inviterName = onOneLine(inviter.name ?? inviter.email);
  const companyName = onOneLine(company.name);
  return {
    to: member.email,
    subject: `Join ${companyName} on Equipment Asset Tracking`,
    text: [
      `${inviterName} has invited you to track the equipment of ${companyName}.`,
      `Open this link to join. It works once, and for ${INVITE_DAYS} days:`,
      link,
    ].join('\n\n'),
  };
}

/** With a line break, a name could pass for a header or for a paragraph of ours. */
function onOneLine(name: string): string {
  return name.replace(/[\s\p{Control}]+/gu, ' ');
}
