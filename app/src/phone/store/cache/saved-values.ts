import type { Identity } from '@tracking/domain/schemas/auth';
import type { Category } from '@tracking/domain/schemas/category';
import type { RouteDriver } from '@tracking/domain/schemas/delivery-route';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { Instant } from '@tracking/domain/time';
import { sql, type Sql, type Statement } from '../../device/sql.ts';

/** The single values that outlive a restart. Sign-out deletes all but the first two. */
interface SavedValues {
  serverUrl: string;
  isSoundOn: boolean;
  identity: Identity;
  categories: Category[];
  fields: ExtraField[];
  routeDrivers: RouteDriver[];
  cursor: string;
  /** The version and protocol number of the app that stored the lists and the cursor. */
  downloadedBy: string;
  /** When a download last reached its end. Null until the first one has, and after a reset. */
  updatedAt: Instant | null;
  /** Of the last asset created on this phone, to start the next form with. */
  lastTagged: { locationId: string; category: string | null };
  /** Only read. Earlier versions of the app kept these two here, and not in `member_choices`. */
  dueList: { isByLocation: boolean; route: string | null };
  vanId: string;
  /** Lists were deleted, and their bytes may still be in the file. */
  hasListsToErase: boolean;
}

export async function readValue<Name extends keyof SavedValues>(
  db: Sql,
  name: Name,
): Promise<SavedValues[Name] | null> {
  const [row] = await db.read<{ value: string }>(
    sql`select value from saved_values where name = ${name}`,
  );
  return row ? (JSON.parse(row.value) as SavedValues[Name]) : null;
}

export function valueStatement<Name extends keyof SavedValues>(
  name: Name,
  value: SavedValues[Name],
): Statement {
  return sql`replace into saved_values (name, value) values (${name}, ${JSON.stringify(value)})`;
}
