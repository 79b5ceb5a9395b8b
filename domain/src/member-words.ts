import { can, NO_GRANTS, type Action, type Grant } from './permissions.ts';
import type { Grants, ListedMember } from './schemas/member.ts';

export const GRANTS = [
  { grant: 'canMove', label: 'Move assets' },
  { grant: 'canService', label: 'Service assets' },
  { grant: 'canModifyAssets', label: 'Modify assets' },
  { grant: 'canAddLocations', label: 'Add locations' },
  { grant: 'canEdit', label: 'Edit accounts' },
  { grant: 'canViewReports', label: 'View reports' },
] as const;

/** The grants that wider ones include, by the action that each is for. */
const ACTION_OF: Partial<Record<Grant, Action>> = {
  canMove: 'moveAssets',
  canService: 'serviceAssets',
};

export const ROLE_NAMES = {
  scanner: 'Scanner only',
  driver: 'Driver',
  technician: 'Technician',
  editor: 'Field editor',
  bookkeeper: 'Bookkeeper',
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
  if (member.canModifyAssets || member.canAddLocations || member.canEdit) return 'editor';
  if (member.canService) return 'technician';
  if (member.canMove) return 'driver';
  return member.canViewReports ? 'bookkeeper' : 'scanner';
}

/** The label of another grant of the member's that allows all that this one does, if they have one. */
export function includedIn(member: Grants, grant: Grant): string | null {
  const action = ACTION_OF[grant];
  if (action === undefined) return null;
  const others = GRANTS.filter((other) => other.grant !== grant && member[other.grant]);
  return others.find((other) => can({ ...NO_GRANTS, [other.grant]: true }, action))?.label ?? null;
}

/** Whether the member has the grant, by itself or as part of another. */
export function hasGrant(member: Grants, grant: Grant): boolean {
  return member.role === 'admin' || member[grant] || includedIn(member, grant) !== null;
}

/** The labels of the permissions of which any one allows the action. None, if it takes an administrator. */
export function permissionsAllowing(action: Action): string[] {
  const enough = GRANTS.filter(({ grant }) => can({ ...NO_GRANTS, [grant]: true }, action));
  return enough.map(({ label }) => label);
}
