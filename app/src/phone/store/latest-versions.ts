import type { SyncPage } from '@tracking/domain/schemas/sync';
import type { Versioned } from '../../common/record-saver.ts';

/**
 * The versions of the records that this session has saved or seen deleted. A page and the reply to
 * a save can overtake each other, and the older must not undo the newer. No request outlives the
 * app, so memory is enough.
 */
export interface LatestVersions {
  note(record: Versioned): void;
  isOutdated(record: Versioned): boolean;
  /** Notes a page's deletions, and gives the page without its outdated records. */
  filterPage(page: SyncPage): SyncPage;
}

export function createLatestVersions(): LatestVersions {
  const versionsById = new Map<string, number>();

  function note({ id, version }: Versioned): void {
    versionsById.set(id, version);
  }

  function isOutdated({ id, version }: Versioned): boolean {
    return version < (versionsById.get(id) ?? 0);
  }

  function filterPage(page: SyncPage): SyncPage {
    // A server that was restored from a backup has gone back to older versions.
    if (page.reset) versionsById.clear();

    for (const { id } of page.removed) note({ id, version: Infinity });

    const accounts = page.accounts.filter((account) => !isOutdated(account));
    const locations = page.locations.filter((location) => !isOutdated(location));
    const assets = page.assets.filter((asset) => !isOutdated(asset));
    const deletedAssets = page.deletedAssets.filter((asset) => !isOutdated(asset));
    for (const asset of [...assets, ...deletedAssets]) {
      if (asset.deletedAt !== null) note(asset);
    }
    return { ...page, accounts, locations, assets, deletedAssets };
  }

  return { note, isOutdated, filterPage };
}
