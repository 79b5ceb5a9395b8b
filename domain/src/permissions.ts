import type { Grants } from './schemas/member.ts';
import type { ScanKind } from './schemas/scan.ts';

export type Grant = Exclude<keyof Grants, 'role'>;

/**
 * Each action, with the grants of which any one allows it. An administrator may do them all.
 * Every member may scan, mark non-working, report not found, and see assets, lights and history.
 */
const ALLOWED_BY = {
  seeCost: ['canAddLocations', 'canModifyAssets', 'canEdit', 'canViewReports'],
  moveAssets: ['canMove', 'canAddLocations', 'canModifyAssets'],
  serviceAssets: ['canService', 'canModifyAssets'],
  seeServiceCost: ['canService', 'canAddLocations', 'canModifyAssets', 'canEdit', 'canViewReports'],
  addLocations: ['canAddLocations'],
  editLocations: ['canAddLocations', 'canEdit'],
  editAssets: ['canModifyAssets'],
  editAccounts: ['canEdit'],
  seeRevenue: ['canEdit', 'canViewReports'],
  viewReports: ['canViewReports'],
  manageTasks: ['canAddLocations', 'canModifyAssets', 'canEdit'],
  administer: [],
} satisfies Record<string, Grant[]>;

/** A member who only scans. */
export const NO_GRANTS: Grants = {
  role: 'member',
  canEdit: false,
  canAddLocations: false,
  canModifyAssets: false,
  canMove: false,
  canService: false,
  canViewReports: false,
};

export type Action = keyof typeof ALLOWED_BY;

export function can(member: Grants, action: Action): boolean {
  const grants: Grant[] = ALLOWED_BY[action];
  return member.role === 'admin' || grants.some((grant) => member[grant]);
}

export function canRecord(
  member: Grants,
  scan: { kind: ScanKind; working: boolean | null },
): boolean {
  if (scan.kind === 'move' && !can(member, 'moveAssets')) return false;
  return scan.working !== true || can(member, 'serviceAssets');
}
