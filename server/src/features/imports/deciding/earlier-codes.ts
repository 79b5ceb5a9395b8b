import { codeKey } from '@tracking/domain/code';
import { describeFormerOwner, ownerOfCode } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Hold } from '@tracking/domain/schemas/import';
import { sql } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import { hasOrHadCode } from '../../assets/former-owners.ts';
import { withoutLeadingZeros } from './changes.ts';
import type { ImportContext } from './context.ts';

const DIGITS = /^\d+$/;
const COLUMNS = ['name', 'code', 'formerCodes', 'createdAt', 'deleteReason', 'disposedOn'] as const;

export type EarlierOwner = Pick<Asset, (typeof COLUMNS)[number]>;

/** By any code that they have or had, without its leading zeros. */
export type EarlierOwners = Map<string, EarlierOwner[]>;

/** The assets that a row with one of these codes may be about, though none is live under it. */
export async function loadEarlierOwners(
  { db, companyId }: ImportContext,
  keys: string[],
): Promise<EarlierOwners> {
  if (keys.length === 0) return new Map();
  const numbers = keys.filter((key) => DIGITS.test(key)).map(withoutLeadingZeros);
  const assets = db
    .selectFrom('assets')
    .select(COLUMNS)
    .where('companyId', '=', companyId)
    .where('deleteReason', 'is distinct from', 'mistake');
  const withZeros = assets
    .where('codeKey', 'like', '0%')
    .where(sql<string>`ltrim(code_key, '0')`, '=', anyOf(numbers));

  const found = [
    ...(await assets.where(hasOrHadCode([...keys, ...numbers])).execute()),
    ...(numbers.length > 0 ? await withZeros.execute() : []),
  ];
  const owners: EarlierOwners = new Map();
  for (const asset of found) {
    for (const key of allKeysOf(asset)) owners.set(key, [...(owners.get(key) ?? []), asset]);
  }
  return owners;
}

export function ownersOf(owners: EarlierOwners, code: string): EarlierOwner[] {
  return owners.get(withoutLeadingZeros(codeKey(code))) ?? [];
}

export function hasHadCode(asset: EarlierOwner, code: string): boolean {
  return allKeysOf(asset).includes(withoutLeadingZeros(codeKey(code)));
}

/** Why adding an asset with this code would probably add a machine for the second time. */
export function holdsOfCode(owners: EarlierOwners, code: string): Hold[] {
  const candidates = ownersOf(owners, code);
  const owner = ownerOfCode(code, candidates);
  if (owner) {
    const reason = owner.deleteReason === null ? 'newSticker' : 'disposed';
    return [{ reason, message: `${owner.name} had this code. ${describeFormerOwner(owner)}` }];
  }

  const [nearMatch] = candidates;
  if (!nearMatch) return [];
  const message = `${nearMatch.name} ${nearMatch.code} has or had this code, but for its leading zeros.`;
  return [{ reason: 'leadingZeros', message }];
}

function allKeysOf({ code, formerCodes }: EarlierOwner): string[] {
  return [codeKey(code), ...formerCodes.map((former) => former.codeKey)].map(withoutLeadingZeros);
}
