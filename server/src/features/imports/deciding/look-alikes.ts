import { lookAlikeKey } from '@tracking/domain/look-alike';
import type { LookAlikeName } from '@tracking/domain/schemas/import';
import type { LookAlike } from '@tracking/domain/schemas/look-alike';
import { findLookAlikeAccounts } from '../../accounts/look-alike-accounts.ts';
import { findLookAlikeLocations } from '../../locations/look-alike-locations.ts';
import type { ImportContext } from './context.ts';

interface UnknownName {
  key: string;
  row: number;
  name: string;
  /** A location is compared only with others of its account. */
  accountId?: string | null;
}

/** The file's unknown places that look like one of the company's, or like an earlier row's. */
export async function findLookAlikeNames(context: ImportContext): Promise<LookAlikeName[]> {
  const accounts = [...context.unknownAccounts].map(([key, first]) => ({ key, ...first }));
  const locations = [...context.unknownLocations].map(([key, first]) => ({ key, ...first }));
  const accountNames = accounts.map(({ name }) => name);
  return [
    ...pairUp('account', accounts, await findLookAlikeAccounts(context, accountNames)),
    ...pairUp('location', locations, await findLookAlikeLocations(context, locations)),
  ];
}

/** `recordsLike` has the company's similar records for each name in turn. */
function pairUp(
  recordType: LookAlikeName['recordType'],
  unknown: UnknownName[],
  recordsLike: LookAlike[][],
): LookAlikeName[] {
  const firstNames = new Map<string, string>();
  return unknown.flatMap<LookAlikeName>(({ key, row, name, accountId }, index) => {
    const entry = { key, row, name, recordType, accountId: null, locationId: null };
    const record = recordsLike[index]?.[0];
    if (record) {
      const id = recordType === 'account' ? { accountId: record.id } : { locationId: record.id };
      return { ...entry, ...id, similarName: record.name };
    }

    const likeness = `${accountId} ${lookAlikeKey(name)}`;
    const similarName = firstNames.get(likeness);
    if (similarName !== undefined) return { ...entry, similarName };
    firstNames.set(likeness, name);
    return [];
  });
}
