import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';

/** A location with what it takes to name it as a driver would. */
export interface Site extends NamedLocation {
  /** Its account has no other location in use, so the account's name alone will do. */
  isOnlySite: boolean;
}

export interface SiteRow {
  record: string;
  accountName: string | null;
  isOnlySite: 0 | 1;
}

/** For a query of `locations` joined to `accounts`. */
export const SITE_COLUMNS = sql`
  locations.record, accounts.name as accountName,
  accounts.id is not null and not exists (
    select 1 from locations as other
    where other.account_id = accounts.id and other.active and other.id <> locations.id
  ) as isOnlySite`;

export function siteOf({ record, accountName, isOnlySite }: SiteRow): Site {
  return { ...(JSON.parse(record) as Location), accountName, isOnlySite: isOnlySite === 1 };
}

/** What follows a query's `from`. The locations come in the order of the ids. */
export function locationsWithIds(ids: string[]): Statement {
  return sql`json_each(${JSON.stringify([...new Set(ids)])}) as wanted
    join locations on locations.id = wanted.value
    left join accounts on accounts.id = locations.account_id
    order by wanted.key`;
}

export async function listSites({ device }: Session, ids: string[]): Promise<Site[]> {
  const rows = await device.cacheDb.read<SiteRow>(
    sql`select ${SITE_COLUMNS} from ${locationsWithIds(ids)}`,
  );
  return rows.map(siteOf);
}
