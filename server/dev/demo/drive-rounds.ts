import type { ScanInput } from '@tracking/domain/schemas/scan';
import { FINDINGS } from './data/findings.ts';
import { ROUTES, type Route, type SiteKey } from './data/routes.ts';
import { assetAt, siteOf, type Demo, type Site } from './demo.ts';
import { scanAt, sendScans } from './scans.ts';
import { findFault, isCustomer } from './service-machines.ts';
import { wholeBetween } from './variation.ts';

/** Four weeks, which is just inside the scan interval of 30 days. */
const WORKDAYS_BETWEEN_VISITS = 20;

interface Round extends Pick<Route, 'driver' | 'lastDrivenWorkdaysAgo'> {
  sites: SiteKey[];
}

const STOCK_COUNT: Round = {
  driver: 'editor',
  lastDrivenWorkdaysAgo: 10,
  sites: ['warehouse', 'van'],
};

const ROUNDS = [...ROUTES.map(roundOf), STOCK_COUNT];

/** Makes the regular visits that fall on this workday. */
export async function driveRounds(demo: Demo, workdaysAgo: number): Promise<void> {
  for (const round of ROUNDS) {
    const visitsAgo = (workdaysAgo - round.lastDrivenWorkdaysAgo) / WORKDAYS_BETWEEN_VISITS;
    const isDue = Number.isInteger(visitsAgo) && visitsAgo >= 0;
    if (!isDue) continue;

    const scans = round.sites.flatMap((key) =>
      visit(demo, siteOf(demo, key), visitsAgo, workdaysAgo),
    );
    await sendScans(demo.staff[round.driver], scans);
  }
}

function roundOf(route: Route): Round {
  return { ...route, sites: route.stops.map(([account, name]): SiteKey => `${account}/${name}`) };
}

function visit(demo: Demo, site: Site, visitsAgo: number, workdaysAgo: number): ScanInput[] {
  const minutesOnTheWay = wholeBetween(20, 45, `drive ${visitsAgo} to ${site.key}`);
  demo.clock.pass(minutesOnTheWay * 60);

  const findings = FINDINGS.filter(
    (finding) => finding.visitsAgo.includes(visitsAgo) && siteOf(demo, finding.site) === site,
  );
  // A chance fault and its repair would spoil the story of a site that has findings.
  const isRoutine = isCustomer(site) && FINDINGS.every((finding) => finding.site !== site.key);
  const scans: ScanInput[] = [];
  for (const asset of site.assets) {
    const finding = findings.find(
      ({ category }) => category === undefined || assetAt(demo, site.key, category) === asset,
    );
    if (finding?.scan === 'skipped') continue;
    const found = isRoutine ? findFault(demo, asset, workdaysAgo) : finding?.scan;
    scans.push({ ...scanAt(demo, site, asset.code), ...found });
  }
  return scans;
}
