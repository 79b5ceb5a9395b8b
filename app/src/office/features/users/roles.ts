import { kindOfRole, ROLE_NAMES } from '@tracking/domain/member-words';
import { NO_GRANTS } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import { OF_EVERY_MEMBER } from '../../../common/abilities.ts';

/** A name for a set of grants. The server knows only administrators, members and their grants. */
interface Role {
  name: string;
  description: string;
  grants: Grants;
}

const SCANNER: Role = { name: ROLE_NAMES.scanner, description: OF_EVERY_MEMBER, grants: NO_GRANTS };

const EDITOR: Role = {
  name: ROLE_NAMES.editor,
  description: 'Scan, and keep the records right, as far as ticked below',
  grants: {
    role: 'member',
    canEdit: true,
    canAddLocations: true,
    canModifyAssets: true,
    canMove: false,
    canService: false,
  },
};

const ADMINISTRATOR: Role = {
  name: ROLE_NAMES.administrator,
  description: 'Everything, including the dashboard, users and settings',
  grants: { ...NO_GRANTS, role: 'admin' },
};

const ROLE_BY_KIND = { scanner: SCANNER, editor: EDITOR, administrator: ADMINISTRATOR };

export const ROLES = Object.values(ROLE_BY_KIND);

export function roleOf(member: Grants): Role {
  return ROLE_BY_KIND[kindOfRole(member)];
}
