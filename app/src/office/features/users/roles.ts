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

const DRIVER: Role = {
  name: ROLE_NAMES.driver,
  description: 'Also move and swap assets, without seeing what they cost',
  grants: { ...NO_GRANTS, canMove: true },
};

const TECHNICIAN: Role = {
  name: ROLE_NAMES.technician,
  description: 'A driver who also logs repairs and maintenance',
  grants: { ...NO_GRANTS, canMove: true, canService: true },
};

const EDITOR: Role = {
  name: ROLE_NAMES.editor,
  description: 'Also see costs, and keep the records right, as far as checked',
  grants: { ...NO_GRANTS, canEdit: true, canAddLocations: true, canModifyAssets: true },
};

const BOOKKEEPER: Role = {
  name: ROLE_NAMES.bookkeeper,
  description: 'Read and export the dashboard, revenue and tax, without changing them',
  grants: { ...NO_GRANTS, canViewReports: true },
};

const ADMINISTRATOR: Role = {
  name: ROLE_NAMES.administrator,
  description: 'Everything, including imports, users and settings',
  grants: { ...NO_GRANTS, role: 'admin' },
};

const ROLE_BY_KIND = {
  scanner: SCANNER,
  driver: DRIVER,
  technician: TECHNICIAN,
  editor: EDITOR,
  bookkeeper: BOOKKEEPER,
  administrator: ADMINISTRATOR,
};

export const ROLES = Object.values(ROLE_BY_KIND);

export function roleOf(member: Grants): Role {
  return ROLE_BY_KIND[kindOfRole(member)];
}
