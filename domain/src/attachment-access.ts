import { can } from './permissions.ts';
import type { AttachmentOwner } from './schemas/attachment.ts';
import type { Grants } from './schemas/member.ts';

/** A query's owner, or an attachment itself. */
type Owner = { [Field in keyof AttachmentOwner]?: string | null };

/** An account's documents may name its prices. */
export function canSeeAttachments(member: Grants, owner: Owner): boolean {
  return !owner.accountId || can(member, 'seeRevenue');
}

export function canAddPhoto(member: Grants, owner: Owner): boolean {
  return !owner.accountId || canEditOwner(member, owner);
}

export function canAddDocument(member: Grants, owner: Owner): boolean {
  return canEditOwner(member, owner);
}

export function canRemoveAttachment(
  member: Grants & { id: string },
  attachment: Owner & { memberId: string },
): boolean {
  return attachment.memberId === member.id || canEditOwner(member, attachment);
}

function canEditOwner(member: Grants, owner: Owner): boolean {
  if (owner.accountId) return can(member, 'editAccounts');
  if (owner.locationId) return can(member, 'editLocations');
  return can(member, owner.assetId ? 'editAssets' : 'serviceAssets');
}
