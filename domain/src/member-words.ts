import type { Grants, ListedMember } from './schemas/member.ts';

export const GRANTS = [
  { grant: 'canMove', label: 'Move assets' },
  { grant: 'canService', label: 'Service assets' },
  { grant: 'canModifyAssets', label: 'Modify assets' },
  { grant: 'canAddLocations', label: 'Add locations' },
  { grant: 'canEdit', label: 'Edit accounts' },
] as const;

export const ROLE_NAMES = {
  scanner: 'Scanner only',
  editor: 'Field editor',
  administrator: 'Administrator',
};

export const STANDING_NAMES: Record<ListedMember['standing'], string> = {
  active: 'Active',
  deactivated: 'Deactivated',
  invited: 'Invited',
  inviteExpired: 'Invite expired',
  inviteCancelled: 'Invite cancelled',
};

export function kindOfRole(member: Grants): keyof typeof ROLE_NAMES {
  if (member.role === 'admin') return 'administrator';
  return GRANTS.some(({ grant }) => member[grant]) ? 'editor' : 'scanner';
}
