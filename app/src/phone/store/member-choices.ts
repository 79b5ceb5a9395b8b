import type { Instant } from '@tracking/domain/time';
import { sql } from '../device/sql.ts';
import { ownedBy } from './outbox/owner.ts';
import type { Session } from './session.ts';
import type { SavedVisit } from './visit/saved-visit.ts';

/** `own` is the routes that the member drives, or all routes for a member who drives none. */
export type RouteChoice = 'own' | 'all' | { name: string };

export interface HomeView {
  isByLocation: boolean;
  route: RouteChoice;
}

export interface LastVisit extends SavedVisit {
  endedAt: Instant;
}

/** What a member has chosen on this phone. It is in the outbox's file, so it outlives a sign-out. */
interface Choices {
  homeView: HomeView;
  /** The van or storage location that the member takes machines to. */
  vanId: string;
  /** The visit that was finished last. Null once its offer of a signature is dismissed. */
  lastVisit: LastVisit | null;
}

export async function readChoice<Name extends keyof Choices>(
  { device, owner }: Session,
  name: Name,
): Promise<Choices[Name] | null> {
  const [row] = await device.outboxDb.read<{ value: string }>(
    sql`select value from member_choices where ${ownedBy(owner)} and name = ${name}`,
  );
  return row ? (JSON.parse(row.value) as Choices[Name]) : null;
}

export async function saveChoice<Name extends keyof Choices>(
  { device, owner }: Session,
  name: Name,
  value: Choices[Name],
): Promise<void> {
  await device.outboxDb.write([
    sql`replace into member_choices (company_id, member_id, name, value)
        values (${owner.companyId}, ${owner.memberId}, ${name}, ${JSON.stringify(value)})`,
  ]);
}
