import type { Point } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Breakdown } from './data/breakdowns.ts';
import type { Category, Kit } from './data/catalogue.ts';
import type { SiteKey } from './data/routes.ts';
import type { DemoClock } from './demo-clock.ts';
import type { Staff } from './staff.ts';

export type DemoAsset = Pick<Asset, 'id' | 'code' | 'category' | 'model'>;

export interface Site {
  key: SiteKey;
  locationId: string;
  /** Where a driver stands to scan there. */
  point: Point;
  kit: Kit;
  /** What is assigned there at the clock's time, in order of arrival. */
  assets: DemoAsset[];
}

interface PlannedRepair {
  workdaysAgo: number;
  asset: DemoAsset;
  breakdown: Breakdown;
}

/** The demo company, while its year is being played. */
export interface Demo {
  clock: DemoClock;
  staff: Staff;
  sites: Site[];
  stickersUsed: number;
  voltageFieldId: string;
  plannedRepairs: PlannedRepair[];
  lastDisposal?: DemoAsset;
}

export function siteOf(demo: Demo, key: SiteKey): Site {
  const site = demo.sites.find((site) => site.key === key);
  if (site === undefined) throw new Error(`The demo company has no site ${key}.`);
  return site;
}

export function assetAt(demo: Demo, key: SiteKey, category: Category): DemoAsset {
  const asset = siteOf(demo, key).assets.find((asset) => asset.category === category);
  if (asset === undefined) throw new Error(`The demo site ${key} holds no ${category}.`);
  return asset;
}

/** Like `assetAt`, and later visits to the site no longer scan the asset. */
export function takeAsset(demo: Demo, key: SiteKey, category: Category): DemoAsset {
  const site = siteOf(demo, key);
  const taken = assetAt(demo, key, category);
  site.assets = site.assets.filter((asset) => asset !== taken);
  return taken;
}
