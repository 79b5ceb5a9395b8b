import type { Company } from '@tracking/domain/schemas/company';
import type { Grants } from '@tracking/domain/schemas/member';
import { errors } from '../errors.ts';
import type { Database } from './database.ts';

const GRANT_COLUMNS = [
  'role',
  'canEdit',
  'canAddLocations',
  'canModifyAssets',
  'canMove',
  'canService',
  'canViewReports',
] as const;

/**
 * Who writes: a member, or the operator, who has no member id. A member who makes a request comes
 * with the grants that let it through.
 */
export interface Author extends Partial<Grants> {
  companyId: string;
  id: string | null;
}

/**
 * A request is let through before its body is read and before it waits for the lock, so its member
 * may have lost access since. The same query reads the company, to spare each scan a round trip.
 */
export async function checkAuthor(db: Database, author: Author): Promise<Company> {
  const {
    active,
    role,
    canEdit,
    canAddLocations,
    canModifyAssets,
    canMove,
    canService,
    canViewReports,
    ...company
  } = await db
    .selectFrom('companies')
    .leftJoin('members', (join) =>
      join.on('members.companyId', '=', author.companyId).on('members.id', '=', author.id),
    )
    .selectAll('companies')
    .select(['active', ...GRANT_COLUMNS])
    .where('companies.id', '=', author.companyId)
    .executeTakeFirstOrThrow();
  if (author.role === undefined) return company;

  const grantsNow = {
    role,
    canEdit,
    canAddLocations,
    canModifyAssets,
    canMove,
    canService,
    canViewReports,
  };
  if (!active) throw errors.signedOut();
  if (GRANT_COLUMNS.some((grant) => grantsNow[grant] !== author[grant])) {
    throw errors.accessChanged();
  }
  return company;
}
