import type { Grants } from '@tracking/domain/schemas/member';
import { grantedAbilitiesOf, OF_EVERY_MEMBER } from '../../../common/abilities.ts';

export const NO_GRANTS: Grants = {
  role: 'member',
  canEdit: false,
  canAddLocations: false,
  canModifyAssets: false,
};

export const GRANTS = [
  { grant: 'canModifyAssets', label: 'Modify assets' },
  { grant: 'canAddLocations', label: 'Add locations' },
  { grant: 'canEdit', label: 'Edit accounts' },
] as const;

/** A name for a set of grants. The server knows only administrators, members and their grants. */
interface Role {
  name: string;
  description: string;
  grants: Grants;
}

const SCANNER: Role = { name: 'Scanner only', description: OF_EVERY_MEMBER, grants: NO_GRANTS };

const EDITOR: Role = {
  name: 'Field editor',
  description: 'Scan, and keep the records right, as far as ticked below',
  grants: { role: 'member', canEdit: true, canAddLocations: true, canModifyAssets: true },
};

const ADMINISTRATOR: Role = {
  name: 'Administrator',
  description: 'Everything, including the dashboard, users and settings',
  grants: { ...NO_GRANTS, role: 'admin' },
};

export const ROLES = [SCANNER, EDITOR, ADMINISTRATOR];

export function roleOf(member: Grants): Role {
  if (member.role === 'admin') return ADMINISTRATOR;
  return grantedAbilitiesOf(member).length > 0 ? EDITOR : SCANNER;
}
