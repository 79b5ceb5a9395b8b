import type { ImportKind } from '@tracking/domain/import/fields';
import type { Write } from '../../db/write.ts';
import { decideAccounts, type AccountPlan } from './deciding/decide-accounts.ts';
import { decideAssets, type AssetPlan } from './deciding/decide-assets.ts';
import { decideLocations, type LocationPlan } from './deciding/decide-locations.ts';
import type { Deciding, Decision, ListRow } from './deciding/decision.ts';
import { storeAssets } from './storing/store-assets.ts';
import { storeAccounts, storeLocations } from './storing/store-places.ts';

interface ListKind<Plan> {
  /** The one path that gives a row its outcome, in the preview and again in the commit. */
  decide(deciding: Deciding, rows: ListRow[]): Promise<Decision<Plan>[]>;
  store(write: Write, plans: Plan[]): Promise<void>;
  /** Roughly how long storing it takes, where a plain new record takes 1. */
  effortOf(plan: Plan): number;
}

/** For a record that takes queries of its own, and not a share of one bulk statement. */
const ONE_BY_ONE = 20;

const assets: ListKind<AssetPlan> = {
  decide: decideAssets,
  store: storeAssets,
  effortOf({ before, place, hasUnknownScans }) {
    // Such a scan may set a location's pin.
    if (hasUnknownScans) return ONE_BY_ONE;
    if (before) return place ? 5 : 2;
    return place?.isNew ? 3 : 1;
  },
};

const accounts: ListKind<AccountPlan> = {
  decide: decideAccounts,
  store: storeAccounts,
  effortOf: ({ version }) => (version === null ? 1 : ONE_BY_ONE),
};

const locations: ListKind<LocationPlan> = {
  decide: decideLocations,
  store: storeLocations,
  // A changed pin has the location's assets measured again.
  effortOf: ({ version }) => (version === null ? 2 : 2 * ONE_BY_ONE),
};

export const LIST_KINDS: Record<ImportKind, ListKind<unknown>> = { assets, accounts, locations };
