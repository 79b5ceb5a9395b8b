import type { ImportKind } from '@tracking/domain/import/fields';
import type { Write } from '../../db/write.ts';
import type { ImportContext } from './deciding/context.ts';
import { decideAccounts, type AccountPlan } from './deciding/decide-accounts.ts';
import { decideAssets, type AssetRowPlan } from './deciding/decide-assets.ts';
import { decideLocations, type LocationPlan } from './deciding/decide-locations.ts';
import type { Decision, ListRow } from './deciding/decision.ts';
import { storeAssets } from './storing/store-assets.ts';
import { storeAccounts, storeLocations } from './storing/store-places.ts';

interface ListKind<Plan> {
  /** The one path that gives a row its outcome, in the preview and again in the commit. */
  decide(context: ImportContext, rows: ListRow[]): Promise<Decision<Plan>[]>;
  store(write: Write, plans: Plan[]): Promise<void>;
  /** How many rows are stored in one write. The company's scans wait while it runs. */
  chunkSize: number;
}

const assets: ListKind<AssetRowPlan> = { decide: decideAssets, store: storeAssets, chunkSize: 250 };

// These chunks are smaller, because existing accounts and locations are updated one by one.
const accounts: ListKind<AccountPlan> = {
  decide: decideAccounts,
  store: storeAccounts,
  chunkSize: 100,
};
const locations: ListKind<LocationPlan> = {
  decide: decideLocations,
  store: storeLocations,
  chunkSize: 100,
};

export function listKindOf(kind: ImportKind): ListKind<unknown> {
  if (kind === 'revenue') throw new Error('Revenue is stored by the month, and not by the row.');
  return { assets, accounts, locations }[kind];
}
